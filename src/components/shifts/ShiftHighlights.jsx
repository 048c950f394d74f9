import { useTranslation } from "react-i18next";

import { classifyVariance, describeVariance, VARIANCE_TONES } from "../../utils/shiftReport";
import Card from "../ui/Card";
import Column from "../ui/Column";
import FittedText from "../ui/FittedText";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import StatTile from "../ui/StatTile";
import Text from "../ui/Text";

const VARIANCE_ICONS = { balanced: "checkmark", over: "arrow-up", short: "arrow-down" };

/** Leads a Z report with its finding: whether the drawer balanced, and what was sold. */
export default function ShiftHighlights({ shift, format }) {
	const { t } = useTranslation("shifts");
	const { formatMoney, formatNumber } = format;
	const variance = classifyVariance(shift.cashVariance);
	const tone = VARIANCE_TONES[variance];

	return (
		<>
			<Card tone={tone} title={t("sections.drawer")}>
				<Row gap="md">
					<IconTile round icon={VARIANCE_ICONS[variance]} tone={tone} size={52} />
					<Column fill gap="none">
						<FittedText size={28} tone={tone}>
							{describeVariance(shift.cashVariance, format)}
						</FittedText>
						<Text variant="caption" tone="secondary">
							{t("summary.counted", {
								counted: formatMoney(shift.countedCash),
								expected: formatMoney(shift.expectedCash),
							})}
						</Text>
					</Column>
				</Row>
			</Card>
			<Row align="stretch">
				<StatTile label={t("report.netSales")} value={formatMoney(shift.report.netSales)} />
				<StatTile label={t("orders:title")} value={formatNumber(shift.report.orderCount)} />
			</Row>
		</>
	);
}
