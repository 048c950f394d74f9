import { suggestCategoryId } from "./menuItemForm";

const items = [
	{ categoryId: "drinks", updatedAt: "2026-03-10T09:00:00Z" },
	{ categoryId: "bakery", updatedAt: "2026-03-10T09:05:00Z" },
];

test("a new item starts in the category of the last saved item", () => {
	const categories = [{ id: "drinks" }, { id: "bakery" }];

	expect(suggestCategoryId({ categories, items })).toBe("bakery");
});

test("the first item starts in the first category", () => {
	const categories = [{ id: "drinks" }, { id: "bakery" }];

	expect(suggestCategoryId({ categories, items: [] })).toBe("drinks");
});
