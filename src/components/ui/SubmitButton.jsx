import Button from "./Button";
import Notice from "./Notice";

/** Submits `apiForm`, a result of `useApiForm`, and shows the error that belongs to no field. */
export default function SubmitButton({ apiForm, ...buttonProps }) {
	return (
		<>
			{apiForm.errorMessage ? <Notice tone="danger" message={apiForm.errorMessage} /> : null}
			<Button loading={apiForm.isSubmitting} onPress={apiForm.submit} {...buttonProps} />
		</>
	);
}
