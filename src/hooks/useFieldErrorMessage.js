import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { decodeFieldError } from "../utils/formErrors";

/** Returns `getFieldErrorMessage(fieldError)`, which translates a react-hook-form field error. */
export default function useFieldErrorMessage() {
	const { t } = useTranslation("errors");

	return useCallback(
		(fieldError) => {
			const message = fieldError?.message ?? fieldError?.root?.message;
			if (!message) {
				return undefined;
			}
			const { code, params } = decodeFieldError(message);
			return t([`fields.${code}`, code, "fields.invalid"], { ...params });
		},
		[t],
	);
}
