import useFormatters from "../../hooks/useFormatters";

/**
 * Returns `getLabels({ date, endDate? })`: a chart point's short `label`, its full `title`, and
 * `isPartial`, which is true while its dates include today.
 */
export default function useIntervalLabels(interval = "day") {
	const { formatDate, formatDateRange, getToday } = useFormatters();
	const today = getToday();

	return ({ date, endDate }) => ({
		label: formatDate(date, interval === "month" ? "month" : "short"),
		title: interval === "day" ? formatDate(date, "weekdayDate") : formatDateRange(date, endDate),
		isPartial: date <= today && today <= (endDate ?? date),
	});
}
