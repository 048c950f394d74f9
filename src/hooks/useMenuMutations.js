import * as menuService from "../services/menuService";
import useCatalogMutation from "./useCatalogMutation";
import useCurrentStore from "./useCurrentStore";
import useDeviceServices from "./useDeviceServices";

const RESOURCES = ["menu", "home"];

/** Creates a category, or renames the one with `categoryId`. */
export function useSaveCategory() {
	const { brand } = useCurrentStore();
	return useCatalogMutation(RESOURCES, ({ categoryId, name }) =>
		categoryId
			? menuService.renameCategory(categoryId, name)
			: menuService.createCategory(brand.id, name),
	);
}

/** Requests are sent one at a time, so that the last order of several quick moves is saved. */
export function useReorderCategories() {
	const { brand } = useCurrentStore();
	return useCatalogMutation(
		RESOURCES,
		(categoryIds) => menuService.reorderCategories(brand.id, categoryIds),
		{ scope: { id: "categoryOrder" } },
	);
}

export function useDeleteCategory() {
	return useCatalogMutation(RESOURCES, menuService.deleteCategory);
}

/** Creates an item from `values`, or applies them to the one with `itemId`. */
export function useSaveMenuItem() {
	const { brand } = useCurrentStore();
	return useCatalogMutation(RESOURCES, ({ itemId, values }) =>
		itemId
			? menuService.updateMenuItem(itemId, values)
			: menuService.createMenuItem(brand.id, values),
	);
}

/** Uploads `file` as the item's photo, or removes its photo when there is no `file`. */
export function useSaveMenuItemPhoto() {
	const { files } = useDeviceServices();
	return useCatalogMutation(RESOURCES, async ({ itemId, file }) =>
		file
			? menuService.uploadMenuItemPhoto(itemId, await files.createFormPart(file))
			: menuService.removeMenuItemPhoto(itemId),
	);
}

export function useDuplicateMenuItem() {
	return useCatalogMutation(RESOURCES, ({ itemId, name }) =>
		menuService.duplicateMenuItem(itemId, name),
	);
}

export function useDeleteMenuItem() {
	return useCatalogMutation(RESOURCES, menuService.deleteMenuItem);
}

export function useSetSoldOut() {
	const { store } = useCurrentStore();
	return useCatalogMutation(["menu"], ({ itemId, soldOut }) =>
		menuService.setSoldOut(store.id, itemId, soldOut),
	);
}
