const { defineConfig } = require("@playwright/test");

const { createBaseConfig } = require("../support/stack");

const createVariant = (name, width, height, preferences) => ({
	name,
	metadata: { preferences: { theme: "dark", language: "en", ...preferences } },
	use: { viewport: { width, height }, deviceScaleFactor: 2 },
});

module.exports = defineConfig(createBaseConfig({ databaseFlags: "--demo" }), {
	testDir: "scenes",
	testMatch: "*.scenes.js",
	projects: [
		createVariant("dark", 390, 844),
		createVariant("light", 390, 844, { theme: "light" }),
		createVariant("narrow", 320, 640, { language: "es", textSize: "extraLarge" }),
		createVariant("tablet", 1024, 768),
	],
});
