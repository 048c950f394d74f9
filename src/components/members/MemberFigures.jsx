import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import BarChart from "../charts/BarChart";
import RankedBars from "../charts/RankedBars";
import MenuItemImage from "../menu/MenuItemImage";
import AmountRow from "../ui/AmountRow";
import Card from "../ui/Card";
import QueryView from "../ui/QueryView";
import StatTile from "../ui/StatTile";
import TileRow from "../ui/TileRow";

// A longer amount widens its tile, so that its text stays legible.
const TILE_CHARACTER_COUNT = 7;

export default function MemberFigures({ member, analyticsQuery }) {
	const { t } = useTranslation("members");
	const { formatDay, formatMoney, formatNumber } = useFormatters();
	const spendText = formatMoney(member.totalSpend);

	return (
		<>
			<TileRow>
				<StatTile label={t("profile.visits")} value={formatNumber(member.visits)} />
				<StatTile
					label={t("profile.totalSpend")}
					value={spendText}
					style={{ flex: Math.max(1, spendText.length / TILE_CHARACTER_COUNT) }}
				/>
				<StatTile label={t("profile.lastVisit")} value={formatDay(member.lastVisitDate)} />
			</TileRow>
			{member.visits > 0 && (
				<QueryView compact query={analyticsQuery}>
					{(analytics) => (
						<>
							<FavoritesCard favorites={analytics.favoriteItems} />
							<SpendCard analytics={analytics} />
						</>
					)}
				</QueryView>
			)}
		</>
	);
}

function FavoritesCard({ favorites }) {
	const { t } = useTranslation("members");
	const { formatNumber } = useFormatters();

	return (
		<Card title={t("profile.favorites")}>
			<RankedBars
				items={favorites.map(({ menuItemId, name, qty }) => ({
					key: menuItemId,
					label: name,
					value: qty,
					valueText: `${formatNumber(qty)}×`,
					leading: <MenuItemImage id={menuItemId} name={name} size={32} />,
				}))}
			/>
		</Card>
	);
}

function SpendCard({ analytics }) {
	const { t } = useTranslation("members");
	const { formatCompactMoney, formatDate, formatMoney } = useFormatters();

	return (
		<Card title={t("profile.spendByMonth")}>
			<BarChart
				label={t("profile.spendByMonth")}
				height={130}
				tone="accent"
				data={analytics.monthlySpend.map(({ month, spend }) => ({
					label: formatDate(month, "month"),
					title: formatDate(month, "monthYear"),
					value: spend,
				}))}
				formatValue={formatMoney}
				formatAxisValue={formatCompactMoney}
				emptyMessage={t("profile.noRecentSpend")}
			/>
			<AmountRow
				label={t("profile.averageOrder")}
				value={formatMoney(analytics.averageOrderValue)}
			/>
		</Card>
	);
}
