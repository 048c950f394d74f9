import { useQuery } from "@tanstack/react-query";

import { fetchMenu } from "../services/menuService";
import useCurrentStore from "./useCurrentStore";

/** `data` is `{ categories, items }`, delisted items included, with this store's `soldOut`. */
export default function useMenu() {
	const { brand, store } = useCurrentStore();
	return useQuery({ queryKey: ["menu", store.id], queryFn: () => fetchMenu(brand.id, store.id) });
}
