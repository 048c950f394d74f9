const EARNED_LEVEL_TONES = ["info", "primary", "accent", "success"];

/** Returns the tone of `level` from its index in `levels`, which are sorted by threshold. */
export function getLevelTone(level, levels = []) {
	if (level.minSpend === 0) {
		return "neutral";
	}
	const index = levels.findIndex(({ id }) => id === level.id);
	return index > 0 ? EARNED_LEVEL_TONES[(index - 1) % EARNED_LEVEL_TONES.length] : "primary";
}
