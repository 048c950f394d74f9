import { useTranslation } from "react-i18next";

import useCountFormatter from "../../../hooks/useCountFormatter";
import CohortsCard from "../../insights/CohortsCard";
import useFormatters from "../../../hooks/useFormatters";
import useRoutes from "../../../hooks/useRoutes";
import useTheme from "../../../hooks/useTheme";
import DeltaBadge from "../../charts/DeltaBadge";
import RankedBars from "../../charts/RankedBars";
import Avatar from "../../ui/Avatar";
import Card from "../../ui/Card";
import Column from "../../ui/Column";
import EmptyState from "../../ui/EmptyState";
import FittedText from "../../ui/FittedText";
import Icon from "../../ui/Icon";
import ProgressBar from "../../ui/ProgressBar";
import SplitColumns from "../../ui/SplitColumns";
import StatTile from "../../ui/StatTile";
import Text from "../../ui/Text";
import TileRow from "../../ui/TileRow";
import FigureTable from "../FigureTable";
import ReportView from "../ReportView";
import usePreviousRangeName from "../usePreviousRangeName";

const SEGMENTS = [
	{ field: "active", segment: "active", tone: "success" },
	{ field: "atRisk", segment: "at_risk", tone: "primary" },
	{ field: "lost", segment: "lost", tone: "danger" },
];

export default function MembersTab({ scope }) {
	return (
		<ReportView name="members" params={scope}>
			{(report) => (
				<SplitColumns
					secondary={
						<>
							<CohortsCard scope={scope} />
							<TopSpenders spenders={report.topSpenders} />
						</>
					}
				>
					<RepurchaseCard report={report} />
					<MemberTiles report={report} scope={scope} />
					<SegmentsCard segments={report.segments} />
				</SplitColumns>
			)}
		</ReportView>
	);
}

function RepurchaseCard({ report }) {
	const { t } = useTranslation("reports");
	const { formatNumber, formatPercent } = useFormatters();
	const range = usePreviousRangeName(report.previousRange);
	const { repurchaseRate, purchasingMemberCount, repeatMemberCount, previous } = report;

	return (
		<Card testID="report-headline" title={t("members.repurchaseRate")}>
			<Column gap="xs">
				<FittedText variant="headline">{formatPercent(repurchaseRate)}</FittedText>
				<Text weight="semibold">
					{t("members.repeatCount", {
						count: purchasingMemberCount,
						repeat: formatNumber(repeatMemberCount),
						total: formatNumber(purchasingMemberCount),
					})}
				</Text>
			</Column>
			<ProgressBar value={repurchaseRate ?? 0} tone="accent" height={10} />
			<Text variant="caption" tone="secondary">
				{t(previous.repurchaseRate === null ? "comparison.none" : "comparison.plain", {
					amount: formatPercent(previous.repurchaseRate),
					range,
				})}
			</Text>
		</Card>
	);
}

function MemberTiles({ report, scope }) {
	const { t } = useTranslation("reports");
	const { formatMoney, formatNumber, formatPercent } = useFormatters();
	const { openRoute } = useRoutes();
	const { memberRevenue, previous } = report;

	return (
		<>
			<TileRow>
				<StatTile
					label={t("members.revenue")}
					value={formatMoney(memberRevenue)}
					caption={t("members.share", { share: formatPercent(report.memberRevenueShare) })}
					accessory={
						<DeltaBadge
							current={memberRevenue}
							previous={previous.memberRevenue}
							showIcon={false}
						/>
					}
				/>
				<StatTile
					label={t("members.new")}
					value={formatNumber(report.segments.new)}
					tone="accent"
					caption={t("members.newDetail")}
					accessory={<Icon name="chevron-forward" size={16} tone="secondary" />}
					onPress={() =>
						openRoute("MemberList", { segment: "new", from: scope.from, to: scope.to })
					}
				/>
			</TileRow>
			<TileRow>
				<StatTile
					label={t("members.memberAverage")}
					value={formatMoney(report.memberAverageOrderValue)}
				/>
				<StatTile
					label={t("members.guestAverage")}
					value={formatMoney(report.guestAverageOrderValue)}
				/>
			</TileRow>
		</>
	);
}

function SegmentsCard({ segments }) {
	const { t } = useTranslation("reports");
	const { tones } = useTheme();
	const { formatNumber } = useFormatters();
	const { openRoute } = useRoutes();

	return (
		<Card title={t("members.segments")}>
			<RankedBars
				items={SEGMENTS.map(({ field, segment, tone }) => ({
					label: t(`members.${field}.label`),
					detail: t(`members.${field}.detail`),
					value: segments[field],
					valueText: formatNumber(segments[field]),
					color: tones[tone].fill,
					onPress: () => openRoute("MemberList", { segment }),
				}))}
			/>
			<Text variant="caption" tone="secondary">
				{t("members.segmentsNote")}
			</Text>
		</Card>
	);
}

function TopSpenders({ spenders }) {
	const { t } = useTranslation("reports");
	const { formatMoney } = useFormatters();
	const formatCount = useCountFormatter("reports");
	const { openRoute } = useRoutes();

	function describeSpender({ id, name, orderCount, revenue }) {
		const label = name ?? t("members:erasedName");
		return {
			key: id,
			label,
			detail: formatCount("orderCount", orderCount),
			value: formatMoney(revenue),
			leading: <Avatar name={label} size={36} />,
			onPress: name === null ? undefined : () => openRoute("MemberProfile", { memberId: id }),
		};
	}

	if (spenders.length === 0) {
		return (
			<Card>
				<EmptyState
					compact
					icon="people-outline"
					tone="accent"
					title={t("members.emptyTitle")}
					message={t("members.emptyMessage")}
					action={{ label: t("members.open"), onPress: () => openRoute("MemberList") }}
				/>
			</Card>
		);
	}
	return (
		<FigureTable
			title={t("members.topSpenders")}
			records={spenders}
			describeRow={describeSpender}
		/>
	);
}
