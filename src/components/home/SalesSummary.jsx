import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import useRoutes from "../../hooks/useRoutes";
import DeltaBadge from "../charts/DeltaBadge";
import AmountRow from "../ui/AmountRow";
import Card from "../ui/Card";
import FittedText from "../ui/FittedText";
import Row from "../ui/Row";
import StatTile from "../ui/StatTile";
import Text from "../ui/Text";
import RevenueChart from "./RevenueChart";

export default function SalesSummary({ home }) {
	const { t } = useTranslation("home");
	const { formatDate, formatMoney, formatNumber } = useFormatters();
	const { openRoute } = useRoutes();
	const { isCompact } = useLayout();
	const { localDate, orderCount, openOrderCount, sales } = home;
	const hasChart = sales.hours.some((hour) => hour.revenue > 0 || hour.previousRevenue > 0);
	const average = { label: t("averageOrder"), value: formatMoney(sales.averageOrderValue) };

	return (
		<>
			<Card
				testID="revenue-today"
				title={t("revenueToday")}
				accessory={
					<DeltaBadge
						current={sales.revenue}
						previous={sales.previousRevenue}
						suffix={t("comparison", { weekday: formatDate(localDate, "weekdayShort") })}
					/>
				}
			>
				<FittedText variant="headline">{formatMoney(sales.revenue)}</FittedText>
				{hasChart ? (
					<RevenueChart sales={sales} localDate={localDate} />
				) : (
					<Text variant="caption" tone="secondary">
						{t("noSalesYet")}
					</Text>
				)}
				{isCompact && <AmountRow {...average} />}
			</Card>
			<Row align="stretch">
				<StatTile label={t("orders")} value={formatNumber(orderCount)} />
				{!isCompact && <StatTile {...average} />}
				<StatTile
					label={t("openNow")}
					value={formatNumber(openOrderCount)}
					tone={openOrderCount > 0 ? "primary" : undefined}
					onPress={() => openRoute("Kitchen")}
				/>
			</Row>
		</>
	);
}
