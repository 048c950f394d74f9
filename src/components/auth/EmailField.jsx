import { useTranslation } from "react-i18next";

import FormField from "../ui/FormField";

/** The `email` value of a form, with the e-mail keyboard and account autofill. */
export default function EmailField(fieldProps) {
	const { t } = useTranslation("auth");

	return (
		<FormField
			name="email"
			label={t("email")}
			icon="mail-outline"
			inputMode="email"
			autoComplete="email"
			autoCapitalize="none"
			autoCorrect={false}
			{...fieldProps}
		/>
	);
}
