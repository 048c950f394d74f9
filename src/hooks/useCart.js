import { useMemo } from "react";

import useCartStore, { selectCart, writeCart } from "../stores/useCartStore";
import { createQuote } from "../utils/quote";
import useCurrentStore from "./useCurrentStore";

export function useCartKey() {
	const { user, store } = useCurrentStore();
	return `${user.id}:${store.id}`;
}

/** Subscribes to `select(cart)` of the current user and store, and to nothing else. */
export function useCart(select = (cart) => cart) {
	const cartKey = useCartKey();
	return useCartStore((state) => select(selectCart(state, cartKey)));
}

/** Returns `getCart()` and `editCart(update)`, which does nothing while a checkout is unresolved. */
export function useCartActions() {
	const cartKey = useCartKey();

	return useMemo(
		() => ({
			getCart: () => selectCart(useCartStore.getState(), cartKey),
			editCart: (update) => {
				writeCart(cartKey, (cart) =>
					cart.pendingCheckout ? cart : { ...update(cart), rejection: null },
				);
			},
		}),
		[cartKey],
	);
}

/** Returns the cart priced against `menu` and the current store. */
export function useQuote(menu) {
	const cart = useCart();
	const { store } = useCurrentStore();
	return useMemo(() => createQuote(cart, menu, store), [cart, menu, store]);
}

/** Returns the device's last payment method if `store` accepts it, or else the store's first. */
export function useDefaultPaymentMethod(store) {
	const method = useCartStore((state) => state.lastPaymentMethod);
	return store.paymentMethods.includes(method) ? method : store.paymentMethods[0];
}
