import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import useDialogStore, { resolveConfirmation } from "../../stores/useDialogStore";
import Button from "./Button";
import Dialog from "./Dialog";

/** Shows the confirmation opened by `confirmAction`. */
export default function ConfirmationDialog() {
	const { t } = useTranslation("ui");
	const confirmation = useDialogStore((state) => state.confirmation);

	// A confirmation must not outlive the user or store that it was opened for.
	useEffect(() => () => resolveConfirmation(false), []);

	if (!confirmation) {
		return null;
	}
	const { title, message, confirmLabel, cancelLabel, destructive } = confirmation;
	const cancel = () => resolveConfirmation(false);

	return (
		<Dialog
			title={title}
			message={message}
			icon={destructive ? "alert-outline" : "help-outline"}
			tone={destructive ? "danger" : "primary"}
			onClose={cancel}
		>
			<Button
				variant={destructive ? "destructive" : "primary"}
				label={confirmLabel}
				onPress={() => resolveConfirmation(true)}
			/>
			<Button
				variant="secondary"
				label={cancelLabel ?? t("common:actions.cancel")}
				onPress={cancel}
			/>
		</Dialog>
	);
}
