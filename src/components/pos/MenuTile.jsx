import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCart } from "../../hooks/useCart";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import { countItems } from "../../utils/cart";
import ItemImage from "../menu/ItemImage";
import Icon from "../ui/Icon";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

export const TILE_GAP = 10;

/** An item of the grid. It subscribes to its own quantity only, so other items' taps skip it. */
function MenuTile({ item, priceText, imageSize, onPress, onLongPress }) {
	const { t } = useTranslation("pos");
	const { colors } = useTheme();
	const styles = useStyles(createStyles);
	const qty = useCart((cart) =>
		countItems(cart.lines.filter((line) => line.menuItemId === item.id)),
	);
	const statusText = item.soldOut ? t("tile.soldOut") : priceText;
	const label = [
		item.name,
		statusText,
		item.featured && t("tile.featured"),
		qty > 0 && t("tile.inCart", { count: qty }),
	];

	return (
		<Touchable
			aria-label={label.filter(Boolean).join(", ")}
			accessibilityActions={[{ name: "longpress", label: t("tile.changeAvailability") }]}
			onAccessibilityAction={() => onLongPress(item)}
			onPress={() => onPress(item)}
			onLongPress={() => onLongPress(item)}
			style={[styles.tile, qty > 0 && styles.selected]}
		>
			<ItemImage
				item={item}
				size={imageSize}
				style={[styles.image, item.soldOut && styles.soldOut]}
			/>
			{item.featured && (
				<Icon name="star" size={13} color={colors.primaryFill} style={styles.star} />
			)}
			{qty > 0 && (
				<View style={styles.counter}>
					<Text weight="bold" size={14} color={colors.onPrimary}>
						{qty}
					</Text>
				</View>
			)}
			<View style={styles.texts}>
				<Text variant="caption" weight="semibold" size={13}>
					{item.name}
				</Text>
				<Text variant="caption" tone={item.soldOut ? "danger" : "secondary"} numberOfLines={1}>
					{statusText}
				</Text>
			</View>
		</Touchable>
	);
}

export default memo(MenuTile);

const createStyles = ({ colors, radius, spacing }) => ({
	tile: {
		flex: 1,
		margin: TILE_GAP / 2,
		padding: 5,
		borderRadius: radius.card,
		borderWidth: 1.5,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	selected: { borderColor: colors.primaryFill },
	image: { width: "100%" },
	soldOut: { opacity: 0.35 },
	star: { position: "absolute", top: 11, left: 11 },
	counter: {
		position: "absolute",
		top: 9,
		right: 9,
		minWidth: 26,
		minHeight: 26,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: 6,
		borderRadius: radius.small,
		backgroundColor: colors.primaryFill,
	},
	texts: {
		flex: 1,
		justifyContent: "space-between",
		paddingHorizontal: 3,
		paddingTop: spacing.sm,
		paddingBottom: 2,
	},
});
