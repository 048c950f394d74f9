import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useCountFormatter from "../../hooks/useCountFormatter";
import useReport from "../../hooks/useReport";
import useTheme from "../../hooks/useTheme";
import Column from "../ui/Column";
import Divider from "../ui/Divider";
import ProgressBar from "../ui/ProgressBar";
import Row from "../ui/Row";
import Text from "../ui/Text";
import InsightCard from "./InsightCard";
import InsightSummary from "./InsightSummary";

const STAGE_TONES = { wait: "primary", preparation: "info" };

function useDurationFormatter() {
	const { t } = useTranslation("insights");

	return (totalSeconds) => {
		const [minutes, seconds] = [Math.floor(totalSeconds / 60), totalSeconds % 60];
		const parts = [
			minutes > 0 && t("kitchen.minutes", { minutes }),
			(seconds > 0 || minutes === 0) && t("kitchen.seconds", { seconds }),
		];
		// Non-breaking spaces keep a duration on one line.
		return parts.filter(Boolean).join(" ").replaceAll(" ", "\u00a0");
	};
}

export default function KitchenSpeedCard({ scope }) {
	const { t } = useTranslation("insights");
	const query = useReport("kitchen-speed", scope);

	return (
		<InsightCard testID="kitchen-speed" title={t("kitchen.title")} query={query}>
			{(insight) => <PeriodSpeeds insight={insight} />}
		</InsightCard>
	);
}

function PeriodSpeeds({ insight: { items, wait, preparation } }) {
	const { t } = useTranslation("insights");
	const formatDuration = useDurationFormatter();
	const periods = items.filter(({ orderCount }) => orderCount > 0);
	const maxSeconds = Math.max(
		...periods.flatMap((period) => [period.wait?.p90 ?? 0, period.preparation?.p90 ?? 0]),
	);

	return (
		<>
			<InsightSummary
				finding={t("kitchen.finding", {
					wait: formatDuration(wait.median),
					preparation: formatDuration(preparation.median),
				})}
				detail={t("kitchen.detail")}
			/>
			{periods.map((period) => (
				<Fragment key={period.name}>
					<Divider />
					<PeriodSpeed period={period} maxSeconds={maxSeconds} />
				</Fragment>
			))}
		</>
	);
}

function PeriodSpeed({ period, maxSeconds }) {
	const { t } = useTranslation("insights");
	const formatCount = useCountFormatter("insights");
	const { name, orderCount, shortfall } = period;

	return (
		<Column accessible gap="sm" testID="period-speed">
			<Row wrap justify="space-between">
				<Text weight="semibold">{t(`common:period.${name}`)}</Text>
				<Text variant="caption" tone="secondary" tabular>
					{formatCount("reports:orderCount", orderCount)}
				</Text>
			</Row>
			{shortfall ? (
				<Text variant="caption" tone="secondary">
					{t("shortfall.orders", { count: shortfall.count })}
				</Text>
			) : (
				Object.keys(STAGE_TONES).map((stage) => (
					<StageBar key={stage} stage={stage} duration={period[stage]} maxSeconds={maxSeconds} />
				))
			)}
		</Column>
	);
}

/** The solid bar ends at the median, and the pale one at the 90th percentile. */
function StageBar({ stage, duration: { median, p90 }, maxSeconds }) {
	const { t } = useTranslation("insights");
	const { tones } = useTheme();
	const formatDuration = useDurationFormatter();
	const tone = STAGE_TONES[stage];

	return (
		<Column gap="xs">
			<Row wrap gap="xs" justify="space-between">
				<Text variant="caption" weight="semibold" tone={tone} tabular>
					{t(`kitchen.${stage}`, { duration: formatDuration(median) })}
				</Text>
				<Text variant="caption" tone="secondary" tabular>
					{t("kitchen.p90", { duration: formatDuration(p90) })}
				</Text>
			</Row>
			<View>
				<ProgressBar value={p90 / maxSeconds} color={tones[tone].border} />
				<ProgressBar
					value={median / maxSeconds}
					tone={tone}
					trackColor="transparent"
					style={StyleSheet.absoluteFill}
				/>
			</View>
		</Column>
	);
}
