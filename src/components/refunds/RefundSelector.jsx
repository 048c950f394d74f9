import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import { spacing } from "../../styles/tokens";
import { describeOptions } from "../../utils/orderRows";
import { getRefundableQty, isTipRefundable } from "../../utils/orderRules";
import {
	EMPTY_SELECTION,
	getSelectedQty,
	selectEverything,
	setSelectedQty,
} from "../../utils/refundSelection";
import { joinDetails } from "../../utils/text";
import Button from "../ui/Button";
import Column from "../ui/Column";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import Stepper from "../ui/Stepper";
import SwitchRow from "../ui/SwitchRow";
import Text from "../ui/Text";

function LineSelector({ line, refundableQty, value, onChange }) {
	const { t } = useTranslation("orders");
	const { formatMoney } = useFormatters();
	const { isCompact } = useLayout();
	const remainder = t(refundableQty > 0 ? "refund.remainingQty" : "refund.alreadyRefunded", {
		count: refundableQty,
	});

	return (
		<Row wrap={isCompact} justify="flex-end" style={styles.line}>
			<Column gap="none" style={isCompact ? styles.fullWidth : styles.fill}>
				<Text weight="semibold" tone={refundableQty > 0 ? undefined : "secondary"}>
					{line.nameSnapshot}
				</Text>
				<Text variant="caption" tone="secondary">
					{joinDetails(describeOptions(line), formatMoney(line.unitPrice), remainder)}
				</Text>
			</Column>
			{refundableQty > 0 && (
				<Stepper label={line.nameSnapshot} value={value} max={refundableQty} onChange={onChange} />
			)}
		</Row>
	);
}

/** Chooses how many units of each line to refund, and whether the tip goes back too. */
export default function RefundSelector({ order, selection, onChange }) {
	const { t } = useTranslation("orders");
	const { formatMoney } = useFormatters();
	const everything = selectEverything(order);
	const isAllSelected =
		selection.includeTip === everything.includeTip &&
		order.lines.every(
			(line) => getSelectedQty(selection, line) === getSelectedQty(everything, line),
		);

	return (
		<RowGroup
			title={t("refund.items")}
			accessory={
				<Button
					variant="ghost"
					size="small"
					label={t(isAllSelected ? "refund.selectNone" : "refund.selectAll")}
					onPress={() => onChange(isAllSelected ? EMPTY_SELECTION : everything)}
				/>
			}
		>
			{order.lines.map((line) => (
				<LineSelector
					key={line.id}
					line={line}
					refundableQty={getRefundableQty(order, line)}
					value={getSelectedQty(selection, line)}
					onChange={(qty) => onChange(setSelectedQty(order, selection, line, qty))}
				/>
			))}
			{isTipRefundable(order) && (
				<SwitchRow
					label={t("refund.includeTip", { amount: formatMoney(order.tip) })}
					value={selection.includeTip}
					onChange={(includeTip) => onChange({ ...selection, includeTip })}
				/>
			)}
		</RowGroup>
	);
}

const styles = StyleSheet.create({
	line: { padding: spacing.md },
	fill: { flex: 1 },
	fullWidth: { width: "100%" },
});
