import { z } from "zod";

import { emailRule } from "./validation";

export const ASSIGNABLE_ROLES = ["manager", "cashier", "kitchen"];

export const staffAccessSchema = z.object({
	role: z.enum(ASSIGNABLE_ROLES),
	storeIds: z.array(z.string()).min(1, "no_store"),
	canSeeProfit: z.boolean(),
});

export const invitationSchema = staffAccessSchema.extend({
	email: emailRule,
	language: z.string(),
});

export function getStaffName({ name, email }) {
	return name ?? email;
}

export function isInvitationExpired({ status, invitationExpiresAt }, now) {
	return status === "invited" && Date.parse(invitationExpiresAt) <= now;
}
