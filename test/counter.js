import { Dimensions } from "react-native";

import useCartStore from "../src/stores/useCartStore";
import { createLine, EMPTY_CART } from "../src/utils/cart";
import { api } from "./api";
import { BRAND_ID, buildCategory, buildMenuItem, STORE_ID } from "./factories";
import { renderApp } from "./renderApp";

export const latte = buildMenuItem({ name: "Latte", price: 450 });

export const member = { id: "member-1", name: "Ana Ruiz", points: 1240, level: { name: "Gold" } };

export function buildCouponIssue(fields) {
	const coupon = {
		title: "Spring offer",
		kind: "percent",
		value: 10,
		minSpend: 0,
		validTo: "2030-03-31",
		...fields,
	};
	return { id: "issue-1", memberId: member.id, status: "issued", coupon };
}

export function mockMenu(items, categories = [buildCategory()]) {
	api.onGet(`/brands/${BRAND_ID}/menu`).reply(200, { categories, items });
}

/** Returns a cart of two lattes. */
export function buildCart(fields) {
	return { ...EMPTY_CART, lines: [createLine(latte, { qty: 2 })], ...fields };
}

/** Opens POS with a menu of `items` and `cart`, at `width`. Other options go to `renderApp`. */
export async function renderPos({
	items = [latte],
	categories,
	cart = EMPTY_CART,
	width = 390,
	...options
} = {}) {
	Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
	mockMenu(items, categories);
	useCartStore.setState({ carts: { [STORE_ID]: cart } });
	return renderApp({ role: "cashier", route: "Pos", ...options });
}
