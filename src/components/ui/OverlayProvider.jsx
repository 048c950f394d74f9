import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { StyleSheet } from "react-native";

import AccessibilityLayer from "./AccessibilityLayer";
import ConfirmationDialog from "./ConfirmationDialog";
import Toast from "./Toast";

/** Hosts sheets, toasts and confirmations. Mount it inside every provider that they read. */
export default function OverlayProvider({ children }) {
	return (
		<>
			<BottomSheetModalProvider>
				<AccessibilityLayer style={styles.screens}>{children}</AccessibilityLayer>
			</BottomSheetModalProvider>
			<Toast />
			<ConfirmationDialog />
		</>
	);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
