const DEFAULT_SEAT_COUNT = 4;

/** Returns `[{ area, tables }]`, in the order in which `tables` first names each area. */
export function groupTablesByArea(tables) {
	const areas = [...new Set(tables.map(({ area }) => area))];
	return areas.map((area) => ({ area, tables: tables.filter((table) => table.area === area) }));
}

export function countFreeTables(tables) {
	return tables.filter(({ occupiedOrderId }) => occupiedOrderId === null).length;
}

/** Returns the values for a new table that follows the highest numbered one: T7 after T6. */
export function suggestNextTable(tables) {
	let highest = { prefix: "T", number: 0, seats: DEFAULT_SEAT_COUNT, area: "" };
	for (const { label, seats, area } of tables) {
		const [, prefix, digits] = /^(\D*)(\d{1,4})$/.exec(label) ?? [];
		if (Number(digits) > highest.number) {
			highest = { prefix, number: Number(digits), seats, area };
		}
	}
	const { prefix, number, seats, area } = highest;
	return { label: `${prefix}${number + 1}`, seats, area };
}
