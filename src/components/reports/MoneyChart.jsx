import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import LineChart from "../charts/LineChart";

/** A LineChart of amounts, in which `comparison` is the previous range. */
export default function MoneyChart(chartProps) {
	const { t } = useTranslation("reports");
	const { formatCompactMoney, formatMoney } = useFormatters();

	return (
		<LineChart
			formatValue={formatMoney}
			formatAxisValue={formatCompactMoney}
			comparisonLabel={t("comparison.previous")}
			emptyMessage={t("empty.chart")}
			{...chartProps}
		/>
	);
}
