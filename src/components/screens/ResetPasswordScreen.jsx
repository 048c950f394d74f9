import { useTranslation } from "react-i18next";
import { z } from "zod";

import useApiForm from "../../hooks/useApiForm";
import { useSignOut } from "../../hooks/useAuth";
import useCurrentStore from "../../hooks/useCurrentStore";
import { useResetPassword } from "../../hooks/usePasswords";
import { showToast } from "../../stores/useToastStore";
import { mailCodeRule } from "../../utils/mailCode";
import { passwordRule } from "../../utils/validation";
import MailCodeField from "../auth/MailCodeField";
import PasswordField from "../auth/PasswordField";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Header from "../ui/Header";
import Screen from "../ui/Screen";
import SubmitButton from "../ui/SubmitButton";

const schema = z.object({ token: mailCodeRule, password: passwordRule });

/** Opened by the e-mail's link with `token`, or by Forgot password with the `email` it wrote to. */
export default function ResetPasswordScreen({ navigation, route }) {
	const { t } = useTranslation("account");
	const { user } = useCurrentStore();
	const { token = "", email } = route.params ?? {};
	const resetPassword = useResetPassword();
	const signOut = useSignOut();
	const apiForm = useApiForm({
		schema,
		// A link that is opened while this screen shows fills in the code.
		values: { token, password: "" },
		onSubmit: async (values) => {
			await resetPassword.mutateAsync(values);
			showToast(t("reset.done"));
			if (user) {
				signOut.mutate();
			} else {
				navigation.goBack();
			}
		},
	});
	const { control, form, submit } = apiForm;
	const isAwaitingMail = Boolean(email) && !token;

	return (
		<Screen
			narrow
			showOfflineBanner={false}
			header={<Header title={t("reset.title")} />}
			footer={<SubmitButton apiForm={apiForm} label={t("reset.submit")} />}
		>
			<EmptyState
				compact
				icon={isAwaitingMail ? "mail-unread-outline" : "lock-closed-outline"}
				title={t(isAwaitingMail ? "reset.sentHeading" : "reset.heading")}
				message={t(isAwaitingMail ? "reset.sentMessage" : "reset.message", { email })}
			/>
			<MailCodeField
				control={control}
				label={t("reset.code")}
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus("password")}
			/>
			<PasswordField
				isNew
				control={control}
				label={t("newPassword")}
				enterKeyHint="go"
				onSubmitEditing={submit}
			/>
			<Button
				variant="ghost"
				size="small"
				label={t("reset.requestAgain")}
				onPress={() => navigation.replace("ForgotPassword", { email })}
			/>
		</Screen>
	);
}
