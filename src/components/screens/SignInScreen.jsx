import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";

import useApiForm from "../../hooks/useApiForm";
import { useSignIn } from "../../hooks/useAuth";
import useRoutes from "../../hooks/useRoutes";
import useSessionStore from "../../stores/useSessionStore";
import { spacing } from "../../styles/tokens";
import { emailRule } from "../../utils/validation";
import EmailField from "../auth/EmailField";
import PasswordField from "../auth/PasswordField";
import Button from "../ui/Button";
import Column from "../ui/Column";
import Logo from "../ui/Logo";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import SubmitButton from "../ui/SubmitButton";
import Text from "../ui/Text";

const schema = z.object({ email: emailRule, password: z.string().min(1) });

export default function SignInScreen() {
	const { t } = useTranslation("auth");
	const { openRoute } = useRoutes();
	const isExpired = useSessionStore((state) => state.isExpired);
	const signIn = useSignIn();
	const apiForm = useApiForm({
		schema,
		defaultValues: { email: "", password: "" },
		onSubmit: signIn.mutateAsync,
	});
	const { form, control, submit, errorMessage } = apiForm;

	return (
		<Screen narrow showOfflineBanner={false} contentStyle={styles.content}>
			<Column align="center" style={styles.hero}>
				<Logo size={56} />
				<Text tone="secondary" align="center">
					{t("signIn.tagline")}
				</Text>
			</Column>
			{isExpired && !errorMessage && <Notice message={t("errors:unauthorized")} />}
			<EmailField
				control={control}
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus("password")}
			/>
			<PasswordField control={control} enterKeyHint="go" onSubmitEditing={submit} />
			<Button
				variant="ghost"
				size="small"
				label={t("signIn.forgotPassword")}
				onPress={() => openRoute("ForgotPassword", { email: form.getValues("email") })}
				style={styles.forgotPassword}
			/>
			<SubmitButton apiForm={apiForm} label={t("signIn.submit")} />
			<Button
				variant="secondary"
				label={t("signIn.createAccount")}
				onPress={() => openRoute("SignUp")}
			/>
			<Button
				variant="ghost"
				size="small"
				label={t("haveInvitation")}
				onPress={() => openRoute("AcceptInvitation")}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { justifyContent: "center" },
	hero: { flexGrow: 1, maxHeight: 280, justifyContent: "center", paddingVertical: spacing.xxl },
	forgotPassword: { alignSelf: "flex-end" },
});
