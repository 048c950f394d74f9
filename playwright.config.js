const { defineConfig } = require("@playwright/test");

const { createBaseConfig } = require("./e2e/support/stack");

module.exports = defineConfig(createBaseConfig(), {
	testDir: "e2e",
	testMatch: "*.spec.js",
});
