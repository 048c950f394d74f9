import { randomUUID } from "expo-crypto";

import { getServerNow } from "../services/serverClock";
import useCartStore, { selectHeldCarts, writeHeldCarts } from "../stores/useCartStore";
import { EMPTY_CART } from "../utils/cart";
import { useCartActions } from "./useCart";
import useCurrentStore from "./useCurrentStore";

/** Returns this device's held carts for the current store, oldest first, and their actions. */
export default function useHeldCarts() {
	const { store } = useCurrentStore();
	const { getCart, editCart } = useCartActions();
	const heldCarts = useCartStore((state) => selectHeldCarts(state, store.id));

	function holdCart(name) {
		const heldCart = { id: randomUUID(), name, heldAt: getServerNow(), cart: getCart() };
		writeHeldCarts(store.id, (carts) => [...carts, heldCart]);
		editCart(() => EMPTY_CART);
	}

	function deleteHeldCart({ id }) {
		writeHeldCarts(store.id, (carts) => carts.filter((heldCart) => heldCart.id !== id));
	}

	function resumeCart(heldCart) {
		editCart(() => heldCart.cart);
		deleteHeldCart(heldCart);
	}

	return { heldCarts, holdCart, resumeCart, deleteHeldCart };
}
