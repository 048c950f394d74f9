import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useCurrentStore from "../../../hooks/useCurrentStore";
import useIsOnline from "../../../hooks/useIsOnline";
import { useStaffList } from "../../../hooks/useStaff";
import { spacing } from "../../../styles/tokens";
import InviteSheet from "../../staff/InviteSheet";
import StaffMemberSheet from "../../staff/StaffMemberSheet";
import StaffRow from "../../staff/StaffRow";
import Button from "../../ui/Button";
import EmptyState from "../../ui/EmptyState";
import Header from "../../ui/Header";
import PagedList from "../../ui/PagedList";
import Screen from "../../ui/Screen";
import SectionLabel from "../../ui/SectionLabel";

const SECTION_STATUSES = ["active", "invited", "revoked"];

function buildRows(staff) {
	return SECTION_STATUSES.flatMap((status) => {
		const members = staff.filter((staffMember) => staffMember.status === status);
		return members.length > 0 ? [{ id: status, memberCount: members.length }, ...members] : [];
	});
}

export default function StaffScreen() {
	const { t } = useTranslation("staff");
	const { brand } = useCurrentStore();
	const isOnline = useIsOnline();
	const query = useStaffList();
	// Null when closed; `staffId` is null for a new invitation.
	const [sheet, setSheet] = useState(null);
	const staff = query.data?.items;
	const rows = useMemo(() => buildRows(staff ?? []), [staff]);
	const selectedMember = staff?.find(({ id }) => id === sheet?.staffId);
	const isEditable = Boolean(selectedMember) && selectedMember.status !== "revoked";
	const closeSheet = () => setSheet(null);

	const renderRow = ({ item }) =>
		item.memberCount ? (
			<SectionLabel style={styles.section}>
				{t(`sections.${item.id}`, { memberCount: item.memberCount })}
			</SectionLabel>
		) : (
			<StaffRow staffMember={item} onPress={() => setSheet({ staffId: item.id })} />
		);

	return (
		<Screen
			scroll={false}
			header={<Header title={t("title")} subtitle={brand.name} />}
			footer={
				<Button
					icon="person-add-outline"
					label={t("invite.title")}
					disabled={!isOnline}
					onPress={() => setSheet({ staffId: null })}
				/>
			}
		>
			<PagedList
				query={query}
				items={rows}
				renderItem={renderRow}
				getItemType={(row) => (row.memberCount ? "section" : "member")}
				ListFooterComponentStyle={styles.footer}
				ListFooterComponent={
					staff?.length === 1 && (
						<EmptyState
							compact
							icon="people-outline"
							title={t("empty.title")}
							message={t("empty.message")}
						/>
					)
				}
			/>
			{sheet && !isEditable && <InviteSheet revokedMember={selectedMember} onClose={closeSheet} />}
			{isEditable && <StaffMemberSheet staffMember={selectedMember} onClose={closeSheet} />}
		</Screen>
	);
}

const styles = StyleSheet.create({
	footer: { paddingTop: spacing.xl },
	section: { marginTop: spacing.xs },
});
