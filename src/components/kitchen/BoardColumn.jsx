import { useState } from "react";
import { ScrollView, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import useLayout from "../../hooks/useLayout";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import { calculateTileSize, TILE_GAP } from "../../utils/boardLayout";
import Text from "../ui/Text";

/**
 * A column of pickup numbers whose tiles shrink to fit. The first `highlightCount` are filled
 * with `tone`; the others' text has `numberTone`.
 */
export default function BoardColumn({
	title,
	emptyMessage,
	tone,
	numberTone,
	orders,
	highlightCount = 0,
}) {
	const { tones } = useTheme();
	const styles = useStyles(createStyles);
	const { isTablet, isCompact, isShort } = useLayout();
	const [area, setArea] = useState({ width: 0, height: 0 });
	const { fontSize, ...tileSize } = calculateTileSize({ ...area, tileCount: orders.length });
	const phoneTitleSize = isCompact ? 15 : undefined;

	return (
		<View style={styles.column}>
			<View style={[styles.title, { borderBottomColor: tones[tone].fill }]}>
				<Text
					variant="title"
					size={isTablet ? 28 : phoneTitleSize}
					tone={tone}
					align="center"
					role="heading"
					aria-level={2}
					numberOfLines={1}
				>
					{title}
				</Text>
			</View>
			<ScrollView
				tabIndex={0}
				showsVerticalScrollIndicator={false}
				onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
			>
				<View role="list" aria-label={title} aria-live="polite" style={styles.tiles}>
					{orders.map((order, index) => (
						<Animated.View
							key={order.id}
							role="listitem"
							entering={FadeIn}
							style={[
								styles.tile,
								tileSize,
								index < highlightCount && { backgroundColor: tones[tone].fill },
							]}
						>
							<Text
								weight="bold"
								tone={numberTone}
								color={index < highlightCount ? tones[tone].onFill : undefined}
								allowFontScaling={false}
								style={{ fontSize, lineHeight: tileSize.height - 2 }}
							>
								{order.pickupNumber}
							</Text>
						</Animated.View>
					))}
				</View>
				{orders.length === 0 && (
					<Text
						tone="secondary"
						size={isTablet && !isShort ? 20 : undefined}
						align="center"
						style={styles.emptyMessage}
					>
						{emptyMessage}
					</Text>
				)}
			</ScrollView>
		</View>
	);
}

const createStyles = ({ colors, radius, spacing }) => ({
	column: { flex: 1, gap: TILE_GAP },
	title: { paddingBottom: spacing.sm, borderBottomWidth: 3 },
	tiles: { flexDirection: "row", flexWrap: "wrap", gap: TILE_GAP },
	tile: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.card,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	emptyMessage: { paddingVertical: spacing.xxl },
});
