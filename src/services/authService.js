import apiClient from "./apiClient";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["TokenRead"]>} */
export function signUp({ name, email, password }) {
	return apiClient.post("/auth/signup", { name, email, password });
}

/** @returns {Promise<Schemas["TokenRead"]>} */
export function signIn({ email, password }) {
	return apiClient.post("/auth/login", { email, password });
}

/** Takes `token` as an argument because the device forgets it without waiting for the reply. */
export function signOut(token) {
	return apiClient.post("/auth/logout", undefined, {
		headers: { Authorization: `Bearer ${token}` },
	});
}

/** @returns {Promise<Schemas["AccountRead"]>} */
export function fetchCurrentUser() {
	return apiClient.get("/auth/me");
}
