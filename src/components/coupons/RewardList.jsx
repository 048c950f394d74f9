import { useTranslation } from "react-i18next";

import { useRedeemPoints, useRewards } from "../../hooks/useCoupons";
import useErrorToast from "../../hooks/useErrorToast";
import useIsOnline from "../../hooks/useIsOnline";
import useLoyaltyFormatters from "../../hooks/useLoyaltyFormatters";
import { confirmAction } from "../../stores/useDialogStore";
import { showToast } from "../../stores/useToastStore";
import Button from "../ui/Button";
import RowGroup from "../ui/RowGroup";
import CouponRow from "./CouponRow";

/** The coupons that the points of `member` can buy. A redemption calls `onRedeemed(issue)`. */
export default function RewardList({ member, elevated, onRedeemed }) {
	const { t } = useTranslation("coupons");
	const { formatCount, formatPoints } = useLoyaltyFormatters();
	const isOnline = useIsOnline();
	const showErrorToast = useErrorToast();
	const { data: rewards = [] } = useRewards();
	const redeem = useRedeemPoints(member.id);

	async function confirmRedemption({ id, title, pointsCost }) {
		const isConfirmed = await confirmAction({
			title: t("rewards.confirmTitle", { points: formatPoints(pointsCost) }),
			message: t("rewards.confirmMessage", {
				name: member.name,
				title,
				balance: formatPoints(member.points - pointsCost),
			}),
			confirmLabel: t("rewards.redeem"),
		});
		if (isConfirmed) {
			redeem.mutate(id, {
				onSuccess: (issue) => {
					showToast(t("rewards.done", { title }));
					onRedeemed?.(issue);
				},
				onError: showErrorToast,
			});
		}
	}

	function renderReward(reward) {
		const missingPoints = reward.pointsCost - member.points;
		const isAffordable = missingPoints <= 0;
		const cost = isAffordable
			? formatPoints(reward.pointsCost)
			: formatCount("rewards.missingPoints", missingPoints);
		return (
			<CouponRow
				key={reward.id}
				icon="gift-outline"
				tone={isAffordable ? "accent" : "neutral"}
				coupon={reward}
				detail={cost}
				action={
					isAffordable && (
						<Button
							variant="ghost"
							size="small"
							label={t("rewards.redeem")}
							aria-label={t("rewards.redeemFor", { title: reward.title })}
							loading={redeem.isPending && redeem.variables === reward.id}
							disabled={!isOnline || redeem.isPending}
							onPress={() => confirmRedemption(reward)}
						/>
					)
				}
			/>
		);
	}

	return rewards.length === 0 ? null : (
		<RowGroup title={t("rewards.title")} elevated={elevated}>
			{rewards.map(renderReward)}
		</RowGroup>
	);
}
