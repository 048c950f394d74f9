export const TILE_GAP = 10;
const MIN_TILE_WIDTH = 64;
const MIN_TILE_HEIGHT = 44;
// Tiles keep one size up to this count, so that a quiet board does not resize on every order.
const MIN_SLOT_COUNT = 6;
const FONT_TO_HEIGHT_RATIO = 0.58;
// Three bold digits are about 2 em wide.
const FONT_TO_WIDTH_RATIO = 0.38;

function calculateTile({ width, height, slotCount }, columnCount) {
	const rowCount = Math.ceil(slotCount / columnCount);
	const tileWidth = Math.floor((width - TILE_GAP * (columnCount - 1)) / columnCount);
	const tileHeight = Math.floor((height - TILE_GAP * (rowCount - 1)) / rowCount);
	const fontSize = Math.min(tileHeight * FONT_TO_HEIGHT_RATIO, tileWidth * FONT_TO_WIDTH_RATIO);
	return { width: tileWidth, height: tileHeight, fontSize };
}

/**
 * Returns the `{ width, height, fontSize }` of the largest tile at which `tileCount` tiles fit
 * an area, since nobody scrolls an unattended board. Tiles never shrink below a legible size.
 */
export function calculateTileSize({ width, height, tileCount }) {
	const area = { width, height, slotCount: Math.max(tileCount, MIN_SLOT_COUNT) };
	const maxColumnCount = Math.max(1, Math.floor((width + TILE_GAP) / (MIN_TILE_WIDTH + TILE_GAP)));
	const largestTile = Array.from({ length: maxColumnCount }, (_, index) =>
		calculateTile(area, index + 1),
	).reduce((largest, tile) => (tile.fontSize > largest.fontSize ? tile : largest));

	return largestTile.height >= MIN_TILE_HEIGHT
		? largestTile
		: calculateTile({ width, height: MIN_TILE_HEIGHT, slotCount: 1 }, maxColumnCount);
}
