import { z } from "zod";

import { encodeFieldError } from "./formErrors";
import { createTextRule, nameRule } from "./validation";

const MAX_CONTACT_LINE_LENGTH = 200;
const MAX_TAX_ID_LENGTH = 60;
const MAX_TAX_RATE = 100;
export const MAX_TIP_PERCENTAGE_COUNT = 4;

/** A percentage typed with a point or a comma. The output is the API's decimal text. */
const taxRateRule = z
	.string()
	.trim()
	.regex(/^(\d+([.,]\d{0,3})?|[.,]\d{1,3})?$/, "invalid_tax_rate")
	.transform((text) => text.replace(",", "."))
	.refine(
		(text) => Number(text) <= MAX_TAX_RATE,
		encodeFieldError("too_large", { limit: MAX_TAX_RATE }),
	);

function dropBlankRates(rates) {
	return Object.fromEntries(Object.entries(rates).filter(([, rate]) => rate));
}

export const newStoreSchema = z.object({ name: nameRule, timezone: z.string().min(1) });

export const storeDetailsSchema = newStoreSchema.extend({
	contactLine: createTextRule(MAX_CONTACT_LINE_LENGTH),
});

export const openingHoursSchema = z.object({ openingHours: z.array(z.any()) });

export const periodsSchema = z.object({ periods: z.array(z.any()) });

export const paymentMethodsSchema = z.object({
	paymentMethods: z.array(z.string()).min(1, "no_payment_method"),
});

// With a feature off, its hidden fields are neither validated nor sent, so the store keeps them.
export const taxSchema = z.discriminatedUnion("taxMode", [
	z.object({ taxMode: z.literal("none"), taxId: createTextRule(MAX_TAX_ID_LENGTH) }),
	z.object({
		taxMode: z.enum(["inclusive", "exclusive"]),
		taxId: createTextRule(MAX_TAX_ID_LENGTH),
		taxRate: taxRateRule.refine(Boolean, "required"),
		categoryTaxRates: z.record(z.string(), taxRateRule.optional()).transform(dropBlankRates),
	}),
]);

export const tipsSchema = z.discriminatedUnion("tipsEnabled", [
	z.object({ tipsEnabled: z.literal(false) }),
	z.object({
		tipsEnabled: z.literal(true),
		tipPercentages: z.array(z.number()).min(1, "no_tip_percentage"),
	}),
]);

export const brandSchema = z.object({ name: nameRule, currency: z.string().min(1) });
