import { z } from "zod";

import { addDays } from "./dates";

export const MAX_RANGE_YEARS = 5;

const DEFAULT_PRESET = "month";
const rangeSchema = z.object({ from: z.iso.date(), to: z.iso.date() });

const getMonthStart = (date) => `${date.slice(0, 7)}-01`;
const getYearStart = (date) => `${date.slice(0, 4)}-01-01`;

const PRESETS = {
	today: (today) => ({ from: today, to: today }),
	yesterday: (today) => ({ from: addDays(today, -1), to: addDays(today, -1) }),
	week: (today) => ({ from: addDays(today, -6), to: today }),
	month: (today) => ({ from: addDays(today, -29), to: today }),
	thisMonth: (today) => ({ from: getMonthStart(today), to: today }),
	lastMonth: (today) => {
		const to = addDays(getMonthStart(today), -1);
		return { from: getMonthStart(to), to };
	},
	thisYear: (today) => ({ from: getYearStart(today), to: today }),
	lastYear: (today) => {
		const to = addDays(getYearStart(today), -1);
		return { from: getYearStart(to), to };
	},
};

/** Returns `{ from, to }`, both included, for the key `preset` of PRESETS. */
export function getPresetRange(preset, today) {
	return PRESETS[preset](today);
}

/** Returns `{ preset, from, to }` for route `params`, which a link may have filled with anything. */
export function resolveRange(params, today) {
	const { data: range } = rangeSchema.safeParse(params);
	if (range && range.from <= range.to && !isRangeTooLong(range)) {
		return { preset: "custom", ...range };
	}
	const preset = Object.keys(PRESETS).includes(params.preset) ? params.preset : DEFAULT_PRESET;
	return { preset, ...getPresetRange(preset, today) };
}

export function isRangeTooLong({ from, to }) {
	const monthAndDay = from.slice(4).replace("-02-29", "-02-28");
	return to >= `${Number(from.slice(0, 4)) + MAX_RANGE_YEARS}${monthAndDay}`;
}
