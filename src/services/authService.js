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

/** Each sale changes these fields, and a changed account re-renders every open screen. */
function omitPickupCounter({ pickupDate, nextPickupNumber, ...store }) {
	return store;
}

/** @returns {Promise<Schemas["AccountRead"]>} The stores have no pickup counter. */
export async function fetchCurrentUser() {
	const account = await apiClient.get("/auth/me");
	const memberships = account.memberships.map((membership) => ({
		...membership,
		stores: membership.stores.map(omitPickupCounter),
	}));
	return { ...account, memberships };
}
