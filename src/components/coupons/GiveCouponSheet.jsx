import { useTranslation } from "react-i18next";

import { useCoupons, useDistributeCoupon } from "../../hooks/useCoupons";
import useErrorToast from "../../hooks/useErrorToast";
import useIsOnline from "../../hooks/useIsOnline";
import useLoyaltyFormatters from "../../hooks/useLoyaltyFormatters";
import useRoutes from "../../hooks/useRoutes";
import { confirmAction } from "../../stores/useDialogStore";
import { showToast } from "../../stores/useToastStore";
import { buildAudience, canIssueCoupon } from "../../utils/couponRules";
import EmptyState from "../ui/EmptyState";
import QueryView from "../ui/QueryView";
import RowGroup from "../ui/RowGroup";
import Sheet from "../ui/Sheet";
import CouponRow from "./CouponRow";

/** Issues one coupon to `member`, who already holds `issues`. */
export default function GiveCouponSheet({ member, issues, onClose }) {
	const { t } = useTranslation("coupons");
	const { formatLastDay } = useLoyaltyFormatters();
	const { openRoute } = useRoutes();
	const isOnline = useIsOnline();
	const showErrorToast = useErrorToast();
	const query = useCoupons();
	const distribute = useDistributeCoupon();

	async function giveCoupon({ id, title }) {
		const names = { title, name: member.name };
		const isConfirmed = await confirmAction({
			title: t("give.confirmTitle", names),
			message: t("distribute.final"),
			confirmLabel: t("give.confirm"),
		});
		if (isConfirmed) {
			const audience = buildAudience({ audience: "members", members: [member] });
			distribute.mutate(
				{ couponId: id, audience },
				{
					onSuccess: () => {
						showToast(t("give.done", names));
						onClose();
					},
					onError: showErrorToast,
				},
			);
		}
	}

	function openCoupons() {
		onClose();
		openRoute("Coupons");
	}

	function renderCoupons({ items }) {
		const coupons = items.filter((coupon) => canIssueCoupon(coupon, issues));
		if (coupons.length === 0) {
			return (
				<EmptyState
					compact
					icon="ticket-outline"
					title={t("give.emptyTitle")}
					message={t("give.emptyMessage")}
					action={{ label: t("give.openCoupons"), onPress: openCoupons }}
				/>
			);
		}
		return (
			<RowGroup elevated>
				{coupons.map((coupon) => (
					<CouponRow
						key={coupon.id}
						coupon={coupon}
						detail={formatLastDay(coupon)}
						disabled={!isOnline || distribute.isPending}
						onPress={() => giveCoupon(coupon)}
					/>
				))}
			</RowGroup>
		);
	}

	return (
		<Sheet title={t("give.title")} subtitle={member.name} onClose={onClose}>
			<QueryView compact query={query}>
				{renderCoupons}
			</QueryView>
		</Sheet>
	);
}
