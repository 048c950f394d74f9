import useApiForm from "../../hooks/useApiForm";
import useErrorToast from "../../hooks/useErrorToast";
import FormSheet from "./FormSheet";

// The record or the permission has changed, so sending the form again cannot succeed.
const FINAL_ERROR_STATUSES = [403, 409];

/**
 * A FormSheet whose fields, `children(form)`, are saved by `onSubmit(values)`, which also closes
 * it. A failure that a retry may fix keeps the form; any other closes the sheet with a toast.
 */
export default function ApiFormSheet({
	schema,
	defaultValues,
	onSubmit,
	onClose,
	children,
	...sheetProps
}) {
	const showErrorToast = useErrorToast();

	async function saveValues(values) {
		try {
			await onSubmit(values);
		} catch (error) {
			if (!FINAL_ERROR_STATUSES.includes(error.status)) {
				throw error;
			}
			showErrorToast(error);
			onClose();
		}
	}

	const apiForm = useApiForm({ schema, defaultValues, onSubmit: saveValues });

	return (
		<FormSheet {...sheetProps} apiForm={apiForm} onClose={onClose}>
			{children(apiForm.form)}
		</FormSheet>
	);
}
