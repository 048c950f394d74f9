// The item editor nests choices in their groups. The API lists `options` and `optionGroups` apart.
import { z } from "zod";

import { encodeFieldError } from "./formErrors";
import { createMoneyRule, MAX_PRICE } from "./numberRules";
import { nameRule } from "./validation";

export const MAX_OPTION_GROUP_COUNT = 20;
const MAX_OPTION_COUNT = 200;

/** Returns `[{ name, minSelections, maxSelections, choices: [{ name, priceDelta }] }]`. */
function nestOptionGroups({ optionGroups, options }) {
	return optionGroups.map((group) => ({
		...group,
		choices: options
			.filter((option) => option.group === group.name)
			.map(({ choice, priceDelta }) => ({ name: choice, priceDelta })),
	}));
}

function flattenOptionGroups(groups) {
	return {
		optionGroups: groups.map(({ choices, ...group }) => group),
		options: groups.flatMap((group) =>
			group.choices.map(({ name, priceDelta }) => ({
				group: group.name,
				choice: name,
				priceDelta,
			})),
		),
	};
}

/** Returns the form values of `item`, or those of a new item in `categoryId`. */
export function buildItemFormValues(item, draft = {}) {
	return {
		name: item?.name ?? draft.name ?? "",
		categoryId: item?.categoryId ?? draft.categoryId ?? "",
		price: item?.price ?? null,
		cost: item?.cost || null,
		listed: item?.listed ?? true,
		featured: item?.featured ?? false,
		groups: item ? nestOptionGroups(item) : [],
		photo: { url: item?.photoUrl ?? null, file: null },
	};
}

/** Returns the request body for validated form `values`, less those equal to `savedValues`. */
export function buildItemChanges(values, savedValues = {}) {
	const { groups, photo, ...changes } = Object.fromEntries(
		Object.entries(values).filter(
			([name, value]) => JSON.stringify(value) !== JSON.stringify(savedValues[name]),
		),
	);
	return {
		...changes,
		...(changes.cost === null && { cost: 0 }),
		...(groups && flattenOptionGroups(groups)),
	};
}

export function createItemSchema(formatMoney) {
	return z.object({
		name: nameRule,
		categoryId: z.string().min(1),
		price: createMoneyRule({ formatMoney }),
		cost: createMoneyRule({ formatMoney }).nullable(),
		listed: z.boolean(),
		featured: z.boolean(),
		groups: z
			.array(z.any())
			.refine(
				(groups) => groups.flatMap(({ choices }) => choices).length <= MAX_OPTION_COUNT,
				encodeFieldError("too_many_choices", { limit: MAX_OPTION_COUNT }),
			),
		photo: z.any(),
	});
}

function reportDuplicateChoices(choices, context) {
	choices.forEach(({ name }, index) => {
		if (name && choices.slice(0, index).some((choice) => choice.name === name)) {
			context.addIssue({ code: "custom", path: [index, "name"], message: "duplicate" });
		}
	});
}

/** `otherGroupNames` are the names of the item's other groups. */
export function createOptionGroupSchema(formatMoney, otherGroupNames) {
	const choiceSchema = z.object({
		name: nameRule,
		priceDelta: createMoneyRule({ formatMoney, min: -MAX_PRICE })
			.nullable()
			.transform((priceDelta) => priceDelta ?? 0),
	});
	return z.object({
		name: nameRule.refine((name) => !otherGroupNames.includes(name), "duplicate"),
		minSelections: z.number(),
		maxSelections: z.number(),
		choices: z.array(choiceSchema).superRefine(reportDuplicateChoices),
	});
}

/** Returns the distinct option groups of `items`, which the editor offers for reuse. */
export function listDistinctOptionGroups(items) {
	const groups = items.flatMap(nestOptionGroups);
	return [...new Map(groups.map((group) => [JSON.stringify(group), group])).values()];
}

/** Returns the likeliest category of a new item: that of the last saved item, or the first. */
export function suggestCategoryId({ categories, items }) {
	const [latestItem] = [...items].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
	return latestItem?.categoryId ?? categories[0]?.id;
}
