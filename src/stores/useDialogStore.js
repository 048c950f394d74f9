import { create } from "zustand";

const useDialogStore = create(() => ({ confirmation: null }));

/** Closes the open confirmation, if any, and resolves its promise with `isConfirmed`. */
export function resolveConfirmation(isConfirmed) {
	const { confirmation } = useDialogStore.getState();
	useDialogStore.setState({ confirmation: null });
	confirmation?.resolve(isConfirmed);
}

/**
 * Opens a confirmation dialog.
 * @param {{title: string, message?: string, confirmLabel: string, cancelLabel?: string, destructive?: boolean}} options
 * @returns {Promise<boolean>} Whether the user confirmed.
 */
export function confirmAction(options) {
	resolveConfirmation(false);
	return new Promise((resolve) => {
		useDialogStore.setState({ confirmation: { ...options, resolve } });
	});
}

/** Asks whether to discard unsaved edits. `t` is an i18next translation function. */
export function confirmDiscard(t) {
	return confirmAction({
		title: t("ui:discard.title"),
		message: t("ui:discard.message"),
		confirmLabel: t("ui:discard.confirm"),
		cancelLabel: t("ui:discard.cancel"),
		destructive: true,
	});
}

export default useDialogStore;
