import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import { getTradingHours } from "../../utils/tradingHours";
import MoneyChart from "./MoneyChart";
import useIntervalLabels from "./useIntervalLabels";

/** The overview's revenue by day, or by hour when the range is one day. */
export default function RevenueChart({ report: { days, hours, previousRange } }) {
	const { t } = useTranslation("reports");
	const { formatHour } = useFormatters();
	const getLabels = useIntervalLabels();

	if (hours.length === 0) {
		const data = days.map((day) => ({
			...getLabels(day),
			value: day.revenue,
			comparison: day.previousRevenue,
		}));
		return <MoneyChart label={t("overview.dailyChart")} data={data} />;
	}

	const lastHour = hours.findLast((hour) => hour.revenue + hour.previousRevenue > 0)?.hour ?? 0;
	const data = getTradingHours({ hours, currentHour: lastHour }).map((hour) => {
		// Later hours of today may not have come yet.
		const isUnknown = previousRange.isPartialDay && hour.hour > lastHour;
		return {
			label: formatHour(hour.hour),
			value: isUnknown ? null : hour.revenue,
			comparison: isUnknown ? null : hour.previousRevenue,
		};
	});
	return <MoneyChart label={t("overview.hourlyChart")} data={data} />;
}
