import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IMPORT_KINDS, MAX_FILE_BYTES, MAX_FILE_MEGABYTES } from "../utils/importRules";
import useCurrentStore from "./useCurrentStore";
import useDeviceServices from "./useDeviceServices";
import useImportErrorMessage from "./useImportErrorMessage";
import { useUploadImport } from "./useImports";

/** The first step of an import: its kind, its store and its file. */
export default function useImportUpload(initialKind, onUploaded) {
	const { t } = useTranslation("imports");
	const { store } = useCurrentStore();
	const { files } = useDeviceServices();
	const getErrorMessage = useImportErrorMessage();
	const upload = useUploadImport();
	const [kind, setKind] = useState(initialKind in IMPORT_KINDS ? initialKind : "menu");
	const [storeId, setStoreId] = useState(store.id);
	const [errorMessage, setErrorMessage] = useState(null);

	async function chooseFile() {
		setErrorMessage(null);
		try {
			// No type filter: Android's file providers label CSV files with a dozen different types.
			const file = await files.pickDocument();
			if (file?.size > MAX_FILE_BYTES) {
				setErrorMessage(t("fileErrors.too_large", { limit: MAX_FILE_MEGABYTES }));
			} else if (file) {
				upload.mutate(
					{ kind, storeId, file },
					{ onSuccess: onUploaded, onError: (error) => setErrorMessage(getErrorMessage(error)) },
				);
			}
		} catch {
			setErrorMessage(t("fileErrors.unreadable"));
		}
	}

	return {
		kind,
		setKind,
		storeId,
		setStoreId,
		chooseFile,
		errorMessage,
		isUploading: upload.isPending,
		uploadedFraction: upload.uploadedFraction,
	};
}
