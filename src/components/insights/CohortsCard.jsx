import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import useCountFormatter from "../../hooks/useCountFormatter";
import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import useReport from "../../hooks/useReport";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import { applyAlpha } from "../../styles/colors";
import Text from "../ui/Text";
import InsightCard from "./InsightCard";
import InsightSummary from "./InsightSummary";

const LABEL_WIDTH = 80;
const CELL_WIDTH = 44;
const MIN_ALPHA = 0.06;
// Text keeps a contrast of 4.5 up to this shade, in both themes.
const MAX_ALPHA = 0.5;

export default function CohortsCard({ scope }) {
	const { t } = useTranslation("insights");
	const { formatPercent } = useFormatters();
	const query = useReport("cohorts", scope);

	return (
		<InsightCard testID="cohorts" title={t("cohorts.title")} query={query}>
			{({ items, nextMonthRate }) => (
				<>
					<InsightSummary
						finding={t(nextMonthRate === null ? "cohorts.early" : "cohorts.finding", {
							rate: formatPercent(nextMonthRate),
						})}
						detail={t("cohorts.detail")}
					/>
					<CohortGrid cohorts={items} />
					{items[0].returns.at(-1).isPartial && (
						<Text variant="caption" tone="secondary">
							{t("cohorts.partial")}
						</Text>
					)}
				</>
			)}
		</InsightCard>
	);
}

function CohortGrid({ cohorts }) {
	const { t } = useTranslation("insights");
	const { tones } = useTheme();
	const { textScale } = useLayout();
	const { formatDate, formatPercent } = useFormatters();
	const formatCount = useCountFormatter("insights");
	const styles = useStyles(createStyles);
	const offsets = cohorts[0].returns.map((_, index) => index + 1);
	const labelStyle = { width: LABEL_WIDTH * textScale };
	const cellStyle = [styles.cell, { width: CELL_WIDTH * textScale }];
	const formatSize = ({ memberCount }) => formatCount("cohorts.size", memberCount);

	function describeCohort(cohort) {
		const rates = cohort.returns.map(({ rate, isPartial }, index) =>
			t(isPartial ? "cohorts.partialCell" : "cohorts.cell", {
				offset: index + 1,
				rate: formatPercent(rate),
			}),
		);
		return [formatDate(cohort.month, "monthYear"), formatSize(cohort), ...rates].join(", ");
	}

	function renderCell(month, offset) {
		if (!month) {
			return <View key={offset} style={cellStyle} />;
		}
		const alpha = MIN_ALPHA + (MAX_ALPHA - MIN_ALPHA) * month.rate;
		const backgroundColor = applyAlpha(tones.accent.fill, alpha);
		return (
			<View
				key={offset}
				style={[cellStyle, { backgroundColor }, month.isPartial && styles.partial]}
			>
				<Text size={12} weight="semibold" tabular>
					{formatPercent(month.rate)}
				</Text>
			</View>
		);
	}

	return (
		<ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grid}>
			<View aria-hidden style={styles.row}>
				<Text variant="tiny" tone="secondary" style={labelStyle}>
					{t("cohorts.firstVisit")}
				</Text>
				{offsets.map((offset) => (
					<View key={offset} style={cellStyle}>
						<Text variant="tiny" tone="secondary">
							{t("cohorts.month", { offset })}
						</Text>
					</View>
				))}
			</View>
			{cohorts.map((cohort) => (
				<View
					key={cohort.month}
					accessible
					role="group"
					aria-label={describeCohort(cohort)}
					style={styles.row}
				>
					<View style={labelStyle}>
						<Text variant="caption" weight="semibold">
							{formatDate(cohort.month, "month")}
						</Text>
						<Text variant="tiny" tone="secondary" tabular>
							{formatSize(cohort)}
						</Text>
					</View>
					{offsets.map((offset) => renderCell(cohort.returns[offset - 1], offset))}
				</View>
			))}
		</ScrollView>
	);
}

const createStyles = ({ spacing, tones }) => ({
	grid: { flexGrow: 1, flexDirection: "column", gap: spacing.xs },
	row: { flexDirection: "row", gap: spacing.xs },
	cell: { flexGrow: 1, alignItems: "center", justifyContent: "center", borderRadius: spacing.sm },
	partial: { borderWidth: 1, borderStyle: "dashed", borderColor: tones.accent.color },
});
