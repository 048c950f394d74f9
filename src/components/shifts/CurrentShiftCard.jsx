import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useIsOnline from "../../hooks/useIsOnline";
import useStoreFormat from "../../hooks/useStoreFormat";
import { buildMovementRow } from "../../utils/shiftReport";
import AmountRows from "../orders/AmountRows";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Column from "../ui/Column";
import FittedText from "../ui/FittedText";
import Row from "../ui/Row";
import Text from "../ui/Text";

const MOVEMENT_BUTTONS = [
	{ kind: "cash_in", icon: "arrow-down", iconTone: "success" },
	{ kind: "cash_out", icon: "arrow-up", iconTone: "danger" },
];

/** The open shift: its float and cash movements, and no figure that gives the count away. */
export default function CurrentShiftCard({ shift, onRecordMovement }) {
	const { t } = useTranslation("shifts");
	const { format } = useStoreFormat();
	const isOnline = useIsOnline();
	const opening = { time: format.formatDateTime(shift.openedAt), name: shift.openedByName };

	return (
		<>
			<Card
				tone="success"
				title={t("shiftNumber", { number: shift.number })}
				accessory={<Badge label={t("current.badge")} tone="success" icon="lock-open-outline" />}
			>
				<Column gap="none">
					<Text variant="caption" tone="secondary">
						{t("report.openingCash")}
					</Text>
					<FittedText variant="headline">{format.formatMoney(shift.openingCash)}</FittedText>
					<Text variant="caption" tone="secondary">
						{t("openedBy", opening)}
					</Text>
				</Column>
				<Row wrap align="stretch">
					{MOVEMENT_BUTTONS.map(({ kind, ...iconProps }) => (
						<Button
							key={kind}
							{...iconProps}
							variant="secondary"
							label={t(`movement.${kind}.title`)}
							disabled={!isOnline}
							onPress={() => onRecordMovement(kind)}
							style={styles.button}
						/>
					))}
				</Row>
			</Card>
			{shift.cashMovements.length > 0 && (
				<Card title={t("sections.movements")}>
					<AmountRows
						rows={shift.cashMovements.map((movement) => buildMovementRow(movement, format))}
					/>
				</Card>
			)}
		</>
	);
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
