import { api } from "./api";
import { BRAND_ID, buildCategory } from "./factories";

export const DRINKS = buildCategory();
export const BAKERY = buildCategory({ id: "category-bakery", name: "Bakery", sort: 1 });

export function mockMenu(items, categories = [DRINKS, BAKERY]) {
	api.onGet(`/brands/${BRAND_ID}/menu`).reply(200, { categories, items });
}

/** Returns the status and body of a 422 with the error `code` at the field `path`. */
export function buildFieldErrorReply(path, code, params) {
	return [422, { code: "validation_failed", fields: { [path]: { code, params } } }];
}
