import { z } from "zod";

import { encodeFieldError } from "./formErrors";
import { createIntegerRule, createMoneyRule } from "./numberRules";
import { createTextRule, nameRule, reasonRule } from "./validation";

export const SEGMENTS = ["new", "active", "at_risk", "lost"];
export const MAX_LOYALTY_COUNT = 1_000_000_000;
export const MAX_THRESHOLD = 10 ** 12;

const PHONE_DIGIT_RANGE = { min: 4, max: 20 };
const PHONE_MAX_LENGTH = 32;
const MULTIPLIER_RANGE = { min: 0.01, max: 100 };

function countDigits(text) {
	return text.match(/\p{Nd}/gu)?.length ?? 0;
}

function isPhoneFragment(text) {
	return countDigits(text) > 0 && !/\p{L}/u.test(text);
}

function isValidPhone(phone) {
	const { min, max } = PHONE_DIGIT_RANGE;
	return isPhoneFragment(phone) && countDigits(phone) >= min && countDigits(phone) <= max;
}

export const memberSchema = z.object({
	name: nameRule,
	phone: createTextRule(PHONE_MAX_LENGTH)
		.min(1)
		.refine(isValidPhone, encodeFieldError("invalid_phone", PHONE_DIGIT_RANGE)),
});

/** Returns the enrolment form's values, with the text of a search in the field that it fits. */
export function buildMemberDraft(search) {
	const text = search.trim();
	return isPhoneFragment(text) ? { name: "", phone: text } : { name: text, phone: "" };
}

/** Returns whether `filters` limit the segment "new" to a report's dates. */
export function hasFirstVisitRange({ segment, from, to }) {
	return segment === "new" && Boolean(from && to);
}

export function createAdjustmentSchema(balance) {
	return z
		.object({
			direction: z.enum(["add", "deduct"]),
			points: createIntegerRule({ min: 1, max: MAX_LOYALTY_COUNT }),
			note: reasonRule,
		})
		.refine(({ direction, points }) => direction === "add" || points <= balance, {
			path: ["points"],
			error: encodeFieldError("insufficient_points", { balance }),
		})
		.transform(({ direction, points, note }) => ({
			delta: direction === "add" ? points : -points,
			note,
		}));
}

export function createLevelSchema(formatMoney) {
	const { min, max } = MULTIPLIER_RANGE;
	return z.object({
		name: nameRule,
		minSpend: createMoneyRule({ max: MAX_THRESHOLD, formatMoney }),
		pointsMultiplier: z
			.string()
			.trim()
			.min(1)
			.transform((text) => text.replace(",", "."))
			.refine(
				(text) => /^\d*(\.\d{1,2})?$/.test(text) && Number(text) >= min && Number(text) <= max,
				"invalid_multiplier",
			),
	});
}

/** Returns how far `member` is from its level's threshold to the next one, from 0 to 1. */
export function calculateLevelProgress({ totalSpend, level, nextLevel }) {
	return nextLevel ? (totalSpend - level.minSpend) / (nextLevel.minSpend - level.minSpend) : 1;
}
