import { zodResolver } from "@hookform/resolvers/zod";
import { useFieldArray, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import { createOptionGroupSchema } from "../../utils/menuItemForm";
import Button from "../ui/Button";
import Column from "../ui/Column";
import FormField from "../ui/FormField";
import IconButton from "../ui/IconButton";
import MoneyField from "../ui/MoneyField";
import Row from "../ui/Row";
import SectionLabel from "../ui/SectionLabel";
import Sheet from "../ui/Sheet";
import Stepper from "../ui/Stepper";
import Text from "../ui/Text";

const NEW_CHOICE = { name: "", priceDelta: null };
const NEW_GROUP = { name: "", minSelections: 0, maxSelections: 1, choices: [NEW_CHOICE] };

function ChoiceFields({ form, index, autoFocus, onRemove }) {
	const { t } = useTranslation("menu");
	const { isCompact } = useLayout();
	const { control } = form;
	const number = index + 1;

	return (
		<Row align="flex-start" wrap={isCompact} style={isCompact && styles.stackedChoice}>
			<FormField
				hideLabel
				control={control}
				name={`choices.${index}.name`}
				label={t("options.choiceName", { number })}
				placeholder={t("options.choiceName", { number })}
				autoFocus={autoFocus}
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus(`choices.${index}.priceDelta`)}
				style={isCompact ? styles.fullWidth : styles.choiceName}
			/>
			<FormField
				hideLabel
				signed
				as={MoneyField}
				control={control}
				name={`choices.${index}.priceDelta`}
				label={t("options.choicePrice", { number })}
				style={styles.choicePrice}
			/>
			<IconButton
				plain
				icon="close"
				tone="secondary"
				label={t("options.removeChoice", { number })}
				disabled={!onRemove}
				onPress={onRemove}
				style={styles.remove}
			/>
		</Row>
	);
}

function LimitRow({ label, hint, ...stepperProps }) {
	return (
		<Row>
			<Column gap="none" fill>
				<Text weight="semibold">{label}</Text>
				<Text variant="caption" tone="secondary">
					{hint}
				</Text>
			</Column>
			<Stepper label={label} {...stepperProps} />
		</Row>
	);
}

/** Edits `group`, or a new one, within the item editor. Nothing is sent until the item is saved. */
export default function OptionGroupSheet({ group, otherGroupNames, onSave, onDelete, onClose }) {
	const { t } = useTranslation("menu");
	const { formatMoney } = useFormatters();
	const form = useForm({
		resolver: zodResolver(createOptionGroupSchema(formatMoney, otherGroupNames)),
		defaultValues: group ?? NEW_GROUP,
	});
	const { control, formState, handleSubmit, setValue } = form;
	const { fields, append, remove } = useFieldArray({ control, name: "choices" });
	const [minimum, maximum] = useWatch({ control, name: ["minSelections", "maxSelections"] });

	function setLimits(minSelections, maxSelections) {
		setValue("minSelections", minSelections, { shouldDirty: true });
		setValue("maxSelections", maxSelections, { shouldDirty: true });
	}

	function removeChoice(index) {
		const choiceCount = fields.length - 1;
		remove(index);
		setLimits(Math.min(minimum, choiceCount), Math.min(maximum, choiceCount));
	}

	return (
		<Sheet
			title={t(group ? "options.editGroup" : "options.newGroup")}
			isDirty={formState.isDirty}
			onClose={onClose}
			actions={
				onDelete && (
					<IconButton
						icon="trash-outline"
						tone="danger"
						label={t("options.removeGroup")}
						onPress={onDelete}
					/>
				)
			}
			footer={<Button label={t("common:actions.done")} onPress={handleSubmit(onSave)} />}
		>
			<FormField
				control={control}
				name="name"
				label={t("options.groupName")}
				placeholder={t("options.groupNamePlaceholder")}
				autoFocus={!group}
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus("choices.0.name")}
			/>
			<SectionLabel>{t("options.choices")}</SectionLabel>
			{fields.map((field, index) => (
				<ChoiceFields
					key={field.id}
					form={form}
					index={index}
					autoFocus={index > 0 && field.name === ""}
					onRemove={fields.length > 1 ? () => removeChoice(index) : undefined}
				/>
			))}
			<Button
				variant="secondary"
				size="small"
				icon="add"
				label={t("options.addChoice")}
				onPress={() => append(NEW_CHOICE)}
			/>
			<LimitRow
				label={t("options.minimum")}
				hint={t(minimum > 0 ? "options.required" : "options.optional")}
				value={minimum}
				max={fields.length}
				onChange={(value) => setLimits(value, Math.max(value, maximum))}
			/>
			<LimitRow
				label={t("options.maximum")}
				hint={t("options.upTo", { count: maximum })}
				value={maximum}
				min={1}
				max={fields.length}
				onChange={(value) => setLimits(Math.min(value, minimum), value)}
			/>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	stackedChoice: { rowGap: 4, marginBottom: 12 },
	fullWidth: { width: "100%" },
	choiceName: { flex: 3 },
	choicePrice: { flex: 2 },
	remove: { marginTop: 4 },
});
