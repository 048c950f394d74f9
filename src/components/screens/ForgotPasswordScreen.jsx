import { useTranslation } from "react-i18next";
import { z } from "zod";

import useApiForm from "../../hooks/useApiForm";
import { useRequestPasswordReset } from "../../hooks/usePasswords";
import { emailRule } from "../../utils/validation";
import EmailField from "../auth/EmailField";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Header from "../ui/Header";
import Screen from "../ui/Screen";
import SubmitButton from "../ui/SubmitButton";

const schema = z.object({ email: emailRule });

export default function ForgotPasswordScreen({ navigation, route }) {
	const { t } = useTranslation("account");
	const requestReset = useRequestPasswordReset();
	const apiForm = useApiForm({
		schema,
		defaultValues: { email: route.params?.email ?? "" },
		onSubmit: async ({ email }) => {
			await requestReset.mutateAsync(email);
			navigation.replace("ResetPassword", { email });
		},
	});

	return (
		<Screen
			narrow
			showOfflineBanner={false}
			header={<Header title={t("forgot.title")} />}
			footer={<SubmitButton apiForm={apiForm} label={t("forgot.submit")} />}
		>
			<EmptyState
				compact
				icon="lock-open-outline"
				title={t("forgot.heading")}
				message={t("forgot.message")}
			/>
			<EmailField control={apiForm.control} enterKeyHint="send" onSubmitEditing={apiForm.submit} />
			<Button
				variant="ghost"
				size="small"
				label={t("forgot.haveCode")}
				onPress={() => navigation.replace("ResetPassword")}
			/>
		</Screen>
	);
}
