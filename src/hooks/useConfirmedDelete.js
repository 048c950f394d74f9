import { useTranslation } from "react-i18next";

import { confirmAction } from "../stores/useDialogStore";
import { showToast } from "../stores/useToastStore";
import useErrorToast from "./useErrorToast";

/** Returns a function that asks for confirmation, runs the delete `mutation` and reports it. */
export default function useConfirmedDelete(mutation) {
	const { t } = useTranslation("common");
	const showErrorToast = useErrorToast();

	return async ({ id, title, message, successMessage, onDeleted }) => {
		const confirmLabel = t("actions.delete");
		if (await confirmAction({ title, message, confirmLabel, destructive: true })) {
			mutation.mutate(id, {
				onSuccess: () => {
					showToast(successMessage);
					onDeleted();
				},
				onError: showErrorToast,
			});
		}
	};
}
