import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";

import ApiError from "../services/ApiError";
import { applyFieldErrors } from "../utils/formErrors";
import useErrorMessage from "./useErrorMessage";

/**
 * `useForm` for a form that is saved through the API. `submit` validates with `schema` and awaits
 * `onSubmit(values)`. When that rejects, a 422's errors go to their fields (see `applyFieldErrors`
 * for `fieldNames`), and any other error becomes the translated `errorMessage`.
 */
export default function useApiForm({ schema, onSubmit, fieldNames, ...formOptions }) {
	const form = useForm({ resolver: zodResolver(schema), ...formOptions });
	const getErrorMessage = useErrorMessage();
	const [submitError, setSubmitError] = useState(null);

	async function saveValues(values) {
		try {
			await onSubmit(values);
		} catch (error) {
			if (!(error instanceof ApiError && applyFieldErrors(form, error, fieldNames))) {
				setSubmitError(error);
			}
		}
	}

	async function submit() {
		// The keyboard's return key can submit again while the button is busy.
		if (!form.formState.isSubmitting) {
			setSubmitError(null);
			await form.handleSubmit(saveValues)();
		}
	}

	return {
		form,
		control: form.control,
		submit,
		isSubmitting: form.formState.isSubmitting,
		errorMessage: submitError && getErrorMessage(submitError),
	};
}
