import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import useIsOnline from "../../hooks/useIsOnline";
import useIsTabScreen from "../../hooks/useIsTabScreen";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import Notice from "./Notice";
import PullToRefresh from "./PullToRefresh";

const GLOW = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 }, locations: [0, 0.5] };
// Space kept below the focused input, for its error message.
const INPUT_CLEARANCE = 48;

/**
 * The frame of every screen: safe area, offline banner, a fixed `header`, the body and a `footer`
 * that stays above the keyboard. Pass `scroll={false}` when the body holds its own list, and
 * `wide` to use the whole width of a tablet. `narrow` suits a short form or a ticket.
 */
export default function Screen({
	header,
	footer,
	scroll = true,
	wide = false,
	narrow = false,
	onRefresh,
	showOfflineBanner = true,
	contentStyle,
	scrollRef,
	children,
}) {
	const { t } = useTranslation("ui");
	const { gradients, spacing } = useTheme();
	const styles = useStyles(createStyles);
	const insets = useSafeAreaInsets();
	const isOnline = useIsOnline();
	const isTabScreen = useIsTabScreen();
	const [footerHeight, setFooterHeight] = useState(0);
	// The tab bar covers the bottom inset, and is hidden while the keyboard is open.
	const bottomInset = isTabScreen ? 0 : insets.bottom;
	const bodyInset = footer ? 0 : bottomInset;
	const isBannerShown = showOfflineBanner && !isOnline;
	const column = [styles.column, !wide && styles.centered, narrow && styles.narrow];

	return (
		<View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
			<LinearGradient colors={gradients.glow} {...GLOW} style={styles.glow} />
			<View
				style={[
					column,
					(header || isBannerShown) && styles.header,
					{ paddingTop: insets.top + spacing.md },
				]}
			>
				{isBannerShown && (
					<Notice tone="danger" icon="cloud-offline-outline" message={t("common:offline")} />
				)}
				{header}
			</View>
			{scroll ? (
				<KeyboardAwareScrollView
					ref={scrollRef}
					tabIndex={0}
					bottomOffset={footerHeight + INPUT_CLEARANCE}
					keyboardShouldPersistTaps="handled"
					refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
					style={styles.fill}
					contentContainerStyle={styles.grow}
				>
					<View
						style={[column, styles.grow, { paddingBottom: bodyInset + spacing.lg }, contentStyle]}
					>
						{children}
					</View>
				</KeyboardAwareScrollView>
			) : (
				<View style={[column, styles.fill, { paddingBottom: bodyInset }, contentStyle]}>
					{children}
				</View>
			)}
			{footer ? (
				<KeyboardStickyView
					offset={{ opened: bottomInset }}
					style={[!isTabScreen && styles.footerBar, { paddingBottom: bottomInset }]}
				>
					<View
						style={[column, styles.footer]}
						onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
					>
						{footer}
					</View>
				</KeyboardStickyView>
			) : null}
		</View>
	);
}

const createStyles = ({ colors, sizes, spacing }) => ({
	screen: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
	glow: { position: "absolute", width: 380, height: 380, pointerEvents: "none" },
	fill: { flex: 1 },
	grow: { flexGrow: 1 },
	column: { width: "100%", alignSelf: "center", gap: spacing.md, paddingHorizontal: spacing.lg },
	centered: { maxWidth: sizes.contentWidth },
	narrow: { maxWidth: sizes.formWidth },
	header: { paddingBottom: spacing.md },
	footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.card },
	footer: { gap: spacing.sm, paddingVertical: spacing.md },
});
