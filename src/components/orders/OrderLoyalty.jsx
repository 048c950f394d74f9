import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import useRoutes from "../../hooks/useRoutes";
import { getHeldPoints } from "../../utils/orderRules";
import Avatar from "../ui/Avatar";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

function describePoints(order, t) {
	const count = getHeldPoints(order);
	if (count === 0) {
		return undefined;
	}
	return t(order.status === "completed" ? "detail.pointsEarned" : "detail.pointsToCome", { count });
}

/** The member of an order that has one, and the coupon that they used. */
export default function OrderLoyalty({ order }) {
	const { t } = useTranslation("orders");
	const { formatMoney } = useFormatters();
	const { canOpen, openRoute } = useRoutes();
	const { memberId, memberName, couponTitle } = order;
	const canOpenProfile = memberName && canOpen("MemberProfile");

	return (
		<RowGroup title={t(couponTitle ? "detail.loyalty" : "detail.member")}>
			<ListRow
				icon="person-outline"
				tone="neutral"
				leading={memberName ? <Avatar name={memberName} size={40} /> : undefined}
				title={memberName ?? t("detail.erasedMember")}
				subtitle={describePoints(order, t)}
				onPress={canOpenProfile ? () => openRoute("MemberProfile", { memberId }) : undefined}
			/>
			{couponTitle && (
				<ListRow
					icon="ticket-outline"
					tone="accent"
					title={couponTitle}
					subtitle={
						order.status === "cancelled"
							? t("detail.couponReturned")
							: t("detail.couponSaved", { amount: formatMoney(order.discount) })
					}
				/>
			)}
		</RowGroup>
	);
}
