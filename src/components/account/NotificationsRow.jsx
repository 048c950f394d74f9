import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import usePushPermission from "../../hooks/usePushPermission";
import Badge from "../ui/Badge";
import ListRow from "../ui/ListRow";

export default function NotificationsRow() {
	const { t } = useTranslation("account");
	const { status, isRequesting, requestPermission } = usePushPermission();
	const isOn = status === "on";
	// The system asks only once; after a denial only its settings can grant the permission.
	const enable = status === "denied" ? () => Linking.openSettings() : requestPermission;

	return (
		<ListRow
			card
			icon={isOn ? "notifications-outline" : "notifications-off-outline"}
			tone="info"
			title={t("notifications.title")}
			subtitle={t(`notifications.${status}`)}
			trailing={isOn ? <Badge tone="success" label={t("notifications.badge")} /> : undefined}
			onPress={isOn || isRequesting ? undefined : enable}
		/>
	);
}
