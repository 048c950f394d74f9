import { STATUS_TONES } from "../../utils/orderRules";
import IconTile from "../ui/IconTile";

/** The pickup number in the colour of the order's status. An imported order has no number. */
export default function PickupNumberTile({ order, size }) {
	const content = order.pickupNumber
		? { text: String(order.pickupNumber) }
		: { icon: "download-outline" };
	return <IconTile {...content} tone={STATUS_TONES[order.status]} size={size} />;
}
