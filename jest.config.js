const TRANSFORMED_PACKAGES = [
	"(@|jest-)?react-native",
	"@?expo",
	"@react-navigation",
	"standard-navigation",
	"@shopify/flash-list",
	"@gorhom",
	"d3-",
	"internmap",
	"react-error-boundary",
];

const createProject = (platform) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	roots: ["<rootDir>/src", "<rootDir>/dev"],
	// The presets transform no .mjs file, and d3 ships nothing else.
	transform: { "\\.mjs$": "babel-jest" },
	resolver: "react-native-reanimated/jest/resolver.js",
	setupFiles: [
		"react-native-gesture-handler/jestSetup.js",
		"@shopify/flash-list/jestSetup.js",
		"<rootDir>/test/nativeMocks.js",
	],
	setupFilesAfterEnv: ["<rootDir>/test/setup.js"],
	transformIgnorePatterns: [
		`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
		"/node_modules/@react-native/babel-preset/",
		"/node_modules/react-native-(reanimated|worklets)/plugin/",
	],
});

module.exports = {
	projects: ["ios", "android"].map(createProject),
	// A file's first test also transforms and loads the screens that it opens.
	testTimeout: 120_000,
	// Freeing a worker's heap takes longer than the default of 500 ms.
	workerGracefulExitTimeout: 5000,
};
