import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { EMPTY_CART } from "../utils/cart";

const NO_HELD_CARTS = [];

/** Outlives a restart and a sign-out. Screens use it through the hooks of useCart.js. */
const useCartStore = create(
	persist(
		() => ({
			/** One cart for each user and store, by cart key. */
			carts: {},
			/** `[{id, name, heldAt, cart}]` by store id: any user of the device may resume one. */
			heldCarts: {},
			lastPaymentMethod: null,
		}),
		{
			name: "ambertill.carts",
			storage: createJSONStorage(() => AsyncStorage),
		},
	),
);

export function selectCart(state, cartKey) {
	return state.carts[cartKey] ?? EMPTY_CART;
}

export function selectHeldCarts(state, storeId) {
	return state.heldCarts[storeId] ?? NO_HELD_CARTS;
}

/** Replaces a cart with `update(cart)`. The promise resolves once the device has stored it. */
export function writeCart(cartKey, update) {
	return useCartStore.setState((state) => ({
		carts: { ...state.carts, [cartKey]: update(selectCart(state, cartKey)) },
	}));
}

export function writeHeldCarts(storeId, update) {
	return useCartStore.setState((state) => ({
		heldCarts: { ...state.heldCarts, [storeId]: update(selectHeldCarts(state, storeId)) },
	}));
}

export default useCartStore;
