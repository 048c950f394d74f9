import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCart, useCartActions } from "../../hooks/useCart";
import useCartEditing from "../../hooks/useCartEditing";
import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import { joinDetails } from "../../utils/text";
import CouponPickerSheet from "../coupons/CouponPickerSheet";
import Avatar from "../ui/Avatar";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

/** The cart's member and coupon. */
export default function CartLoyalty({ quote, onChooseMember }) {
	const { t } = useTranslation("pos");
	const { formatDate, formatNumber } = useFormatters();
	const { isCompact } = useLayout();
	const { editCart } = useCartActions();
	const { changeMember } = useCartEditing();
	const member = useCart((cart) => cart.member);
	const [isChoosingCoupon, setIsChoosingCoupon] = useState(false);
	const coupon = quote.couponIssue?.coupon;

	if (!member) {
		return (
			<RowGroup elevated>
				<ListRow
					icon="person-add-outline"
					tone="accent"
					title={t("member.add")}
					subtitle={t("member.addHint")}
					onPress={onChooseMember}
				/>
			</RowGroup>
		);
	}

	return (
		<>
			<RowGroup elevated>
				<ListRow
					leading={!isCompact && <Avatar name={member.name} size={40} />}
					title={member.name}
					subtitle={joinDetails(
						member.level.name,
						t("member.points", { count: member.points, points: formatNumber(member.points) }),
					)}
					action={
						<IconButton
							plain
							icon="close"
							tone="secondary"
							label={t("member.remove")}
							onPress={() => changeMember(null)}
						/>
					}
				/>
				<ListRow
					icon="ticket-outline"
					tone="success"
					title={coupon?.title ?? t("coupon.apply")}
					subtitle={coupon && t("coupon.validUntil", { date: formatDate(coupon.validTo, "long") })}
					trailing={coupon && <Icon name="checkmark-circle" size={22} tone="success" />}
					onPress={() => setIsChoosingCoupon(true)}
				/>
			</RowGroup>
			<CouponPickerSheet
				visible={isChoosingCoupon}
				member={member}
				subtotal={quote.subtotal}
				selectedIssueId={quote.couponIssue?.id}
				onSelect={(couponIssue) => editCart((cart) => ({ ...cart, couponIssue }))}
				onClose={() => setIsChoosingCoupon(false)}
			/>
		</>
	);
}
