import { useState } from "react";

import useFormatters from "../../hooks/useFormatters";
import { parseMoney } from "../../utils/money";
import TextField from "./TextField";

/**
 * An amount in the brand's currency. `value` is minor units, null when empty, or NaN when the text
 * is not an amount. `signed` offers a keyboard with a minus sign.
 */
export default function MoneyField({
	value = null,
	onChange,
	onBlur,
	signed = false,
	...fieldProps
}) {
	const { exponent, formatMoneyInput, getCurrencySymbol } = useFormatters();
	const [draft, setDraft] = useState(null);
	const formattedValue = Number.isInteger(value) ? formatMoneyInput(value) : "";
	// The typed text is shown for as long as it stands for `value`, so a form reset replaces it.
	const text = draft && Object.is(draft.amount, value) ? draft.text : formattedValue;

	function handleChange(typedText) {
		const amount = typedText.trim() === "" ? null : (parseMoney(typedText, exponent) ?? NaN);
		setDraft({ text: typedText, amount });
		onChange(amount);
	}

	function handleBlur() {
		if (!Number.isNaN(value)) {
			setDraft(null);
		}
		onBlur?.();
	}

	const unsignedKeyboard = exponent === 0 ? "number-pad" : "decimal-pad";
	return (
		<TextField
			value={text}
			onChange={handleChange}
			onBlur={handleBlur}
			prefix={getCurrencySymbol()}
			placeholder={formatMoneyInput(0)}
			keyboardType={signed ? "numbers-and-punctuation" : unsignedKeyboard}
			selectTextOnFocus
			{...fieldProps}
		/>
	);
}
