import { useState } from "react";

import { isOrderOpen } from "../utils/orderFeed";

/** Collects those of `orders` that change from open to cancelled, until `dismissNotice()`. */
export default function useCancellationNotice(orders) {
	const [previousOrders, setPreviousOrders] = useState(orders);
	const [cancelledOrders, setCancelledOrders] = useState([]);

	if (previousOrders !== orders) {
		const openIds = new Set(previousOrders.filter(isOrderOpen).map(({ id }) => id));
		const newlyCancelled = orders.filter(
			({ id, status }) => status === "cancelled" && openIds.has(id),
		);
		setPreviousOrders(orders);
		setCancelledOrders([...cancelledOrders, ...newlyCancelled]);
	}

	return { cancelledOrders, dismissNotice: () => setCancelledOrders([]) };
}
