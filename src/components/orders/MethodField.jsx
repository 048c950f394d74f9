import MethodPicker from "../payment/MethodPicker";
import Field from "../ui/Field";

/** A labelled choice among payment `methods`, for a FormField. */
export default function MethodField({ label, hint, error, methods, value, onChange }) {
	return (
		<Field label={label} hint={hint} error={error}>
			<MethodPicker methods={methods} value={value} onChange={onChange} />
		</Field>
	);
}
