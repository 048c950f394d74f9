import { useTranslation } from "react-i18next";

import useApiForm from "../../hooks/useApiForm";
import useFormatters from "../../hooks/useFormatters";
import { useDeleteLevel, useSaveLevel } from "../../hooks/useLevels";
import { showToast } from "../../stores/useToastStore";
import { createLevelSchema } from "../../utils/memberRules";
import DeleteButton from "../ui/DeleteButton";
import FormField from "../ui/FormField";
import FormSheet from "../ui/FormSheet";
import MoneyField from "../ui/MoneyField";
import Notice from "../ui/Notice";

const SUGGESTED_MULTIPLIER = 1.5;

/** Edits `level`, or creates one without it. The base level can only be renamed. */
export default function LevelFormSheet({ level, onClose }) {
	const { t } = useTranslation("members");
	const { formatMoney, formatNumber } = useFormatters();
	const isBaseLevel = level?.minSpend === 0;
	const save = useSaveLevel(level?.id);
	const apiForm = useApiForm({
		schema: createLevelSchema(formatMoney),
		defaultValues: {
			name: level?.name ?? "",
			minSpend: level?.minSpend ?? null,
			pointsMultiplier: formatNumber(level?.pointsMultiplier ?? SUGGESTED_MULTIPLIER),
		},
		onSubmit: async (values) => {
			await save.mutateAsync(values);
			showToast(t("levels.saved"));
			onClose();
		},
	});
	const { form, submit } = apiForm;

	return (
		<FormSheet
			apiForm={apiForm}
			title={level ? t("levels.edit") : t("levels.add")}
			actions={level && !isBaseLevel && <DeleteLevelButton level={level} onDeleted={onClose} />}
			onClose={onClose}
		>
			<FormField
				control={form.control}
				name="name"
				label={t("form.name")}
				autoFocus={!level}
				autoCapitalize="words"
				enterKeyHint={isBaseLevel ? "done" : "next"}
				onSubmitEditing={isBaseLevel ? submit : () => form.setFocus("minSpend")}
			/>
			{isBaseLevel ? (
				<Notice message={t("errors.base_level_fixed")} />
			) : (
				<>
					<FormField
						as={MoneyField}
						control={form.control}
						name="minSpend"
						label={t("levels.minSpend")}
						enterKeyHint="next"
						onSubmitEditing={() => form.setFocus("pointsMultiplier")}
					/>
					<FormField
						control={form.control}
						name="pointsMultiplier"
						label={t("levels.multiplier")}
						prefix="×"
						selectTextOnFocus
						keyboardType="decimal-pad"
						enterKeyHint="done"
						onSubmitEditing={submit}
					/>
				</>
			)}
		</FormSheet>
	);
}

function DeleteLevelButton({ level, onDeleted }) {
	const { t } = useTranslation("members");

	return (
		<DeleteButton
			label={t("levels.delete")}
			mutation={useDeleteLevel()}
			variables={level.id}
			title={t("levels.deleteTitle", { name: level.name })}
			message={t("levels.deleteMessage")}
			successMessage={t("levels.deleted")}
			onSuccess={onDeleted}
		/>
	);
}
