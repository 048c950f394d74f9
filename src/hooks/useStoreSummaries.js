import { useTranslation } from "react-i18next";

import { groupEqualDays } from "../utils/openingHours";
import { joinDetails } from "../utils/text";
import useCurrentStore from "./useCurrentStore";
import useFormatters from "./useFormatters";

const NO_BREAK_SPACE = "\u00A0";
// Without the word joiner, a line may break after the dash.
const NO_BREAK_DASH = "–\u2060";

/** Returns a short description of each section of the current store's settings. */
export default function useStoreSummaries() {
	const { t } = useTranslation("stores");
	const { brand, store, stores } = useCurrentStore();
	const { formatClockTime, formatPercent, formatWeekday } = useFormatters();

	function describeDays({ firstDayIndex, lastDayIndex, intervals }) {
		const days = [...new Set([firstDayIndex, lastDayIndex])].map((index) => formatWeekday(index));
		const hours = intervals.map(({ start, end }) =>
			`${formatClockTime(start)} ${NO_BREAK_DASH} ${formatClockTime(end)}`.replaceAll(
				" ",
				NO_BREAK_SPACE,
			),
		);
		return `${days.join("–")} ${hours.join(", ")}`;
	}

	const [firstPeriod] = store.periods;
	return {
		details: joinDetails(store.contactLine, store.timezone.replaceAll("_", " ")),
		hours: groupEqualDays(store.openingHours).map(describeDays).join("\n") || t("hours.unset"),
		periods: t("periods.summary", { time: formatClockTime(firstPeriod.start) }),
		payments: store.paymentMethods.map((method) => t(`common:paymentMethod.${method}`)).join(", "),
		tax: t(`tax.summary.${store.taxMode}`, { rate: formatPercent(store.taxRate / 100, 3) }),
		tips: store.tipsEnabled
			? joinDetails(...store.tipPercentages.map((percentage) => formatPercent(percentage / 100)))
			: t("tips.off"),
		brand: joinDetails(brand.name, brand.currency),
		add: t("add.storeCount", { count: stores.length }),
	};
}
