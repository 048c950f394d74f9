import { useTranslation } from "react-i18next";

import useActiveOrders from "../../hooks/useActiveOrders";
import useLayout from "../../hooks/useLayout";
import useRoutes from "../../hooks/useRoutes";
import { isOrderOpen } from "../../utils/orderFeed";
import { describeOrderItems, describeOrderType } from "../../utils/orderRows";
import { joinDetails } from "../../utils/text";
import OrderTimer from "../kitchen/OrderTimer";
import PickupNumberTile from "../orders/PickupNumberTile";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

const MAX_ORDER_COUNT = 3;

/** The open orders that have waited longest. It renders nothing while the queue is empty. */
export default function OldestOrders() {
	const { t } = useTranslation("home");
	const { openRoute } = useRoutes();
	const { isCompact } = useLayout();
	const orders = useActiveOrders().orders.filter(isOrderOpen).slice(0, MAX_ORDER_COUNT);

	if (orders.length === 0) {
		return null;
	}
	return (
		<RowGroup title={t("oldestOrders")}>
			{orders.map((order) => (
				<ListRow
					key={order.id}
					leading={<PickupNumberTile order={order} size={40} />}
					title={describeOrderItems(order, t)}
					subtitle={joinDetails(
						describeOrderType(order, t),
						t(`common:orderStatus.${order.status}`),
					)}
					trailing={!isCompact && <OrderTimer createdAt={order.createdAt} />}
					onPress={() => openRoute("Kitchen")}
				/>
			))}
		</RowGroup>
	);
}
