import { calculateTileSize, TILE_GAP } from "./boardLayout";

const PHONE_COLUMN = { width: 173, height: 660 };
const LANDSCAPE_COLUMN = { width: 400, height: 260 };

function countFittingTiles(area, tile) {
	const countAlong = (side) => Math.floor((area[side] + TILE_GAP) / (tile[side] + TILE_GAP));
	return countAlong("width") * countAlong("height");
}

test.each([
	[PHONE_COLUMN, 1],
	[PHONE_COLUMN, 7],
	[PHONE_COLUMN, 24],
	[{ width: 138, height: 520 }, 17],
	[LANDSCAPE_COLUMN, 6],
	[LANDSCAPE_COLUMN, 20],
])("an area of %j shows %i tiles without scrolling", (area, tileCount) => {
	const tile = calculateTileSize({ ...area, tileCount });

	expect(countFittingTiles(area, tile)).toBeGreaterThanOrEqual(tileCount);
});

test("tiles keep their size up to six orders", () => {
	expect(calculateTileSize({ ...PHONE_COLUMN, tileCount: 1 })).toEqual(
		calculateTileSize({ ...PHONE_COLUMN, tileCount: 6 }),
	);
});

test("tiles stay legible when too many to fit", () => {
	expect(calculateTileSize({ ...PHONE_COLUMN, tileCount: 200 }).fontSize).toBeGreaterThan(24);
});
