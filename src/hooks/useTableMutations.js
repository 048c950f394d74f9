import { createTable, deleteTable, updateTable } from "../services/tableService";
import useCatalogMutation from "./useCatalogMutation";
import useCurrentStore from "./useCurrentStore";

const RESOURCES = ["tables", "home"];

/** Creates a table from `values`, or applies them to the one with `tableId`. */
export function useSaveTable() {
	const { store } = useCurrentStore();
	return useCatalogMutation(RESOURCES, ({ tableId, values }) =>
		tableId ? updateTable(tableId, values) : createTable(store.id, values),
	);
}

export function useDeleteTable() {
	return useCatalogMutation(RESOURCES, deleteTable);
}
