import { useTranslation } from "react-i18next";

import useCurrentStore from "../../hooks/useCurrentStore";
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
	const isExpired = useServerTime((now) => isInvitationExpired(staffMember, now));
	const { role, status, storeIds, canSeeProfit } = staffMember;
	const storeNames = stores.filter(({ id }) => storeIds.includes(id)).map(({ name }) => name);
	const hasAllStores =
		role === "owner" || (stores.length > 1 && storeNames.length === stores.length);
	const isRevoked = status === "revoked";

	return (
		<ListRow
			card
			leading={
				status === "invited" ? (
					<IconTile
						round
						icon={isExpired ? "time-outline" : "mail-outline"}
						tone={isExpired ? "danger" : ROLE_TONES[role]}
					/>
				) : (
					<Avatar name={staffMember.name} tone={isRevoked ? "neutral" : ROLE_TONES[role]} />
				)
			}
			title={getStaffName(staffMember)}
			titleTone={isRevoked ? "secondary" : undefined}
			subtitle={joinDetails(
				isExpired && t("expired"),
				t(`common:role.${role}`),
				hasAllStores ? t("allStores") : storeNames.join(", "),
				role === "manager" && canSeeProfit && t("seesProfit"),
			)}
			onPress={role === "owner" ? undefined : onPress}
		/>
	);
}
