import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { fetchCurrencies, fetchTimeZones } from "../services/brandService";

// Spanish writes currency names in lower case.
const capitalize = (text) => text.charAt(0).toUpperCase() + text.slice(1);

const selectCurrencyOptions = ({ items }) =>
	items.map(({ code, name }) => ({ value: code, label: `${capitalize(name)} (${code})` }));

const selectTimeZoneOptions = ({ items }) =>
	items.map((name) => ({ value: name, label: name.replaceAll("_", " ") }));

/** `data` is the `options` of a ListField, with ISO 4217 codes as values. */
export function useCurrencyOptions() {
	const { language } = useTranslation().i18n;
	return useQuery({
		queryKey: ["currencies", language],
		queryFn: () => fetchCurrencies(language),
		select: selectCurrencyOptions,
		staleTime: Infinity,
	});
}

/** `data` is the `options` of a ListField, with IANA time zone names as values. */
export function useTimeZoneOptions() {
	return useQuery({
		queryKey: ["timeZones"],
		queryFn: fetchTimeZones,
		select: selectTimeZoneOptions,
		staleTime: Infinity,
	});
}
