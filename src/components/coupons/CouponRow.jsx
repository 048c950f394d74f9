import useLayout from "../../hooks/useLayout";
import useLoyaltyFormatters from "../../hooks/useLoyaltyFormatters";
import ListRow from "../ui/ListRow";

/** A ListRow with the title and offer of `coupon`, and `detail` on a line of its own. */
export default function CouponRow({ coupon, detail, icon = "ticket-outline", ...rowProps }) {
	const { describeOffer } = useLoyaltyFormatters();
	const { isCompact } = useLayout();

	return (
		<ListRow
			icon={isCompact ? undefined : icon}
			title={coupon.title}
			subtitle={[detail, describeOffer(coupon)].filter(Boolean).join("\n")}
			{...rowProps}
		/>
	);
}
