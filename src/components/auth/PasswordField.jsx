import { useTranslation } from "react-i18next";

import { PASSWORD_MIN_LENGTH } from "../../utils/validation";
import FormField from "../ui/FormField";

/** The `password` value of a form. `isNew` shows the length rule and lets the system suggest one. */
export default function PasswordField({ isNew = false, ...fieldProps }) {
	const { t } = useTranslation("auth");

	return (
		<FormField
			name="password"
			label={t("password")}
			hint={isNew ? t("signUp.passwordHint", { limit: PASSWORD_MIN_LENGTH }) : undefined}
			icon="lock-closed-outline"
			secureTextEntry
			autoComplete={isNew ? "new-password" : "current-password"}
			autoCapitalize="none"
			autoCorrect={false}
			{...fieldProps}
		/>
	);
}
