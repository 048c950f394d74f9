// Reads the output of `expo export --source-maps`: prints each phone bundle's size, and fails if
// one holds a module from outside the production sources.
const fs = require("node:fs");
const path = require("node:path");

const EXPORT_DIRECTORY = path.resolve(__dirname, "../dist");
const DEVELOPMENT_SOURCE = /^\/(dev|e2e|scripts|test)\//;
const ROOT_COMPONENT_SOURCE = "/src/app/App.jsx";

function readJson(fileName) {
	return JSON.parse(fs.readFileSync(path.join(EXPORT_DIRECTORY, fileName), "utf8"));
}

function formatTotalSize(fileNames) {
	const sizes = fileNames.map((name) => fs.statSync(path.join(EXPORT_DIRECTORY, name)).size);
	return `${(sizes.reduce((sum, size) => sum + size, 0) / 1e6).toFixed(1)} MB`;
}

for (const platform of ["ios", "android"]) {
	const { bundle, assets } = readJson("metadata.json").fileMetadata[platform];
	const { sources } = readJson(`${bundle}.map`);
	const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));

	if (!sources.includes(ROOT_COMPONENT_SOURCE)) {
		throw new Error(`The ${platform} source map does not list ${ROOT_COMPONENT_SOURCE}`);
	}
	if (developmentSources.length > 0) {
		throw new Error(`The ${platform} bundle holds ${developmentSources.join(", ")}`);
	}
	const assetSize = formatTotalSize(assets.map((asset) => asset.path));
	console.log(`${platform}: ${formatTotalSize([bundle])} of bytecode, ${assetSize} of assets`);
}
