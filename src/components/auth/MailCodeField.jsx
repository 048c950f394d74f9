import FormField from "../ui/FormField";

/** The `token` value of a form: a code that is pasted from an e-mail. */
export default function MailCodeField(fieldProps) {
	return (
		<FormField
			name="token"
			icon="key-outline"
			autoComplete="one-time-code"
			autoCapitalize="none"
			autoCorrect={false}
			{...fieldProps}
		/>
	);
}
