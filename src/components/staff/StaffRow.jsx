import { useTranslation } from "react-i18next";

import useCurrentStore from "../../hooks/useCurrentStore";
import useLayout from "../../hooks/useLayout";
import useServerTime from "../../hooks/useServerTime";
import { getStaffName, isInvitationExpired } from "../../utils/staff";
import { joinDetails } from "../../utils/text";
import Avatar from "../ui/Avatar";
import IconTile from "../ui/IconTile";
import ListRow from "../ui/ListRow";

const ROLE_TONES = { owner: "primary", manager: "accent", cashier: "info", kitchen: "success" };

export default function StaffRow({ staffMember, onPress }) {
	const { t } = useTranslation("staff");
	const { stores } = useCurrentStore();
	const { isCompact } = useLayout();
	const isExpired = useServerTime((now) => isInvitationExpired(staffMember, now));
	const { role, status, storeIds, canSeeProfit } = staffMember;
	const isRevoked = status === "revoked";

	function describeStores() {
		const names = stores.filter(({ id }) => storeIds.includes(id)).map(({ name }) => name);
		return role === "owner" || names.length === stores.length ? t("allStores") : names.join(", ");
	}

	const picture =
		status === "invited" ? (
			<IconTile
				round
				icon={isExpired ? "time-outline" : "mail-outline"}
				tone={isExpired ? "danger" : ROLE_TONES[role]}
			/>
		) : (
			<Avatar name={staffMember.name} tone={isRevoked ? "neutral" : ROLE_TONES[role]} />
		);

	return (
		<ListRow
			card
			leading={!isCompact && picture}
			title={getStaffName(staffMember)}
			titleTone={isRevoked ? "secondary" : undefined}
			subtitle={joinDetails(
				isExpired && t("expired"),
				t(`common:role.${role}`),
				stores.length > 1 && describeStores(),
				role === "manager" && canSeeProfit && t("seesProfit"),
			)}
			onPress={role === "owner" ? undefined : onPress}
		/>
	);
}
