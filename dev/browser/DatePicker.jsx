import useTheme from "../../src/hooks/useTheme";

/** The browser's own date or time input; Enter or leaving the input confirms its value. */
export default function DatePicker({ mode, value, minimum, maximum, onSelect, onDismiss }) {
	const { isDark } = useTheme();

	function confirmValue({ target }) {
		if (target.value && target.validity.valid) {
			onSelect(target.value);
		} else {
			onDismiss();
		}
	}

	return (
		<input
			autoFocus
			data-testid="date-picker"
			aria-label={mode}
			type={mode}
			defaultValue={value}
			min={minimum}
			max={maximum}
			onBlur={confirmValue}
			onKeyDown={(event) => event.key === "Enter" && event.target.blur()}
			style={{ padding: 12, fontSize: 17, colorScheme: isDark ? "dark" : "light" }}
		/>
	);
}
