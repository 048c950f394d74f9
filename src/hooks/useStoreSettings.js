import { useQuery } from "@tanstack/react-query";

import {
	createStore,
	fetchBrandSettings,
	updateBrand,
	updateStore,
} from "../services/storeService";
import useCatalogMutation from "./useCatalogMutation";
import useCurrentStore from "./useCurrentStore";

export function useUpdateStore() {
	const { store } = useCurrentStore();
	return useCatalogMutation(["me", "menu", "home", "reports"], (changes) =>
		updateStore(store.id, changes),
	);
}

export function useCreateStore() {
	const { brand } = useCurrentStore();
	return useCatalogMutation(["me"], (values) => createStore(brand.id, values));
}

/** `data` is the brand with `currencyLocked`. */
export function useBrandSettings() {
	const { brand } = useCurrentStore();
	return useQuery({
		queryKey: ["brand", brand.id],
		queryFn: () => fetchBrandSettings(brand.id),
		staleTime: 0,
	});
}

export function useUpdateBrand() {
	const { brand } = useCurrentStore();
	return useCatalogMutation(["me", "brand", "menu", "coupons", "members"], (changes) =>
		updateBrand(brand.id, changes),
	);
}
