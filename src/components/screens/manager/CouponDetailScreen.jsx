import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCoupon, useSaveCoupon } from "../../../hooks/useCoupons";
import useErrorToast from "../../../hooks/useErrorToast";
import useFormatters from "../../../hooks/useFormatters";
import useIsOnline from "../../../hooks/useIsOnline";
import { showToast } from "../../../stores/useToastStore";
import { isDistributable } from "../../../utils/couponRules";
import CouponCard from "../../coupons/CouponCard";
import DistributionSheet from "../../coupons/DistributionSheet";
import Button from "../../ui/Button";
import Header from "../../ui/Header";
import IconButton from "../../ui/IconButton";
import ListRow from "../../ui/ListRow";
import Notice from "../../ui/Notice";
import QueryView from "../../ui/QueryView";
import RowGroup from "../../ui/RowGroup";
import Screen from "../../ui/Screen";
import Skeleton from "../../ui/Skeleton";
import StatTile from "../../ui/StatTile";
import SwitchRow from "../../ui/SwitchRow";
import TileRow from "../../ui/TileRow";

export default function CouponDetailScreen({ navigation, route }) {
	const { couponId, distributeToSegment } = route.params;
	const { t } = useTranslation("coupons");
	const query = useCoupon(couponId);
	const [isDistributing, setIsDistributing] = useState(Boolean(distributeToSegment));
	const coupon = query.data;
	const canDistribute = Boolean(coupon) && isDistributable(coupon);

	return (
		<Screen
			onRefresh={query.refetch}
			header={
				<Header
					title={t("detail.title")}
					actions={
						<IconButton
							icon="create-outline"
							label={t("editCoupon")}
							onPress={() => navigation.navigate("CouponEditor", { couponId })}
						/>
					}
				/>
			}
			footer={
				canDistribute && (
					<Button
						icon="paper-plane-outline"
						label={t("distribute.title")}
						onPress={() => setIsDistributing(true)}
					/>
				)
			}
		>
			<QueryView query={query} skeleton={<Skeleton heights={[140, 72, 72, 130]} />}>
				{() => (
					<>
						<CouponCard coupon={coupon} />
						{coupon.status === "expired" && <Notice message={t("detail.expiredNotice")} />}
						<CouponFigures coupon={coupon} />
						<CouponSettings coupon={coupon} />
					</>
				)}
			</QueryView>
			{canDistribute && isDistributing && (
				<DistributionSheet
					coupon={coupon}
					initialSegment={distributeToSegment}
					onClose={() => setIsDistributing(false)}
				/>
			)}
		</Screen>
	);
}

function CouponFigures({ coupon }) {
	const { t } = useTranslation("coupons");
	const { formatMoney, formatNumber } = useFormatters();

	return (
		<>
			<TileRow>
				<StatTile label={t("detail.issued")} value={formatNumber(coupon.issuedCount)} />
				<StatTile label={t("detail.used")} value={formatNumber(coupon.usedCount)} />
				<StatTile label={t("detail.expired")} value={formatNumber(coupon.expiredCount)} />
			</TileRow>
			<TileRow>
				<StatTile
					label={t("detail.revenue")}
					value={formatMoney(coupon.revenue)}
					tone="success"
					caption={t("detail.completedOrders")}
				/>
				<StatTile
					label={t("detail.discount")}
					value={formatMoney(coupon.discountTotal)}
					caption={t("detail.completedOrders")}
				/>
			</TileRow>
		</>
	);
}

function CouponSettings({ coupon }) {
	const { t } = useTranslation("coupons");
	const { formatNumber } = useFormatters();
	const isOnline = useIsOnline();
	const showErrorToast = useErrorToast();
	const save = useSaveCoupon(coupon.id);
	const { maxIssue, issuedCount } = coupon;

	function setActive(active) {
		save.mutate(
			{ active },
			{
				onSuccess: () => showToast(active ? t("detail.activated") : t("detail.deactivated")),
				onError: showErrorToast,
			},
		);
	}

	return (
		<RowGroup>
			<ListRow
				title={t("detail.remaining")}
				value={maxIssue === null ? t("detail.noLimit") : formatNumber(maxIssue - issuedCount)}
			/>
			<SwitchRow
				label={t("detail.active")}
				hint={t("detail.activeHint")}
				value={save.isPending ? save.variables.active : coupon.active}
				busy={save.isPending}
				disabled={!isOnline}
				onChange={setActive}
			/>
		</RowGroup>
	);
}
