import { useQuery } from "@tanstack/react-query";

import { fetchTables } from "../services/tableService";
import useCurrentStore from "./useCurrentStore";

/** `data` lists this store's tables, sorted by area and label. */
export default function useTables() {
	const { store } = useCurrentStore();
	return useQuery({ queryKey: ["tables", store.id], queryFn: () => fetchTables(store.id) });
}
