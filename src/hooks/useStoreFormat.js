import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import useCurrentStore from "./useCurrentStore";
import useFormatters from "./useFormatters";

/**
 * Returns the `store` of `storeId`, by default the current one, and `format`: `t` together with
 * that store's formatters, as the row builders in `utils/` take it.
 */
export default function useStoreFormat(storeId) {
	const { t } = useTranslation();
	const { store: currentStore, stores } = useCurrentStore();
	const formatters = useFormatters(storeId);
	const store = stores.find(({ id }) => id === storeId) ?? currentStore;

	return useMemo(() => ({ store, format: { ...formatters, t } }), [store, formatters, t]);
}
