import { useTranslation } from "react-i18next";

import { useCouponIssues } from "../../hooks/useCoupons";
import useLoyaltyFormatters from "../../hooks/useLoyaltyFormatters";
import { useMember } from "../../hooks/useMembers";
import { getUnusableReason, rankIssues } from "../../utils/couponRules";
import { joinDetails } from "../../utils/text";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import QueryView from "../ui/QueryView";
import RowGroup from "../ui/RowGroup";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import CouponRow from "./CouponRow";
import RewardList from "./RewardList";

// A few used or expired issues answer "where is my coupon?"; the profile lists all of them.
const MAX_PAST_ISSUE_COUNT = 2;

/** Chooses one of the coupons of `member` for a cart, then calls `onSelect(issue or null)`. */
export default function CouponPickerSheet({ visible = true, member, ...pickerProps }) {
	return visible && member ? <CouponPicker member={member} {...pickerProps} /> : null;
}

function CouponPicker({ member: cartMember, subtotal, selectedIssueId, onSelect, onClose }) {
	const { t } = useTranslation("coupons");
	const { formatPoints, getToday } = useLoyaltyFormatters();
	const { data: member = cartMember } = useMember(cartMember.id);
	const query = useCouponIssues(member.id);

	function selectIssue(issue) {
		onSelect(issue);
		onClose();
	}

	function selectIfUsable(issue) {
		if (!getUnusableReason(issue, subtotal, getToday())) {
			selectIssue(issue);
		}
	}

	return (
		<Sheet
			title={t("title")}
			subtitle={joinDetails(member.name, formatPoints(member.points))}
			onClose={onClose}
			footer={
				selectedIssueId && (
					<Button
						variant="secondary"
						label={t("picker.remove")}
						onPress={() => selectIssue(null)}
					/>
				)
			}
		>
			<QueryView compact query={query}>
				{(issues) => (
					<IssueChoices
						issues={issues}
						subtotal={subtotal}
						selectedIssueId={selectedIssueId}
						onSelect={selectIssue}
					>
						<RewardList elevated member={member} onRedeemed={selectIfUsable} />
					</IssueChoices>
				)}
			</QueryView>
		</Sheet>
	);
}

/** `children` go between the usable issues and the others. */
function IssueChoices({ issues, subtotal, selectedIssueId, onSelect, children }) {
	const { t } = useTranslation("coupons");
	const { formatDate, formatLastDay, formatMoney, getToday } = useLoyaltyFormatters();
	const currentIssues = issues.filter(({ status }) => status === "issued");
	const pastIssues = issues.filter(({ status }) => status !== "issued");
	const choices = [currentIssues, pastIssues.slice(0, MAX_PAST_ISSUE_COUNT)].flatMap((group) =>
		rankIssues(group, subtotal, getToday()),
	);
	const usableChoices = choices.filter((choice) => !choice.unusableReason);
	const unusableChoices = choices.filter((choice) => choice.unusableReason);

	function renderUsableChoice({ issue, saving }) {
		const isSelected = issue.id === selectedIssueId;
		return (
			<CouponRow
				key={issue.id}
				role="radio"
				aria-checked={isSelected}
				icon={isSelected ? "checkmark-circle" : "ticket-outline"}
				tone="success"
				coupon={issue.coupon}
				titleTone={isSelected ? "success" : undefined}
				detail={formatLastDay(issue.coupon)}
				trailing={
					<Text weight="bold" tone="success" tabular>
						{formatMoney(-saving)}
					</Text>
				}
				onPress={() => onSelect(issue)}
			/>
		);
	}

	function renderUnusableChoice({ issue: { id, coupon }, unusableReason }) {
		const reason = t(`picker.reasons.${unusableReason}`, {
			amount: formatMoney(coupon.minSpend - subtotal),
			validFrom: formatDate(coupon.validFrom),
			validTo: formatDate(coupon.validTo),
		});
		return <CouponRow key={id} tone="neutral" coupon={coupon} detail={reason} />;
	}

	return (
		<>
			{usableChoices.length > 0 ? (
				<RowGroup elevated title={t("picker.usable")}>
					{usableChoices.map(renderUsableChoice)}
				</RowGroup>
			) : (
				<EmptyState compact icon="ticket-outline" title={t("picker.empty")} />
			)}
			{children}
			{unusableChoices.length > 0 && (
				<RowGroup elevated title={t("picker.unusable")}>
					{unusableChoices.map(renderUnusableChoice)}
				</RowGroup>
			)}
		</>
	);
}
