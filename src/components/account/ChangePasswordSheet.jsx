import { useTranslation } from "react-i18next";
import { z } from "zod";

import useApiForm from "../../hooks/useApiForm";
import { useChangePassword } from "../../hooks/usePasswords";
import { showToast } from "../../stores/useToastStore";
import { passwordRule } from "../../utils/validation";
import PasswordField from "../auth/PasswordField";
import Button from "../ui/Button";
import FormSheet from "../ui/FormSheet";

const schema = z.object({ currentPassword: z.string().min(1), newPassword: passwordRule });

export default function ChangePasswordSheet({ onForgotPassword, onClose }) {
	const { t } = useTranslation("account");
	const changePassword = useChangePassword();
	const apiForm = useApiForm({
		schema,
		defaultValues: { currentPassword: "", newPassword: "" },
		onSubmit: async (values) => {
			await changePassword.mutateAsync(values);
			showToast(t("change.done"));
			onClose();
		},
	});
	const { control, form, submit } = apiForm;

	return (
		<FormSheet
			title={t("change.title")}
			subtitle={t("change.subtitle")}
			apiForm={apiForm}
			onClose={onClose}
			submitButton={{ label: t("reset.submit") }}
		>
			<PasswordField
				control={control}
				name="currentPassword"
				label={t("change.currentPassword")}
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus("newPassword")}
			/>
			<PasswordField
				isNew
				control={control}
				name="newPassword"
				label={t("newPassword")}
				enterKeyHint="go"
				onSubmitEditing={submit}
			/>
			<Button
				variant="ghost"
				size="small"
				label={t("auth:signIn.forgotPassword")}
				onPress={onForgotPassword}
			/>
		</FormSheet>
	);
}
