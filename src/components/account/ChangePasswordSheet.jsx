import { useTranslation } from "react-i18next";
import { z } from "zod";

import useApiForm from "../../hooks/useApiForm";
import useIsOnline from "../../hooks/useIsOnline";
import { useChangePassword } from "../../hooks/usePasswords";
import { showToast } from "../../stores/useToastStore";
import { passwordRule } from "../../utils/validation";
import PasswordField from "../auth/PasswordField";
import SubmitButton from "../auth/SubmitButton";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";

const schema = z.object({ currentPassword: z.string().min(1), newPassword: passwordRule });

export default function ChangePasswordSheet({ onForgotPassword, onClose }) {
	const { t } = useTranslation("account");
	const isOnline = useIsOnline();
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
		<Sheet
			title={t("change.title")}
			subtitle={t("change.subtitle")}
			isDirty={form.formState.isDirty}
			onClose={onClose}
			footer={<SubmitButton apiForm={apiForm} label={t("reset.submit")} disabled={!isOnline} />}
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
		</Sheet>
	);
}
