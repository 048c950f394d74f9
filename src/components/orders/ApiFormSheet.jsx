import useApiForm from "../../hooks/useApiForm";
import useErrorMessage from "../../hooks/useErrorMessage";
import useIsOnline from "../../hooks/useIsOnline";
import { showToast } from "../../stores/useToastStore";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import Sheet from "../ui/Sheet";

// The order or shift has moved on, so that sending the form again cannot succeed.
const FINAL_ERROR_STATUSES = [403, 409];

/**
 * A sheet whose form, `children(form)`, is saved by `onSubmit(values)`, which also closes it.
 * A failure that a retry may fix keeps the form; any other closes the sheet with a toast.
 */
export default function ApiFormSheet({
	schema,
	defaultValues,
	submitButton,
	onSubmit,
	onClose,
	children,
	...sheetProps
}) {
	const isOnline = useIsOnline();
	const getErrorMessage = useErrorMessage();

	async function saveValues(values) {
		try {
			await onSubmit(values);
		} catch (error) {
			if (!FINAL_ERROR_STATUSES.includes(error.status)) {
				throw error;
			}
			showToast(getErrorMessage(error), { tone: "danger" });
			onClose();
		}
	}

	const { form, submit, isSubmitting, errorMessage } = useApiForm({
		schema,
		defaultValues,
		onSubmit: saveValues,
	});
	const footer = (
		<>
			{errorMessage && <Notice tone="danger" message={errorMessage} />}
			<Button {...submitButton} loading={isSubmitting} disabled={!isOnline} onPress={submit} />
		</>
	);

	return (
		<Sheet {...sheetProps} isDirty={form.formState.isDirty} footer={footer} onClose={onClose}>
			{children(form)}
		</Sheet>
	);
}
