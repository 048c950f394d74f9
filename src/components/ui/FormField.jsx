import { useController } from "react-hook-form";

import useFieldErrorMessage from "../../hooks/useFieldErrorMessage";
import TextField from "./TextField";

/**
 * Binds the field component `as` to the value `name` of a react-hook-form `control`, and
 * translates the value's error code. The component takes `value`, `onChange` and `error`.
 */
export default function FormField({ as: Component = TextField, control, name, ...fieldProps }) {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState,
	} = useController({ control, name });
	const getFieldErrorMessage = useFieldErrorMessage();

	return (
		<Component
			ref={ref}
			value={value}
			onChange={onChange}
			onBlur={onBlur}
			error={getFieldErrorMessage(fieldState.error)}
			{...fieldProps}
		/>
	);
}
