import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useCart, useCartActions } from "./useCart";

/** Calls `onCompleted(order)` once for each checkout, as soon as the calling screen is focused. */
export default function useCompletedOrder(onCompleted) {
	const isFocused = useIsFocused();
	const order = useCart((cart) => cart.completedOrder);
	const { editCart } = useCartActions();
	const handleCompleted = useEffectEvent(onCompleted);

	useEffect(() => {
		if (isFocused && order) {
			editCart((cart) => ({ ...cart, completedOrder: null }));
			handleCompleted(order);
		}
	}, [isFocused, order, editCart]);
}
