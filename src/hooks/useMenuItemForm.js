import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../stores/useToastStore";
import { encodeFieldError } from "../utils/formErrors";
import { buildItemChanges, buildItemFormValues, createItemSchema } from "../utils/menuItemForm";
import useApiForm from "./useApiForm";
import useFormatters from "./useFormatters";
import { useSaveMenuItem, useSaveMenuItemPhoto } from "./useMenuMutations";

function getPhotoErrorMessage(error) {
	const fieldError = error.fields?.file;
	if (fieldError) {
		return encodeFieldError(fieldError.code, fieldError.params);
	}
	return error.code === "payload_too_large" ? "photo_too_large" : "photo_upload_failed";
}

/**
 * `useApiForm` for `initialItem` or for a new item from `draft`. Only changed fields
 * are sent, so that an edit from another device to the others survives. When the photo fails, the
 * item stays saved, `onSaved` is not called, and the next submit retries the photo.
 */
export default function useMenuItemForm({ initialItem, draft, onSaved }) {
	const { t } = useTranslation("menu");
	const { formatMoney } = useFormatters();
	const saveItem = useSaveMenuItem();
	const savePhoto = useSaveMenuItemPhoto();
	const [savedItem, setSavedItem] = useState(initialItem);
	const apiForm = useApiForm({
		schema: createItemSchema(formatMoney),
		defaultValues: buildItemFormValues(initialItem, draft),
		onSubmit: saveValues,
	});
	const { form } = apiForm;

	function showPhotoFailure(item, photo, error) {
		setSavedItem(item);
		form.reset(buildItemFormValues(item));
		form.setValue("photo", photo, { shouldDirty: true });
		form.setError("photo", { message: getPhotoErrorMessage(error) });
		showToast(t("item.savedWithoutPhoto"), { tone: "primary" });
	}

	async function saveValues(values) {
		const savedValues = savedItem && buildItemFormValues(savedItem);
		const item = await saveItem.mutateAsync({
			itemId: savedItem?.id,
			values: buildItemChanges(values, savedValues),
		});
		const { photo } = values;
		if (photo.file || (savedItem?.photoUrl && !photo.url)) {
			try {
				await savePhoto.mutateAsync({ itemId: item.id, file: photo.file });
			} catch (error) {
				showPhotoFailure(item, photo, error);
				return;
			}
		}
		showToast(t("item.saved"));
		onSaved();
	}

	return { ...apiForm, savedItem };
}
