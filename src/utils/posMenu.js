import { normalizeSearchText } from "./text";

/** Returns the listed items, featured first and then by category, and the categories that have any. */
export function buildPosMenu({ categories, items }) {
	const categoryIndexes = new Map(categories.map((category, index) => [category.id, index]));
	const listedItems = items
		.filter((item) => item.listed)
		.sort(
			(a, b) =>
				b.featured - a.featured ||
				categoryIndexes.get(a.categoryId) - categoryIndexes.get(b.categoryId),
		);
	const usedCategoryIds = new Set(listedItems.map((item) => item.categoryId));
	return { categories: categories.filter(({ id }) => usedCategoryIds.has(id)), items: listedItems };
}

/** A search covers every category, and matches the words of `search` in any order. */
export function filterItems(items, { categoryId, search }) {
	const words = normalizeSearchText(search).split(/\s+/).filter(Boolean);
	if (words.length === 0) {
		return categoryId ? items.filter((item) => item.categoryId === categoryId) : items;
	}
	return items.filter((item) => {
		const name = normalizeSearchText(item.name);
		return words.every((word) => name.includes(word));
	});
}
