import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCouponIssues } from "../../hooks/useCoupons";
import useCurrentStore from "../../hooks/useCurrentStore";
import useLoyaltyFormatters from "../../hooks/useLoyaltyFormatters";
import CouponRow from "../coupons/CouponRow";
import GiveCouponSheet from "../coupons/GiveCouponSheet";
import RewardList from "../coupons/RewardList";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import QueryView from "../ui/QueryView";
import RowGroup from "../ui/RowGroup";

const STATUS_TONES = { issued: "success", used: "neutral", expired: "danger" };

function sortUnusedFirst(issues) {
	const getRank = (issue) => (issue.status === "issued" ? 0 : 1);
	return [...issues].sort((a, b) => getRank(a) - getRank(b));
}

export default function MemberCouponsTab({ member }) {
	const { t } = useTranslation("coupons");
	const query = useCouponIssues(member.id);
	const { hasPermission } = useCurrentStore();
	const [isGiving, setIsGiving] = useState(false);

	return (
		<>
			{hasPermission("manage_store") && !member.erasedAt && query.data && (
				<Button
					variant="secondary"
					icon="ticket-outline"
					label={t("give.title")}
					onPress={() => setIsGiving(true)}
				/>
			)}
			<QueryView compact query={query}>
				{(issues) =>
					issues.length === 0 ? (
						<EmptyState
							compact
							icon="ticket-outline"
							title={t("issues.emptyTitle")}
							message={t("issues.emptyMessage")}
						/>
					) : (
						<RowGroup>
							{sortUnusedFirst(issues).map((issue) => (
								<IssueRow key={issue.id} issue={issue} />
							))}
						</RowGroup>
					)
				}
			</QueryView>
			{!member.erasedAt && <RewardList member={member} />}
			{isGiving && (
				<GiveCouponSheet member={member} issues={query.data} onClose={() => setIsGiving(false)} />
			)}
		</>
	);
}

function IssueRow({ issue: { status, coupon } }) {
	const { t } = useTranslation("coupons");
	const { formatLastDay } = useLoyaltyFormatters();

	return (
		<CouponRow
			tone={status === "issued" ? "success" : "neutral"}
			coupon={coupon}
			detail={status !== "used" && formatLastDay(coupon)}
			trailing={<Badge label={t(`issues.status.${status}`)} tone={STATUS_TONES[status]} />}
		/>
	);
}
