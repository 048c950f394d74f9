import { useCallback } from "react";
import { useTranslation } from "react-i18next";

/** Returns `getErrorMessage(error)`, which translates an `ApiError` by its code. */
export default function useErrorMessage() {
	const { t } = useTranslation("errors");
	return useCallback((error) => t([String(error?.code), "unknown"], { ...error?.params }), [t]);
}
