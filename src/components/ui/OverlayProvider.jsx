import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";

import ConfirmationDialog from "./ConfirmationDialog";
import Toast from "./Toast";

/** Hosts sheets, toasts and confirmations. Mount it inside every provider that they read. */
export default function OverlayProvider({ children }) {
	return (
		<>
			<BottomSheetModalProvider>{children}</BottomSheetModalProvider>
			<Toast />
			<ConfirmationDialog />
		</>
	);
}
