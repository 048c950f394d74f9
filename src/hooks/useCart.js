import { useMemo } from "react";

import useCartStore, { selectCart, writeCart } from "../stores/useCartStore";
import { createQuote } from "../utils/quote";
import useCurrentStore from "./useCurrentStore";

/** Subscribes to `select(cart)` of the current store, and to nothing else. */
export function useCart(select = (cart) => cart) {
	const storeId = useCurrentStore().store.id;
	return useCartStore((state) => select(selectCart(state, storeId)));
}

/** Returns `getCart()` and `editCart(update)`, which does nothing while a checkout is unresolved. */
export function useCartActions() {
	const storeId = useCurrentStore().store.id;

	return useMemo(
		() => ({
			getCart: () => selectCart(useCartStore.getState(), storeId),
			editCart: (update) => {
				writeCart(storeId, (cart) =>
					cart.pendingCheckout ? cart : { ...update(cart), rejection: null },
				);
			},
		}),
		[storeId],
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
