import { useQuery } from "@tanstack/react-query";

import { fetchCurrencies, fetchTimeZones } from "../services/brandService";

const selectItems = ({ items }) => items;

/** `data` is `[{ code, name, exponent }]`. */
export function useCurrencies() {
	return useQuery({
		queryKey: ["currencies"],
		queryFn: fetchCurrencies,
		select: selectItems,
		staleTime: Infinity,
	});
}

/** `data` is a list of IANA time zone names. */
export function useTimeZones() {
	return useQuery({
		queryKey: ["timeZones"],
		queryFn: fetchTimeZones,
		select: selectItems,
		staleTime: Infinity,
	});
}
