import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { getServerNow } from "../services/serverClock";
import useDeviceLocaleStore, { selectLocaleTag } from "../stores/useDeviceLocaleStore";
import * as dates from "../utils/dates";
import * as money from "../utils/money";
import useCurrentStore from "./useCurrentStore";

const MISSING_VALUE = "—";

function allowMissing(format) {
	return (value, ...options) =>
		value === null || value === undefined ? MISSING_VALUE : format(value, ...options);
}

function createNumberFormatters(format) {
	const { locale } = format;
	return {
		formatMoney: allowMissing((amount) => money.formatMoney(amount, format)),
		formatSignedMoney: allowMissing(
			(amount) => (amount > 0 ? "+" : "") + money.formatMoney(amount, format),
		),
		formatWholeMoney: allowMissing((amount) => money.formatWholeMoney(amount, format)),
		formatCompactMoney: allowMissing((amount) => money.formatCompactMoney(amount, format)),
		formatMoneyInput: (amount) => money.formatMoneyInput(amount, format),
		getCurrencySymbol: () => money.getCurrencySymbol(format),
		formatNumber: allowMissing((value, maximumFractionDigits = 3) =>
			money.getNumberFormat(locale, { maximumFractionDigits }).format(Number(value)),
		),
		formatCompactNumber: allowMissing((value) => money.formatCompactNumber(value, locale)),
		formatPercent: allowMissing((ratio, maximumFractionDigits = 0) =>
			money
				.getNumberFormat(locale, { style: "percent", maximumFractionDigits })
				.format(Number(ratio)),
		),
	};
}

function createDateFormatters(format, t) {
	const { locale, timeZone } = format;
	const getToday = () => dates.getLocalDate(getServerNow(), timeZone);
	const formatDate = (value, style) => dates.formatDate(value, format, style);
	const formatTime = (instant) => dates.formatTime(instant, format);
	const getDateStyle = (date) => (date.slice(0, 4) === getToday().slice(0, 4) ? "short" : "medium");
	const getLocalDate = (instant) => dates.getLocalDate(instant, timeZone);

	return {
		getToday,
		getLocalDate,
		formatDate: allowMissing(formatDate),
		formatTime: allowMissing(formatTime),
		formatDateTime: allowMissing(
			(instant) =>
				`${formatDate(instant, getDateStyle(getLocalDate(instant)))}, ${formatTime(instant)}`,
		),
		formatDay: allowMissing((date) => {
			const relativeKey = ["today", "yesterday"][dates.countDaysBetween(date, getToday())];
			return relativeKey ? t(relativeKey) : formatDate(date, getDateStyle(date));
		}),
		formatDateRange: (from, to) => {
			const style = getDateStyle(from) === "short" ? getDateStyle(to) : "medium";
			return from === to
				? formatDate(from, style)
				: `${formatDate(from, style)} – ${formatDate(to, style)}`;
		},
		formatClockTime: (clockTime) => dates.formatClockTime(clockTime, locale),
		formatHour: (hour) => dates.formatHour(hour, locale),
		formatWeekday: (weekdayIndex, style) => dates.formatWeekday(weekdayIndex, locale, style),
	};
}

/**
 * Returns formatters bound to the brand's currency, the store's time zone and the app's language.
 * A null or undefined value is formatted as a dash.
 * @param {string} [storeId] Another store of the brand, whose time zone replaces the current one.
 */
export default function useFormatters(storeId) {
	const { t, i18n } = useTranslation("ui");
	const { brand, store, stores } = useCurrentStore();
	const locale = useDeviceLocaleStore((state) => selectLocaleTag(state, i18n.language));
	const currency = brand?.currency;
	const exponent = brand?.currencyExponent;
	const timeZone = (stores?.find(({ id }) => id === storeId) ?? store)?.timezone;

	return useMemo(() => {
		const format = { locale, currency, exponent, timeZone };
		return { ...format, ...createNumberFormatters(format), ...createDateFormatters(format, t) };
	}, [locale, currency, exponent, timeZone, t]);
}
