const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

config.watchFolders = ["src", "assets", "node_modules"].map((directory) =>
	path.resolve(__dirname, "..", directory),
);

module.exports = config;
