import { useTranslation } from "react-i18next";

import { useCoupons } from "../../../hooks/useCoupons";
import useIsOnline from "../../../hooks/useIsOnline";
import { isDistributable } from "../../../utils/couponRules";
import CouponCard from "../../coupons/CouponCard";
import Button from "../../ui/Button";
import EmptyState from "../../ui/EmptyState";
import Header from "../../ui/Header";
import Notice from "../../ui/Notice";
import PagedList from "../../ui/PagedList";
import Screen from "../../ui/Screen";
import Skeleton from "../../ui/Skeleton";

/** With `distributeToSegment`, choosing or creating a coupon leads to sending it to that segment. */
export default function CouponsScreen({ navigation, route }) {
	const distributeToSegment = route.params?.distributeToSegment;
	const { t } = useTranslation("coupons");
	const isOnline = useIsOnline();
	const query = useCoupons();
	const coupons = query.data?.items ?? [];
	const currentCoupons = coupons.filter(isDistributable);
	const pastCoupons = coupons.filter((coupon) => !isDistributable(coupon));
	const items = distributeToSegment ? currentCoupons : [...currentCoupons, ...pastCoupons];
	const createAction = {
		icon: "add",
		label: t("newCoupon"),
		disabled: !isOnline,
		onPress: () => navigation.navigate("CouponEditor", { distributeToSegment }),
	};

	return (
		<Screen
			scroll={false}
			header={<Header title={t("title")} />}
			footer={items.length > 0 && <Button {...createAction} />}
		>
			<PagedList
				query={query}
				items={items}
				skeleton={<Skeleton count={4} height={140} />}
				header={
					distributeToSegment && (
						<Notice
							icon="paper-plane-outline"
							message={t("chooseForSegment", {
								segment: t(`members:segments.${distributeToSegment}`),
							})}
						/>
					)
				}
				empty={
					<EmptyState
						icon="ticket-outline"
						title={t("empty.title")}
						message={t("empty.message")}
						action={createAction}
					/>
				}
				renderItem={({ item }) => (
					<CouponCard
						coupon={item}
						onPress={() =>
							navigation.navigate("CouponDetail", { couponId: item.id, distributeToSegment })
						}
					/>
				)}
			/>
		</Screen>
	);
}
