import { useTranslation } from "react-i18next";

import useErrorMessage from "./useErrorMessage";

/** Returns `getErrorMessage(error)`, which also names the cause when a file is refused. */
export default function useImportErrorMessage() {
	const { t } = useTranslation("imports");
	const getErrorMessage = useErrorMessage();

	return (error) => {
		const fileError = error.fields?.file;
		return fileError
			? t([`fileErrors.${fileError.code}`, "fileErrors.unreadable"], { ...fileError.params })
			: getErrorMessage(error);
	};
}
