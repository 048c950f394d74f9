import { useFocusEffect } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { changeOrderStatus } from "../services/orderService";
import { showToast } from "../stores/useToastStore";
import useApplyOrder from "./useApplyOrder";
import useErrorMessage from "./useErrorMessage";

export const UNDO_DURATION_MS = 3000;

/** Returns `changeStatus({ order, status })`, which shows its own outcome on any screen. */
function useStatusMutation(onSettled) {
	const { t } = useTranslation("kitchen");
	const applyOrder = useApplyOrder();
	const getErrorMessage = useErrorMessage();

	function handleError(error, { order, status }) {
		const number = order.pickupNumber;
		const currentOrder = error.body?.order;
		if (!currentOrder) {
			showToast(t("changeFailed", { number, reason: getErrorMessage(error) }), { tone: "danger" });
			return;
		}
		applyOrder(currentOrder);
		if (currentOrder.status !== status) {
			showToast(t(`conflict.${currentOrder.status}`, { number }), { tone: "info" });
		}
	}

	return useMutation({
		mutationFn: ({ order, status }) =>
			changeOrderStatus(order.id, { status, expectedStatus: order.status }),
		onSuccess: (order) => applyOrder(order),
		onError: handleError,
		onSettled: (_order, _error, { order }) => onSettled(order),
	}).mutate;
}

/**
 * Starts and finishes orders. `actionStates` maps an order's id to "undoable" while its Finish
 * waits, and to "sending" while its request is in flight. The functions keep their identity.
 */
export default function useKitchenActions() {
	const [actionStates, setActionStates] = useState({});
	const [deferredFinishes] = useState(() => new Map());

	const setActionState = useCallback((order, actionState) => {
		setActionStates(({ [order.id]: _previous, ...others }) =>
			actionState ? { ...others, [order.id]: actionState } : others,
		);
	}, []);
	const changeStatus = useStatusMutation((order) => setActionState(order, null));

	const startOrder = useCallback(
		(order) => {
			setActionState(order, "sending");
			changeStatus({ order, status: "in_progress" });
		},
		[changeStatus, setActionState],
	);

	const undoFinish = useCallback(
		(order) => {
			if (deferredFinishes.has(order.id)) {
				clearTimeout(deferredFinishes.get(order.id).timeoutId);
				deferredFinishes.delete(order.id);
				setActionState(order, null);
			}
		},
		[deferredFinishes, setActionState],
	);

	const sendFinish = useCallback(
		(order) => {
			undoFinish(order);
			setActionState(order, "sending");
			changeStatus({ order, status: "completed" });
		},
		[changeStatus, setActionState, undoFinish],
	);

	const finishOrder = useCallback(
		(order) => {
			undoFinish(order);
			const timeoutId = setTimeout(() => sendFinish(order), UNDO_DURATION_MS);
			deferredFinishes.set(order.id, { order, timeoutId });
			setActionState(order, "undoable");
		},
		[deferredFinishes, sendFinish, setActionState, undoFinish],
	);

	// Timers stop in the background, and Undo is out of reach on another screen.
	useFocusEffect(
		useCallback(() => {
			const sendDeferredFinishes = () => deferredFinishes.forEach(({ order }) => sendFinish(order));
			const subscription = AppState.addEventListener(
				"change",
				(appState) => appState !== "active" && sendDeferredFinishes(),
			);
			return () => {
				subscription.remove();
				sendDeferredFinishes();
			};
		}, [deferredFinishes, sendFinish]),
	);

	return { actionStates, startOrder, finishOrder, undoFinish };
}
