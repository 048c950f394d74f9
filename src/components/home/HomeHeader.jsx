import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useCurrentStore from "../../hooks/useCurrentStore";
import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import useRoutes from "../../hooks/useRoutes";
import { sizes } from "../../styles/tokens";
import Avatar from "../ui/Avatar";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import StoreName from "../ui/StoreName";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** `localDate` is the day of the figures shown, which is in the past for an old offline cache. */
export default function HomeHeader({ localDate }) {
	const { t } = useTranslation("home");
	const { user, store } = useCurrentStore();
	const { formatDate, getToday } = useFormatters();
	const { isCompact } = useLayout();
	const { openRoute } = useRoutes();

	return (
		<Row gap="md">
			<Touchable
				accessibilityHint={t("switchStore")}
				onPress={() => openRoute("StorePicker")}
				style={styles.storeButton}
			>
				<Text variant="caption" tone="secondary">
					{formatDate(localDate ?? getToday(), "full")}
				</Text>
				<Row gap="xs">
					<StoreName name={store.name} size={isCompact ? 18 : 24} style={styles.storeName} />
					<Icon name="chevron-down" size={18} tone="secondary" />
				</Row>
			</Touchable>
			<Touchable
				aria-label={t("account", { name: user.name })}
				onPress={() => openRoute("Account")}
			>
				<Avatar name={user.name} tone="primary" />
			</Touchable>
		</Row>
	);
}

const styles = StyleSheet.create({
	storeButton: { flex: 1, minHeight: sizes.touchTarget },
	storeName: { flexShrink: 1 },
});
