import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import useApiForm from "../../hooks/useApiForm";
import { useSignInAndAccept } from "../../hooks/useInvitation";
import { showToast } from "../../stores/useToastStore";
import { nameRule, passwordRule } from "../../utils/validation";
import PasswordField from "../auth/PasswordField";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import SubmitButton from "../ui/SubmitButton";
import TextField from "../ui/TextField";
import InvitationScreenFrame from "./InvitationScreenFrame";

const signInSchema = z.object({ password: z.string().min(1) });
const signUpSchema = z.object({ name: nameRule, password: passwordRule });

/** For a signed-out user: signs in, or signs up, with the invited address and accepts. */
export default function InvitationSignInStep({ token, invitation }) {
	const { t } = useTranslation("staff");
	const navigation = useNavigation();
	const { email, hasAccount, brandName } = invitation;
	const signInAndAccept = useSignInAndAccept(token, invitation);
	const apiForm = useApiForm({
		schema: hasAccount ? signInSchema : signUpSchema,
		defaultValues: { name: "", password: "" },
		onSubmit: async (credentials) => {
			await signInAndAccept.mutateAsync(credentials);
			showToast(t("accept.joined", { brandName }));
		},
	});
	const { control, form, submit } = apiForm;

	return (
		<InvitationScreenFrame
			invitation={invitation}
			footer={
				<SubmitButton apiForm={apiForm} label={t(hasAccount ? "accept.signIn" : "accept.signUp")} />
			}
		>
			<TextField
				disabled
				label={t("auth:email")}
				icon="mail-outline"
				autoComplete="username"
				value={email}
			/>
			{!hasAccount && (
				<FormField
					control={control}
					name="name"
					label={t("auth:signUp.name")}
					icon="person-outline"
					autoComplete="name"
					autoCapitalize="words"
					enterKeyHint="next"
					submitBehavior="submit"
					onSubmitEditing={() => form.setFocus("password")}
				/>
			)}
			<PasswordField
				isNew={!hasAccount}
				control={control}
				enterKeyHint="go"
				onSubmitEditing={submit}
			/>
			{hasAccount && (
				<Button
					variant="ghost"
					size="small"
					label={t("auth:signIn.forgotPassword")}
					onPress={() => navigation.navigate("ForgotPassword", { email })}
				/>
			)}
		</InvitationScreenFrame>
	);
}
