import { useTranslation } from "react-i18next";
import { z } from "zod";

import useApiForm from "../../hooks/useApiForm";
import { useSignUp } from "../../hooks/useAuth";
import { emailRule, nameRule, passwordRule } from "../../utils/validation";
import EmailField from "../auth/EmailField";
import PasswordField from "../auth/PasswordField";
import EmptyState from "../ui/EmptyState";
import FormField from "../ui/FormField";
import Header from "../ui/Header";
import Screen from "../ui/Screen";
import SubmitButton from "../ui/SubmitButton";

const schema = z.object({ name: nameRule, email: emailRule, password: passwordRule });

export default function SignUpScreen() {
	const { t } = useTranslation("auth");
	const signUp = useSignUp();
	const apiForm = useApiForm({
		schema,
		defaultValues: { name: "", email: "", password: "" },
		onSubmit: signUp.mutateAsync,
	});
	const { form, control, submit } = apiForm;

	return (
		<Screen
			narrow
			showOfflineBanner={false}
			header={<Header title={t("signUp.title")} />}
			footer={<SubmitButton apiForm={apiForm} label={t("signUp.submit")} />}
		>
			<EmptyState
				compact
				icon="storefront-outline"
				title={t("signUp.heading")}
				message={t("signUp.intro")}
			/>
			<FormField
				control={control}
				name="name"
				label={t("signUp.name")}
				icon="person-outline"
				autoComplete="name"
				autoCapitalize="words"
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus("email")}
			/>
			<EmailField
				control={control}
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus("password")}
			/>
			<PasswordField isNew control={control} enterKeyHint="go" onSubmitEditing={submit} />
		</Screen>
	);
}
