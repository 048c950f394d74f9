import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";

/** Returns `value` once it has not changed for `delayMs`. */
export default function useDebouncedValue(value, delayMs = 150) {
	const [debouncedValue, setDebouncedValue] = useState(value);
	const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, delayMs), [delayMs]);

	useEffect(() => {
		if (value !== debouncedValue) {
			scheduleUpdate(value);
		}
		return scheduleUpdate.cancel;
	}, [value, debouncedValue, scheduleUpdate]);

	return debouncedValue;
}
