import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import Icon from "../components/ui/Icon";
import Text from "../components/ui/Text";
import Touchable from "../components/ui/Touchable";
import useLayout from "../hooks/useLayout";
import useStyles from "../hooks/useStyles";
import { spacing } from "../styles/tokens";

const TAB_ICONS = {
	Home: { selected: "home", unselected: "home-outline" },
	Pos: { selected: "grid", unselected: "grid-outline" },
	Orders: { selected: "receipt", unselected: "receipt-outline" },
	Reports: { selected: "stats-chart", unselected: "stats-chart-outline" },
	Members: { selected: "people", unselected: "people-outline" },
	Kitchen: { selected: "flame", unselected: "flame-outline" },
	More: { selected: "ellipsis-horizontal", unselected: "ellipsis-horizontal-outline" },
};
const INDICATOR_SPRING = { duration: 280, dampingRatio: 0.8 };
const LABEL_SIZE = 11;
/** The tab width that the longest label needs per point of font size. */
const LABEL_WIDTH_RATIO = 5;

function Indicator({ index, width }) {
	const styles = useStyles(createStyles);
	const position = useSharedValue(index);
	const animatedStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: position.get() * width }],
	}));

	useEffect(() => {
		position.set(withSpring(index, INDICATOR_SPRING));
	}, [index, position]);

	return <Animated.View style={[styles.indicator, { width }, animatedStyle]} />;
}

export default function TabBar({ state, navigation, insets }) {
	const { t } = useTranslation();
	const styles = useStyles(createStyles);
	const { isShort, textScale } = useLayout();
	const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
	const [barWidth, setBarWidth] = useState(0);
	const tabWidth = barWidth / state.routes.length;
	const labelSize = Math.min(LABEL_SIZE, tabWidth / LABEL_WIDTH_RATIO / textScale) || LABEL_SIZE;

	function selectTab({ key, name }) {
		const event = navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
		if (!event.defaultPrevented && key !== state.routes[state.index].key) {
			navigation.navigate(name, undefined, { merge: true });
		}
	}

	if (isKeyboardOpen) {
		return null;
	}
	return (
		<View
			style={[
				styles.container,
				{ paddingBottom: Math.max(insets.bottom, isShort ? spacing.xs : spacing.md) },
			]}
		>
			<View style={styles.bar}>
				<View
					testID="tab-bar"
					role="tablist"
					style={styles.tabs}
					onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
				>
					{tabWidth > 0 && <Indicator index={state.index} width={tabWidth} />}
					{state.routes.map((route, index) => {
						const isSelected = index === state.index;
						const tone = isSelected ? "primary" : "secondary";
						return (
							<Touchable
								key={route.key}
								role="tab"
								aria-selected={isSelected}
								onPress={() => selectTab(route)}
								style={[styles.tab, isShort && styles.shortTab]}
							>
								<Icon
									name={TAB_ICONS[route.name][isSelected ? "selected" : "unselected"]}
									size={22}
									tone={tone}
								/>
								<Text weight="semibold" size={labelSize} tone={tone} numberOfLines={1}>
									{t(`tabs.${route.name}`)}
								</Text>
							</Touchable>
						);
					})}
				</View>
			</View>
		</View>
	);
}

const createStyles = ({ colors, tones, radius, sizes }) => ({
	container: { alignItems: "center", paddingHorizontal: spacing.md, paddingTop: spacing.xs },
	bar: {
		width: "100%",
		maxWidth: sizes.tabletWidth,
		padding: spacing.xs,
		borderRadius: radius.card + spacing.xs,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.elevated,
	},
	tabs: { flexDirection: "row" },
	tab: {
		flex: 1,
		minHeight: sizes.control,
		alignItems: "center",
		justifyContent: "center",
		gap: 3,
	},
	shortTab: { minHeight: sizes.touchTarget, flexDirection: "row", gap: 6 },
	indicator: {
		position: "absolute",
		top: 0,
		bottom: 0,
		borderRadius: radius.card,
		borderWidth: 1,
		borderColor: tones.primary.border,
		backgroundColor: tones.primary.tint,
	},
});
