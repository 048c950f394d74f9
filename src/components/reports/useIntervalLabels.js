import useFormatters from "../../hooks/useFormatters";

/** Returns `getLabels({ date, endDate? })`: a chart point's short `label` and its full `title`. */
export default function useIntervalLabels(interval = "day") {
	const { formatDate, formatDateRange } = useFormatters();

	return ({ date, endDate }) => ({
		label: formatDate(date, interval === "month" ? "month" : "short"),
		title: interval === "day" ? formatDate(date, "weekdayDate") : formatDateRange(date, endDate),
	});
}
