import { THEMES } from "./themes";

const MIN_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function parseColor(hex) {
	return hex.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function blendColors(foreground, background) {
	const [red, green, blue, alpha = 1] = parseColor(foreground);
	const backgroundChannels = parseColor(background);
	return [red, green, blue].map(
		(channel, index) => channel * alpha + backgroundChannels[index] * (1 - alpha),
	);
}

function getLuminance(channels) {
	return channels
		.map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
		.reduce((sum, channel, index) => sum + channel * LUMINANCE_WEIGHTS[index], 0);
}

function getContrast(text, fill, surface = fill) {
	const luminances = [getLuminance(parseColor(text)), getLuminance(blendColors(fill, surface))];
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))(
	"the $name theme",
	({ colors, tones, categoryTones, gradients }) => {
		test.each(["background", "card", "elevated"])(
			"has legible tones on their tint over %s",
			(surface) => {
				const illegibleTones = [...Object.values(tones), ...categoryTones].filter(
					({ color, tint }) => getContrast(color, tint, colors[surface]) < MIN_CONTRAST,
				);

				expect(illegibleTones).toEqual([]);
			},
		);

		test("has legible text on every filled button", () => {
			const fills = [...gradients.primary, ...Object.values(tones).map((tone) => tone.fill)];

			expect(fills.filter((fill) => getContrast(colors.onPrimary, fill) < MIN_CONTRAST)).toEqual(
				[],
			);
		});
	},
);
