import { useTranslation } from "react-i18next";

import { showToast } from "../stores/useToastStore";
import useApiForm from "./useApiForm";
import { useUpdateStore } from "./useStoreSettings";

/** `useApiForm` for some of the current store's settings. */
export default function useStoreForm({ schema, defaultValues, onSaved }) {
	const { t } = useTranslation("stores");
	const updateStore = useUpdateStore();

	return useApiForm({
		schema,
		defaultValues,
		onSubmit: async (changes) => {
			await updateStore.mutateAsync(changes);
			showToast(t("saved"));
			onSaved();
		},
	});
}
