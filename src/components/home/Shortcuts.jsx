import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useLayout from "../../hooks/useLayout";
import useRoutes from "../../hooks/useRoutes";
import { spacing } from "../../styles/tokens";
import Card from "../ui/Card";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import Text from "../ui/Text";

const MAX_SHORTCUT_COUNT = 4;

/** In order of priority; a role gets the first ones that it may open and has no tab for. */
const SHORTCUTS = [
	{ route: "Kitchen", icon: "flame-outline", tone: "primary" },
	{ route: "PickupBoard", icon: "tv-outline", tone: "info" },
	{ route: "Members", icon: "people-outline", tone: "accent" },
	{ route: "Tables", icon: "restaurant-outline", tone: "success" },
	{ route: "Shift", icon: "cash-outline", tone: "accent" },
	{ route: "SoldOut", icon: "ban-outline", tone: "danger" },
];

export default function Shortcuts() {
	const { t } = useTranslation("home");
	const { stackRoutes, openRoute } = useRoutes();
	const { isCompact } = useLayout();
	const shortcuts = SHORTCUTS.filter(({ route }) =>
		stackRoutes.some(({ name }) => name === route),
	).slice(0, MAX_SHORTCUT_COUNT);

	return (
		<Row wrap align="stretch">
			{shortcuts.map(({ route, icon, tone }) => (
				<Card
					key={route}
					onPress={() => openRoute(route)}
					style={[styles.shortcut, isCompact && styles.halfWidth]}
				>
					<IconTile icon={icon} tone={tone} size={40} />
					<Text variant="caption" weight="semibold" numberOfLines={1}>
						{t(`shortcuts.${route}`)}
					</Text>
				</Card>
			))}
		</Row>
	);
}

const styles = StyleSheet.create({
	shortcut: {
		flexGrow: 1,
		flexBasis: 0,
		alignItems: "center",
		gap: spacing.sm,
		paddingHorizontal: spacing.xs,
		paddingVertical: spacing.md,
	},
	halfWidth: { flexBasis: "40%" },
});
