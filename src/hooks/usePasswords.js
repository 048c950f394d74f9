import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { changePassword, requestPasswordReset, resetPassword } from "../services/passwordService";

export function useRequestPasswordReset() {
	const { language } = useTranslation().i18n;
	return useMutation({ mutationFn: (email) => requestPasswordReset({ email, language }) });
}

export function useResetPassword() {
	return useMutation({ mutationFn: resetPassword });
}

export function useChangePassword() {
	return useMutation({ mutationFn: changePassword });
}
