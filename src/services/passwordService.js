import apiClient from "./apiClient";

export function requestPasswordReset({ email, language }) {
	return apiClient.post("/auth/forgot-password", { email, language });
}

export function resetPassword({ token, password }) {
	return apiClient.post("/auth/reset-password", { token, password });
}

export function changePassword({ currentPassword, newPassword }) {
	return apiClient.post("/auth/change-password", { currentPassword, newPassword });
}
