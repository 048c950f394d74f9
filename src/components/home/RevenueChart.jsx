import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import { getTradingHours } from "../../utils/tradingHours";
import LineChart from "../charts/LineChart";

/** Today's revenue by hour up to now, over the same weekday of last week. */
export default function RevenueChart({ sales, localDate }) {
	const { t } = useTranslation("home");
	const { formatDate, formatHour, formatMoney } = useFormatters();
	const { hasTwoColumns, isShort } = useLayout();
	const data = getTradingHours(sales).map(({ hour, revenue, previousRevenue }) => ({
		label: formatHour(hour),
		value: hour <= sales.currentHour ? revenue : null,
		comparison: previousRevenue,
	}));

	return (
		<LineChart
			data={data}
			height={hasTwoColumns && !isShort ? 148 : 104}
			showYAxis={false}
			label={t("chartLabel", { weekday: formatDate(localDate, "weekday") })}
			comparisonLabel={t("lastWeek")}
			formatValue={formatMoney}
		/>
	);
}
