import apiClient from "./apiClient";

export function signUp({ name, email, password }) {
	return apiClient.post("/auth/signup", { name, email, password });
}

export function signIn({ email, password }) {
	return apiClient.post("/auth/login", { email, password });
}

/** Takes `token` as an argument because the device forgets it without waiting for the reply. */
export function signOut(token) {
	return apiClient.post("/auth/logout", undefined, {
		headers: { Authorization: `Bearer ${token}` },
	});
}

export function fetchCurrentUser() {
	return apiClient.get("/auth/me");
}
