import apiClient from "./apiClient";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<{items: Schemas["StaffMemberRead"][]}>} */
export function fetchStaff(brandId) {
	return apiClient.get(`/brands/${brandId}/staff`);
}

/** @param {Schemas["InvitationCreate"]} invitation */
export function inviteStaffMember(invitation) {
	return apiClient.post("/staff/invite", invitation);
}

export function resendInvitation(staffId) {
	return apiClient.post(`/staff/${staffId}/resend`);
}

/** @param {Schemas["StaffMemberUpdate"]} changes */
export function updateStaffMember(staffId, changes) {
	return apiClient.patch(`/staff/${staffId}`, changes);
}

export function revokeStaffMember(staffId) {
	return apiClient.post(`/staff/${staffId}/revoke`);
}

/** @returns {Promise<Schemas["InvitationRead"]>} */
export function previewInvitation(token) {
	return apiClient.post("/staff/preview-invitation", { token });
}

/** `accessToken` authorizes the request when the device has no session yet. */
export function acceptInvitation(token, accessToken) {
	const headers = accessToken && { Authorization: `Bearer ${accessToken}` };
	return apiClient.post("/staff/accept", { token }, { headers });
}
