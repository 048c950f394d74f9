const { defineConfig } = require("@playwright/test");

const { createBaseConfig } = require("./e2e/support/stack");

module.exports = defineConfig(createBaseConfig({ hasDemo: false }), {
	testDir: "e2e",
	testMatch: "*.spec.js",
});
