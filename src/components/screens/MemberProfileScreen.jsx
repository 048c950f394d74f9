import { useState } from "react";
import { useTranslation } from "react-i18next";

import useCurrentStore from "../../hooks/useCurrentStore";
import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import { useMember, useMemberAnalytics } from "../../hooks/useMembers";
import useRefetchLoyalty from "../../hooks/useRefetchLoyalty";
import EraseMemberButton from "../members/EraseMemberButton";
import MemberCouponsTab from "../members/MemberCouponsTab";
import MemberFigures from "../members/MemberFigures";
import MemberFormSheet from "../members/MemberFormSheet";
import MemberOrdersTab from "../members/MemberOrdersTab";
import MemberPointsTab from "../members/MemberPointsTab";
import MembershipCard from "../members/MembershipCard";
import Header from "../ui/Header";
import IconButton from "../ui/IconButton";
import Notice from "../ui/Notice";
import QueryView from "../ui/QueryView";
import Screen from "../ui/Screen";
import SegmentedControl from "../ui/SegmentedControl";
import Skeleton from "../ui/Skeleton";
import SplitColumns from "../ui/SplitColumns";

const TABS = { orders: MemberOrdersTab, points: MemberPointsTab, coupons: MemberCouponsTab };

export default function MemberProfileScreen({ route }) {
	const { memberId } = route.params;
	const { t } = useTranslation("members");
	const { formatDate } = useFormatters();
	const { hasPermission } = useCurrentStore();
	const { hasTwoColumns } = useLayout();
	const refetchLoyalty = useRefetchLoyalty();
	const query = useMember(memberId);
	const analyticsQuery = useMemberAnalytics(memberId);
	const [tabName, setTabName] = useState("orders");
	const [isEditing, setIsEditing] = useState(false);
	const member = query.data;
	const canEdit = hasPermission("manage_members") && member && !member.erasedAt;
	const Tab = TABS[tabName];
	const closeEditor = () => setIsEditing(false);

	function describeMembership() {
		// Imported orders may be older than the member's record.
		const [startTime] = [member.createdAt, member.firstVisitAt].filter(Boolean).sort();
		return t("profile.since", { date: formatDate(startTime, "monthYear") });
	}

	function refreshProfile() {
		refetchLoyalty();
		return query.refetch({ cancelRefetch: false });
	}

	return (
		<Screen
			wide={hasTwoColumns}
			onRefresh={refreshProfile}
			header={
				<Header
					title={t("profile.title")}
					subtitle={member && describeMembership()}
					actions={
						canEdit && (
							<IconButton
								icon="create-outline"
								label={t("editMember")}
								onPress={() => setIsEditing(true)}
							/>
						)
					}
				/>
			}
		>
			<QueryView query={query} skeleton={<Skeleton heights={[190, 72, 140, 52]} />}>
				{() => (
					<SplitColumns
						secondary={
							<>
								<SegmentedControl
									label={t("profile.history")}
									options={Object.keys(TABS).map((value) => ({
										value,
										label: t(`profile.tabs.${value}`),
									}))}
									value={tabName}
									onChange={setTabName}
								/>
								<Tab member={member} />
							</>
						}
					>
						{member.erasedAt && <Notice message={t("erase.notice")} />}
						<MembershipCard member={member} segment={analyticsQuery.data?.segment} />
						<MemberFigures member={member} analyticsQuery={analyticsQuery} />
					</SplitColumns>
				)}
			</QueryView>
			{isEditing && (
				<MemberFormSheet
					member={member}
					onClose={closeEditor}
					actions={
						hasPermission("manage_brand") && (
							<EraseMemberButton member={member} onErased={closeEditor} />
						)
					}
				/>
			)}
		</Screen>
	);
}
