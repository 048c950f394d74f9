import { useTranslation } from "react-i18next";

import useFormatters from "./useFormatters";

/**
 * Returns `formatCount(key, count, values)`, which translates the plural `key` of `namespace`.
 * Its text shows `count`, formatted for the locale, as `{{number}}`.
 */
export default function useCountFormatter(namespace) {
	const { t } = useTranslation(namespace);
	const { formatNumber } = useFormatters();

	return (key, count, values) => t(key, { count, number: formatNumber(count), ...values });
}
