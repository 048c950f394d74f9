import { z } from "zod";

import { addDays } from "./dates";
import { MAX_LOYALTY_COUNT, MAX_THRESHOLD } from "./memberRules";
import { createIntegerRule, createMoneyRule } from "./numberRules";
import { calculateDiscount } from "./pricing";
import { nameRule } from "./validation";

const DEFAULT_VALID_DAYS = 30;

export const COUPON_STATUS_TONES = {
	active: "success",
	scheduled: "info",
	inactive: "neutral",
	expired: "danger",
};

export function isDistributable(coupon) {
	return coupon.status === "active" || coupon.status === "scheduled";
}

/** Returns why `issue` cannot be spent on a cart of `subtotal` on the store's `today`, or null. */
export function getUnusableReason({ status, coupon }, subtotal, today) {
	if (status === "used") {
		return "used";
	}
	if (status === "expired" || today > coupon.validTo) {
		return "expired";
	}
	if (today < coupon.validFrom) {
		return "notStarted";
	}
	return subtotal < coupon.minSpend ? "belowMinSpend" : null;
}

/** Returns `[{issue, saving, unusableReason}]`: best saving first, then soonest to expire. */
export function rankIssues(issues, subtotal, today) {
	return issues
		.map((issue) => {
			const unusableReason = getUnusableReason(issue, subtotal, today);
			const saving = unusableReason ? 0 : calculateDiscount(issue.coupon, subtotal);
			return { issue, saving, unusableReason };
		})
		.sort(
			(a, b) => b.saving - a.saving || a.issue.coupon.validTo.localeCompare(b.issue.coupon.validTo),
		);
}

/** Returns the request body for the distribution sheet's choice, or null while it is incomplete. */
export function buildAudience({ audience, levelId, segment, members }) {
	if (audience === "level") {
		return levelId ? { audience, levelId } : null;
	}
	if (audience === "members") {
		return members.length > 0 ? { audience, memberIds: members.map(({ id }) => id) } : null;
	}
	return audience === "segment" ? { audience, segment } : { audience };
}

/** Returns whether one more issue of `coupon` can go to the member who holds `issues`. */
export function canIssueCoupon(coupon, issues) {
	const isHeld = issues.some((issue) => issue.status === "issued" && issue.coupon.id === coupon.id);
	const isAtLimit = coupon.maxIssue !== null && coupon.issuedCount >= coupon.maxIssue;
	return isDistributable(coupon) && !isHeld && !isAtLimit;
}

export function buildCouponFormValues(coupon, today) {
	return {
		title: coupon?.title ?? "",
		kind: coupon?.kind ?? "percent",
		percent: coupon?.kind === "percent" ? String(coupon.value) : "",
		amount: coupon?.kind === "amount" ? coupon.value : null,
		minSpend: coupon?.minSpend || null,
		validFrom: coupon?.validFrom ?? today,
		validTo: coupon?.validTo ?? addDays(today, DEFAULT_VALID_DAYS),
		maxIssue: String(coupon?.maxIssue ?? ""),
		pointsCost: String(coupon?.pointsCost ?? ""),
	};
}

const percentRule = z
	.string()
	.trim()
	.min(1)
	.refine((text) => /^\d+$/.test(text) && text >= 1 && text <= 100, "invalid_percent")
	.transform(Number);

const optionalCountRule = z
	.string()
	.transform((text) => text.trim() || null)
	.pipe(createIntegerRule({ min: 1, max: MAX_LOYALTY_COUNT }).nullable());

/** The editor's values in, the request body out. */
export function createCouponSchema(formatMoney) {
	const sharedFields = z.object({
		title: nameRule,
		minSpend: createMoneyRule({ max: MAX_THRESHOLD, formatMoney }).nullable(),
		validFrom: z.iso.date(),
		validTo: z.iso.date(),
		maxIssue: optionalCountRule,
		pointsCost: optionalCountRule,
	});
	const amountRule = createMoneyRule({ min: 1, formatMoney });

	return z
		.discriminatedUnion("kind", [
			sharedFields.extend({ kind: z.literal("percent"), percent: percentRule }),
			sharedFields.extend({ kind: z.literal("amount"), amount: amountRule }),
		])
		.refine(({ validFrom, validTo }) => validTo >= validFrom, {
			path: ["validTo"],
			error: "reversed_dates",
		})
		.transform(({ percent, amount, minSpend, ...fields }) => ({
			...fields,
			value: percent ?? amount,
			minSpend: minSpend ?? 0,
		}));
}
