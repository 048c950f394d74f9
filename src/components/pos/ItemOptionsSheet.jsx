import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";

import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import { createLine, MAX_LINE_QTY } from "../../utils/cart";
import {
	findInvalidGroup,
	findOptions,
	getDefaultOptions,
	toggleOption,
} from "../../utils/itemOptions";
import { calculateUnitPrice } from "../../utils/pricing";
import { noteRule } from "../../utils/validation";
import ItemImage from "../menu/ItemImage";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import Row from "../ui/Row";
import Sheet from "../ui/Sheet";
import Stepper from "../ui/Stepper";
import OptionGroup from "./OptionGroup";

const schema = z.object({ note: noteRule });

/** Chooses the options, note and quantity of `item`, for a new line or for the cart's `line`. */
export default function ItemOptionsSheet({ item, line, onSubmit, onClose }) {
	const { t } = useTranslation("pos");
	const { formatMoney } = useFormatters();
	const { isCompact, isShort } = useLayout();
	const [selections, setSelections] = useState(() =>
		line ? findOptions(item, line.options) : getDefaultOptions(item),
	);
	const [qty, setQty] = useState(line?.qty ?? 1);
	const form = useForm({
		resolver: zodResolver(schema),
		defaultValues: { note: line?.note ?? "" },
	});

	const invalidGroup = findInvalidGroup(item, selections);
	const amount = formatMoney(
		qty *
			calculateUnitPrice(
				item.price,
				selections.map((option) => option.priceDelta),
			),
	);
	const submitLabel = line ? t("options.update", { amount }) : t("options.add", { qty, amount });
	const price = formatMoney(item.price);

	const submit = form.handleSubmit(({ note }) => {
		onSubmit(createLine(item, { options: findOptions(item, selections), note, qty }));
		onClose();
	});

	return (
		<Sheet
			title={item.name}
			subtitle={item.options.length > 0 ? t("options.from", { price }) : price}
			leading={!isCompact && !isShort && <ItemImage item={item} size={64} />}
			isDirty={form.formState.isDirty}
			onClose={onClose}
			footer={
				<Row>
					<Stepper
						label={t("options.quantity")}
						value={qty}
						min={1}
						max={MAX_LINE_QTY}
						onChange={setQty}
					/>
					<Button
						label={invalidGroup ? t("options.choose", { group: invalidGroup.name }) : submitLabel}
						disabled={Boolean(invalidGroup)}
						onPress={submit}
						style={styles.submit}
					/>
				</Row>
			}
		>
			{item.optionGroups.map((group) => (
				<OptionGroup
					key={group.name}
					group={group}
					options={item.options.filter((option) => option.group === group.name)}
					selections={selections}
					onToggle={(option) => setSelections((current) => toggleOption(current, group, option))}
				/>
			))}
			<FormField
				control={form.control}
				name="note"
				hideLabel
				label={t("options.note")}
				placeholder={t("options.note")}
				icon="create-outline"
				enterKeyHint="done"
			/>
		</Sheet>
	);
}

const styles = StyleSheet.create({ submit: { flex: 1 } });
