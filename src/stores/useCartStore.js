import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { EMPTY_CART } from "../utils/cart";
import { sumTenders } from "../utils/tenders";

const NO_HELD_CARTS = [];

/**
 * Outlives a restart and a sign-out, and is shared by the users of the device, so that a payment
 * taken by one is never hidden from the next. Screens use it through the hooks of useCart.js.
 */
const useCartStore = create(
	persist(
		() => ({
			/** The cart in progress, by store id. */
			carts: {},
			/** `[{id, name, heldAt, cart}]` by store id. */
			heldCarts: {},
			lastPaymentMethod: null,
		}),
		{
			name: "ambertill.carts",
			storage: createJSONStorage(() => AsyncStorage),
		},
	),
);

export function selectCart(state, storeId) {
	return state.carts[storeId] ?? EMPTY_CART;
}

export function selectHeldCarts(state, storeId) {
	return state.heldCarts[storeId] ?? NO_HELD_CARTS;
}

/** Returns the money taken for the store's carts, held ones included, that no known order has. */
export function selectUnsavedAmount(state, storeId) {
	const carts = [
		selectCart(state, storeId),
		...selectHeldCarts(state, storeId).map(({ cart }) => cart),
	];
	return sumTenders(carts.flatMap((cart) => cart.pendingCheckout?.body.tenders ?? cart.tenders));
}

/** Replaces a cart with `update(cart)`. The promise resolves once the device has stored it. */
export function writeCart(storeId, update) {
	return useCartStore.setState((state) => ({
		carts: { ...state.carts, [storeId]: update(selectCart(state, storeId)) },
	}));
}

export function writeHeldCarts(storeId, update) {
	return useCartStore.setState((state) => ({
		heldCarts: { ...state.heldCarts, [storeId]: update(selectHeldCarts(state, storeId)) },
	}));
}

export default useCartStore;
