import { useIsMutating, useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { createOrder, discardCheckout } from "../services/orderService";
import useCartStore, { writeCart } from "../stores/useCartStore";
import { EMPTY_CART } from "../utils/cart";
import { applyRejection, buildCheckoutBody, isCheckoutRejected } from "../utils/checkout";
import useApplyOrder from "./useApplyOrder";
import { useCart, useCartActions } from "./useCart";
import useCurrentStore from "./useCurrentStore";
import { PAYMENT_CATALOG_KEY } from "./usePaymentCatalog";

const SUBMIT_KEY = ["checkout", "submit"];

/** `isUnresolved`: a checkout was sent, no reply came, and the user must retry or discard it. */
export function useCheckoutStatus() {
	const isSubmitting = useIsMutating({ mutationKey: SUBMIT_KEY }) > 0;
	const isStored = useCart((cart) => Boolean(cart.pendingCheckout));
	return { isSubmitting, isUnresolved: isStored && !isSubmitting };
}

/**
 * Sends the cart as an order, at most once. The key and body are stored on the device before the
 * request leaves, and stay until the server has said whether the order exists. The outcome is
 * written to the cart, as `completedOrder` or `rejection`.
 */
export default function useCheckout() {
	const queryClient = useQueryClient();
	const applyOrder = useApplyOrder();
	const { store } = useCurrentStore();
	const { getCart } = useCartActions();

	function completeCheckout(order) {
		writeCart(store.id, () => ({ ...EMPTY_CART, completedOrder: order }));
		if (order.tenders.length > 0) {
			useCartStore.setState({ lastPaymentMethod: order.tenders.at(-1).method });
		}
		applyOrder(order);
		notificationAsync(NotificationFeedbackType.Success);
	}

	/** The customer has paid by now, so the cart keeps the tenders for the next attempt. */
	async function releaseCart(update) {
		await queryClient.invalidateQueries({ queryKey: PAYMENT_CATALOG_KEY });
		writeCart(store.id, (cart) => ({
			...update(cart),
			tenders: cart.pendingCheckout?.body.tenders ?? cart.tenders,
		}));
	}

	async function sendCheckout({ body, idempotencyKey }, isRetry) {
		try {
			completeCheckout(await createOrder(body, idempotencyKey));
		} catch (error) {
			if (!isCheckoutRejected(error, isRetry)) {
				throw error;
			}
			await releaseCart((cart) => applyRejection(cart, error));
		}
	}

	const submit = useMutation({
		mutationKey: SUBMIT_KEY,
		mutationFn: async ({ quote, tenders }) => {
			const cart = getCart();
			// A second press can arrive before the first has re-rendered the button.
			if (cart.pendingCheckout || cart.lines.length === 0) {
				return;
			}
			const body = buildCheckoutBody({ storeId: store.id, cart, quote, tenders });
			const pendingCheckout = { idempotencyKey: randomUUID(), body };
			await writeCart(store.id, () => ({ ...cart, pendingCheckout, rejection: null }));
			await sendCheckout(pendingCheckout, false);
		},
	});

	const retry = useMutation({ mutationFn: () => sendCheckout(getCart().pendingCheckout, true) });

	const discard = useMutation({
		mutationFn: async () => {
			const { idempotencyKey } = getCart().pendingCheckout;
			const { order } = await discardCheckout({ storeId: store.id, idempotencyKey });
			if (order) {
				completeCheckout(order);
			} else {
				await releaseCart((cart) => applyRejection(cart, { code: "idempotency_key_discarded" }));
			}
		},
	});

	return { submit, retry, discard };
}
