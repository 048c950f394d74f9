jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => require("./bottomSheetMock"));
jest.mock("@react-native-async-storage/async-storage", () =>
	require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("expo-linking", () => ({
	createURL: (path) => `ambertill://${path}`,
	getLinkingURL: jest.fn(() => null),
}));
jest.mock("expo-audio", () => {
	const player = { play: jest.fn(), seekTo: async () => {} };
	return { useAudioPlayer: () => player, setAudioModeAsync: async () => {} };
});
// A glyph is a text character, which Testing Library would add to its button's accessible name.
jest.mock("@react-native-vector-icons/common", () => {
	const { View } = require("react-native");
	return {
		createIconSet: (glyphs) =>
			function Icon({ name, ...props }) {
				if (!(name in glyphs)) {
					throw new Error(`assets/icons has no "${name}": run npm run generate:icons`);
				}
				return <View name={name} {...props} />;
			},
	};
});
