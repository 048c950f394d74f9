import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useStoreFormat from "../../hooks/useStoreFormat";
import { spacing } from "../../styles/tokens";
import { classifyVariance, describeVariance, VARIANCE_TONES } from "../../utils/shiftReport";
import { joinDetails } from "../../utils/text";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import Column from "../ui/Column";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import Text from "../ui/Text";

export default function ClosedShiftRow({ shift, onPress }) {
	const { t } = useTranslation("shifts");
	const { format } = useStoreFormat();
	const tone = VARIANCE_TONES[classifyVariance(shift.cashVariance)];

	return (
		<Card onPress={onPress} style={styles.card}>
			<IconTile icon="document-text-outline" tone={tone} />
			<Column fill gap="xs">
				<Row wrap justify="space-between">
					<Text weight="semibold">{t("reportNumber", { number: shift.number })}</Text>
					<Text weight="semibold" tabular>
						{format.formatMoney(shift.netSales)}
					</Text>
				</Row>
				<Row wrap justify="space-between">
					<Text variant="caption" tone="secondary" style={styles.details}>
						{joinDetails(
							format.formatDateTime(shift.closedAt),
							t("report.orderCount", { count: shift.orderCount }),
						)}
					</Text>
					<Badge label={describeVariance(shift.cashVariance, format)} tone={tone} />
				</Row>
			</Column>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center", padding: spacing.md },
	details: { flexShrink: 1 },
});
