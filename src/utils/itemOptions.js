export function isSameOption(a, b) {
	return a.group === b.group && a.choice === b.choice;
}

/** Returns the item's current options that `selections` name, in the menu's order. */
export function findOptions(item, selections) {
	return item.options.filter((option) =>
		selections.some((selection) => isSameOption(selection, option)),
	);
}

export function countSelections(selections, group) {
	return selections.filter((selection) => selection.group === group.name).length;
}

/** Returns the first option group of `item` that has too few or too many `selections`. */
export function findInvalidGroup(item, selections) {
	return item.optionGroups.find((group) => {
		const count = countSelections(selections, group);
		return count < group.minSelections || count > group.maxSelections;
	});
}

/** A group that takes exactly one choice starts with its first. */
export function getDefaultOptions(item) {
	return item.optionGroups
		.filter((group) => group.minSelections === 1 && group.maxSelections === 1)
		.map((group) => item.options.find((option) => option.group === group.name));
}

/** In a single-choice `group`, `option` replaces the current choice, and a required one stays. */
export function toggleOption(selections, group, option) {
	const isSingleChoice = group.maxSelections === 1;
	if (selections.some((selection) => isSameOption(selection, option))) {
		return isSingleChoice && group.minSelections > 0
			? selections
			: selections.filter((selection) => !isSameOption(selection, option));
	}
	const keptSelections = isSingleChoice
		? selections.filter((selection) => selection.group !== group.name)
		: selections;
	return [...keptSelections, option];
}
