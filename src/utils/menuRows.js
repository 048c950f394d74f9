import { normalizeSearchText } from "./text";

/** Returns a Map from each category id that has `items` to those items. */
export function groupItemsByCategory(items) {
	const itemsByCategoryId = new Map();
	for (const item of items) {
		if (!itemsByCategoryId.has(item.categoryId)) {
			itemsByCategoryId.set(item.categoryId, []);
		}
		itemsByCategoryId.get(item.categoryId).push(item);
	}
	return itemsByCategoryId;
}

/**
 * Flattens a menu into list rows: `{ id, category, itemCount }` before each category's
 * `{ id, item }` rows. `search` keeps the items whose name contains it.
 */
export function buildMenuRows({ categories, items }, { search, includeEmptyCategories }) {
	const searchText = normalizeSearchText(search);
	const itemsByCategoryId = groupItemsByCategory(
		searchText ? items.filter(({ name }) => normalizeSearchText(name).includes(searchText)) : items,
	);
	return categories.flatMap((category) => {
		const categoryItems = itemsByCategoryId.get(category.id) ?? [];
		if (categoryItems.length === 0 && (searchText || !includeEmptyCategories)) {
			return [];
		}
		return [
			{ id: category.id, category, itemCount: categoryItems.length },
			...categoryItems.map((item) => ({ id: item.id, item })),
		];
	});
}

/** Returns gross profit as a share of `price`, or null when the price or the cost is missing. */
export function calculateMargin(price, cost) {
	return price > 0 && cost > 0 ? (price - cost) / price : null;
}
