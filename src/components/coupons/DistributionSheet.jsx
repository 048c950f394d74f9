import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDistributeCoupon, useDistributionPreview } from "../../hooks/useCoupons";
import useErrorToast from "../../hooks/useErrorToast";
import useIsOnline from "../../hooks/useIsOnline";
import useLoyaltyFormatters from "../../hooks/useLoyaltyFormatters";
import { showToast } from "../../stores/useToastStore";
import { buildAudience } from "../../utils/couponRules";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import QueryView from "../ui/QueryView";
import Sheet from "../ui/Sheet";
import Skeleton from "../ui/Skeleton";
import AudienceFields from "./AudienceFields";

function exceedsLimit({ recipientCount, remainingCount }) {
	return remainingCount !== null && recipientCount > remainingCount;
}

/** Issues `coupon` to an audience, after showing how many members that reaches. */
export default function DistributionSheet({ coupon, initialSegment, onClose }) {
	const { t } = useTranslation("coupons");
	const { formatCount } = useLoyaltyFormatters();
	const isOnline = useIsOnline();
	const showErrorToast = useErrorToast();
	const [choice, setChoice] = useState({
		audience: initialSegment ? "segment" : "all",
		levelId: null,
		segment: initialSegment ?? "at_risk",
		members: [],
	});
	const audience = buildAudience(choice);
	const previewQuery = useDistributionPreview(coupon.id, audience);
	const distribute = useDistributeCoupon();
	const preview = previewQuery.data;
	const canSend = preview?.recipientCount > 0 && !exceedsLimit(preview);

	function sendCoupon() {
		distribute.mutate(
			{ couponId: coupon.id, audience },
			{
				onSuccess: ({ issuedCount }) => {
					showToast(formatCount("distribute.done", issuedCount));
					onClose();
				},
				onError: showErrorToast,
			},
		);
	}

	return (
		<Sheet
			title={t("distribute.title")}
			subtitle={coupon.title}
			isDirty={choice.members.length > 0}
			onClose={onClose}
			footer={
				<Button
					icon="paper-plane-outline"
					label={
						canSend
							? formatCount("distribute.sendTo", preview.recipientCount)
							: t("distribute.send")
					}
					loading={distribute.isPending}
					disabled={!isOnline || !canSend}
					onPress={sendCoupon}
				/>
			}
		>
			<AudienceFields
				choice={choice}
				onChange={(changes) => setChoice({ ...choice, ...changes })}
			/>
			{audience && (
				<QueryView compact query={previewQuery} skeleton={<Skeleton height={60} />}>
					{() => <RecipientNotice preview={preview} />}
				</QueryView>
			)}
		</Sheet>
	);
}

function RecipientNotice({ preview }) {
	const { t } = useTranslation("coupons");
	const { formatCount } = useLoyaltyFormatters();
	const { recipientCount, skippedCount, remainingCount } = preview;
	const title = formatCount("distribute.recipients", recipientCount);

	if (exceedsLimit(preview)) {
		const message = t("errors.coupon_limit_exceeded", { remaining: remainingCount });
		return <Notice tone="danger" title={title} message={message} />;
	}
	const audienceMessage = recipientCount > 0 ? t("distribute.final") : t("distribute.nobody");
	return (
		<Notice
			icon="people-outline"
			title={title}
			message={skippedCount > 0 ? formatCount("distribute.skipped", skippedCount) : audienceMessage}
		/>
	);
}
