const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const NON_PRODUCTION_DIRECTORIES = ["dev", "e2e", "scripts", "server", "test"];

function createDirectoryPattern(directory) {
	const prefix = path.join(__dirname, directory, path.sep);
	return new RegExp(`^${prefix.replace(/\W/g, "\\$&")}`);
}

const config = getDefaultConfig(__dirname);

// Importing such a file fails a release build. Source maps cannot show this for JSON and assets.
config.resolver.blockList = [
	...config.resolver.blockList,
	...NON_PRODUCTION_DIRECTORIES.map(createDirectoryPattern),
];

module.exports = config;
