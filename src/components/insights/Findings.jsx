import { useTranslation } from "react-i18next";

import useCountFormatter from "../../hooks/useCountFormatter";
import useCurrentStore from "../../hooks/useCurrentStore";
import useFormatters from "../../hooks/useFormatters";
import useIsOnline from "../../hooks/useIsOnline";
import useLayout from "../../hooks/useLayout";
import useRoutes from "../../hooks/useRoutes";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import IconTile from "../ui/IconTile";
import QueryView from "../ui/QueryView";
import Row from "../ui/Row";
import Skeleton from "../ui/Skeleton";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** Returns a function that gives a finding's icon, texts, and the route where one acts on it. */
function useFindingDescription() {
	const { t } = useTranslation("insights");
	const { store } = useCurrentStore();
	const { formatDate, formatHour, formatNumber, formatWholeMoney } = useFormatters();
	const formatCount = useCountFormatter("insights");

	const describers = {
		slow_day: ({ date, endHour, revenue, usualRevenue }) => {
			const key = endHour === null ? "findings.slowYesterday" : "findings.slowToday";
			return {
				icon: "cloudy-outline",
				tone: "primary",
				title: t(`${key}.title`),
				detail: t(`${key}.detail`, {
					amount: formatWholeMoney(revenue),
					usual: formatWholeMoney(usualRevenue),
					weekday: formatDate(date, "weekday"),
					hour: endHour && formatHour(endHour),
				}),
				route: ["Reports", { tab: "overview", storeId: store.id, from: date, to: date }],
			};
		},
		falling_item: ({ id, name, qty, previousQty }) => ({
			icon: "trending-down",
			tone: "danger",
			title: t("findings.falling.title", { name }),
			detail: t("findings.falling.detail", {
				number: formatNumber(qty),
				previous: formatNumber(previousQty),
			}),
			route: ["MenuItemEditor", { itemId: id }],
		}),
		at_risk_members: ({ memberCount: count, totalSpend }) => ({
			icon: "people-outline",
			tone: "accent",
			title: formatCount("findings.atRisk.title", count),
			detail: t("findings.atRisk.detail", { count, amount: formatWholeMoney(totalSpend) }),
			route: ["Coupons", { distributeToSegment: "at_risk" }],
		}),
	};
	return (finding) => describers[finding.kind](finding);
}

/** Home's card for the `query` of `useFindings`. Offline, the screen's banner stands for it. */
export default function Findings({ query }) {
	const { t } = useTranslation("insights");
	const describeFinding = useFindingDescription();
	const isOnline = useIsOnline();

	function renderFindings({ items }) {
		if (items.length === 0) {
			return (
				<FindingRow
					icon="checkmark"
					tone="success"
					title={t("findings.none.title")}
					detail={t("findings.none.detail")}
				/>
			);
		}
		return items.map((finding) => (
			<FindingLink key={finding.id ?? finding.kind} {...describeFinding(finding)} />
		));
	}

	if (!isOnline && !query.data) {
		return null;
	}
	return (
		<Card testID="findings" title={t("findings.title")}>
			<QueryView compact query={query} skeleton={<Skeleton count={1} height={56} />}>
				{renderFindings}
			</QueryView>
		</Card>
	);
}

function FindingLink({ route, ...rowProps }) {
	const { openRoute } = useRoutes();

	return (
		<Touchable onPress={() => openRoute(...route)}>
			<FindingRow {...rowProps}>
				<Icon name="chevron-forward" size={18} tone="secondary" />
			</FindingRow>
		</Touchable>
	);
}

function FindingRow({ icon, tone, title, detail, children }) {
	const { isCompact } = useLayout();

	return (
		<Row gap="md">
			{!isCompact && <IconTile icon={icon} tone={tone} />}
			<Column fill gap="none">
				<Text weight="semibold">{title}</Text>
				<Text variant="caption" tone="secondary">
					{detail}
				</Text>
			</Column>
			{children}
		</Row>
	);
}
