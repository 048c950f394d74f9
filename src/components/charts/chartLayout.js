export const AXIS_FONT_SIZE = 11;

const CHARACTER_WIDTH = 6.4;
const LABEL_GAP = 12;
const MAX_SPARSE_LABEL_COUNT = 5;

/** Returns the approximate width of the longest of the axis `labels`. */
export function estimateLabelWidth(labels) {
	return Math.max(0, ...labels.map((label) => String(label).length)) * CHARACTER_WIDTH;
}

/** Returns the indexes of the points, `step` apart, whose labels fit without overlapping. */
export function selectLabelIndexes(pointCount, step, labelWidth) {
	const indexes = Array.from({ length: pointCount }, (_, index) => index);
	if (step >= labelWidth + LABEL_GAP) {
		return indexes;
	}
	// A label at an edge is shifted inwards by up to half of its width.
	const stride = Math.max(
		Math.ceil((labelWidth * 1.5 + LABEL_GAP) / step),
		Math.ceil(pointCount / MAX_SPARSE_LABEL_COUNT),
	);
	const intervalCount = Math.max(1, Math.floor((pointCount - 1) / stride));
	const spreadIndexes = indexes
		.slice(0, intervalCount + 1)
		.map((index) => Math.round((index * (pointCount - 1)) / intervalCount));
	return [...new Set(spreadIndexes)];
}
