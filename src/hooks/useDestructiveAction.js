import { useTranslation } from "react-i18next";

import { confirmAction } from "../stores/useDialogStore";
import { showToast } from "../stores/useToastStore";
import useErrorToast from "./useErrorToast";

/**
 * Returns a function that asks for confirmation with `dialog`, `{ title, message, confirmLabel }`,
 * then runs `mutation` with `variables` and reports its outcome in a toast.
 */
export default function useDestructiveAction(
	mutation,
	{ variables, successMessage, onSuccess, ...dialog },
) {
	const { t } = useTranslation("common");
	const showErrorToast = useErrorToast();

	function reportSuccess() {
		if (successMessage) {
			showToast(successMessage);
		}
		onSuccess?.();
	}

	return async () => {
		if (await confirmAction({ confirmLabel: t("actions.delete"), ...dialog, destructive: true })) {
			mutation.mutate(variables, { onSuccess: reportSuccess, onError: showErrorToast });
		}
	};
}
