import { BottomSheetModal, BottomSheetView } from "@gorhom/bottom-sheet";
import { useCallback, useEffect, useId, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import useBackButton from "../../hooks/useBackButton";
import useLayout from "../../hooks/useLayout";
import useStyles from "../../hooks/useStyles";
import { confirmDiscard } from "../../stores/useDialogStore";
import { registerSheet } from "../../stores/useSheetStore";
import { spacing } from "../../styles/tokens";
import AccessibilityLayer from "./AccessibilityLayer";
import IconButton from "./IconButton";
import Row from "./Row";
import SheetBackdrop from "./SheetBackdrop";
import SheetScrollView from "./SheetScrollView";
import Text from "./Text";

const HANDLE_HEIGHT = 24;
/** Below this height, as in landscape with the keyboard open, only the body fits. */
const MIN_FULL_CONTENT_HEIGHT = 220;
const MAX_WIDTH = 560;
const LONG_TITLE_LENGTH = 30;
const ANIMATION = { duration: 240 };

/**
 * A bottom sheet as tall as its content, which is mounted only while `visible`. The body scrolls
 * between the header and `footer`, above the keyboard. For a list of its own, pass
 * `scroll={false} fullHeight`. With `isDirty`, closing asks before it discards the edits.
 *
 * The content is rendered through a portal at the root: it does not see contexts of the screen,
 * and the state of a text input must live inside it (FormField's does).
 */
export default function Sheet({ visible = true, ...sheetProps }) {
	return visible ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({ onClose, isDirty = false, ...contentProps }) {
	const { t } = useTranslation("ui");
	const insets = useSafeAreaInsets();
	const { width } = useLayout();
	const sheetId = useId();
	const modal = useRef(null);
	const isMounted = useRef(false);
	const latestRequestClose = useRef(null);

	async function requestClose() {
		if (!isDirty || (await confirmDiscard(t))) {
			onClose();
		}
	}

	useBackButton(requestClose);
	useEffect(() => registerSheet(sheetId), [sheetId]);

	useEffect(() => {
		latestRequestClose.current = requestClose;
	});

	// Unmounting the modal slides it out, after which it still calls onDismiss.
	useEffect(() => {
		isMounted.current = true;
		Keyboard.dismiss();
		modal.current.present();
		return () => {
			isMounted.current = false;
			Keyboard.dismiss();
		};
	}, []);

	const renderBackdrop = useCallback(
		({ animatedIndex }) => (
			<SheetBackdrop
				animatedIndex={animatedIndex}
				onPress={() => isMounted.current && latestRequestClose.current()}
			/>
		),
		[],
	);

	return (
		<BottomSheetModal
			ref={modal}
			accessible={false}
			accessibilityRole={null}
			accessibilityLabel={null}
			stackBehavior="push"
			topInset={insets.top}
			animationConfigs={ANIMATION}
			enablePanDownToClose={!isDirty}
			enableContentPanningGesture={false}
			enableOverDrag={false}
			overDragResistanceFactor={0}
			backdropComponent={renderBackdrop}
			backgroundComponent={Background}
			handleComponent={Handle}
			containerComponent={ModalContainer}
			style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
			onDismiss={() => isMounted.current && onClose()}
		>
			{/* While it slides out, the sheet takes the touches, so a double tap acts once. */}
			<BottomSheetView onStartShouldSetResponderCapture={() => !isMounted.current}>
				<AccessibilityLayer sheetId={sheetId}>
					<SheetContent {...contentProps} onClose={requestClose} />
				</AccessibilityLayer>
			</BottomSheetView>
		</BottomSheetModal>
	);
}

function SheetContent({
	title,
	subtitle,
	leading,
	actions,
	footer,
	scroll = true,
	fullHeight = false,
	onClose,
	children,
}) {
	const { t } = useTranslation("ui");
	const styles = useStyles(createStyles);
	const insets = useSafeAreaInsets();
	const { height, isCompact } = useLayout();
	const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
	const maxHeight = height - insets.top - HANDLE_HEIGHT - spacing.xxl;
	const paddingBottom = Math.max(keyboardHeight, insets.bottom) + spacing.lg;
	const isKeyboardOpen = keyboardHeight > 0;
	const isBodyOnly = isKeyboardOpen && maxHeight - paddingBottom < MIN_FULL_CONTENT_HEIGHT;

	return (
		<View
			role="dialog"
			aria-label={title}
			onAccessibilityEscape={onClose}
			style={[styles.content, { maxHeight, paddingBottom }, fullHeight && { height: maxHeight }]}
		>
			<Row gap="md" style={[styles.padded, isBodyOnly && styles.hidden]}>
				{leading}
				<View style={styles.fill}>
					<Text
						variant="title"
						size={isCompact || title?.length > LONG_TITLE_LENGTH ? 17 : undefined}
						role="heading"
						aria-level={2}
						numberOfLines={4}
					>
						{title}
					</Text>
					{subtitle ? (
						<Text variant="caption" tone="secondary" numberOfLines={actions ? 2 : undefined}>
							{subtitle}
						</Text>
					) : null}
				</View>
				<Row>
					{actions}
					<IconButton icon="close" label={t("common:actions.close")} onPress={onClose} />
				</Row>
			</Row>
			{scroll ? (
				<SheetScrollView
					isKeyboardOpen={isKeyboardOpen}
					contentStyle={[styles.padded, styles.body]}
				>
					{children}
				</SheetScrollView>
			) : (
				<View style={[styles.padded, styles.body, fullHeight && styles.fill]}>{children}</View>
			)}
			{footer ? (
				<View style={[styles.padded, styles.footer, isBodyOnly && styles.hidden]}>{footer}</View>
			) : null}
		</View>
	);
}

function ModalContainer({ children }) {
	const styles = useStyles(createStyles);
	return (
		<View accessibilityViewIsModal style={styles.container}>
			{children}
		</View>
	);
}

function Background({ style }) {
	const styles = useStyles(createStyles);
	return <View style={[style, styles.background]} />;
}

function Handle() {
	const styles = useStyles(createStyles);
	return (
		<View style={styles.handle}>
			<View style={styles.handleBar} />
		</View>
	);
}

const createStyles = ({ colors, radius }) => ({
	container: { position: "absolute", inset: 0, pointerEvents: "box-none" },
	background: {
		borderTopLeftRadius: radius.sheet,
		borderTopRightRadius: radius.sheet,
		backgroundColor: colors.card,
	},
	handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
	handleBar: {
		width: 40,
		height: 4,
		borderRadius: radius.pill,
		opacity: 0.5,
		backgroundColor: colors.textSecondary,
	},
	content: { gap: spacing.md },
	padded: { paddingHorizontal: spacing.lg },
	fill: { flex: 1 },
	hidden: { display: "none" },
	body: { gap: spacing.md },
	footer: { gap: spacing.sm },
});
