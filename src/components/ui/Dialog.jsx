import { useEffect } from "react";
import { Keyboard, Modal, ScrollView, View } from "react-native";

import useStyles from "../../hooks/useStyles";
import IconTile from "./IconTile";
import Text from "./Text";

/** A centred modal, shown while mounted. `children` are its buttons. */
export default function Dialog({ title, message, icon, tone, onClose, children }) {
	const styles = useStyles(createStyles);

	useEffect(() => {
		Keyboard.dismiss();
	}, []);

	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			animationType="fade"
			supportedOrientations={["portrait", "landscape"]}
			aria-label={title}
			onRequestClose={onClose}
		>
			<ScrollView
				keyboardShouldPersistTaps="handled"
				style={styles.backdrop}
				contentContainerStyle={styles.centered}
			>
				<View role="alertdialog" aria-label={title} style={styles.dialog}>
					{icon && <IconTile round icon={icon} tone={tone} size={56} style={styles.icon} />}
					<Text variant="title" size={20} align="center" role="heading" aria-level={2}>
						{title}
					</Text>
					{message ? (
						<Text tone="secondary" align="center">
							{message}
						</Text>
					) : null}
					<View style={styles.actions}>{children}</View>
				</View>
			</ScrollView>
		</Modal>
	);
}

const createStyles = ({ colors, radius, spacing }) => ({
	backdrop: { backgroundColor: colors.overlay },
	centered: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.xxl },
	dialog: {
		width: "100%",
		maxWidth: 380,
		gap: spacing.sm,
		padding: spacing.xl,
		borderRadius: radius.sheet,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	icon: { alignSelf: "center", marginBottom: spacing.xs },
	actions: { gap: spacing.sm, marginTop: spacing.md },
});
