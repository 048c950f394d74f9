// Writes the Ionicons that src/ names to assets/icons/, as a font and its glyph map. With --check,
// writes nothing and fails if those files are stale.
const fs = require("node:fs");
const path = require("node:path");
const ALL_GLYPHS = require("@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json");
const subsetFont = require("subset-font");

const SOURCE_DIRECTORY = path.resolve(__dirname, "../src");
const OUTPUT_DIRECTORY = path.resolve(__dirname, "../assets/icons");
const FULL_FONT_PATH = require.resolve("@react-native-vector-icons/ionicons/fonts/Ionicons.ttf");

const SOURCE_FILE_NAME = /(?<!\.test)\.jsx?$/;
/** Names reach `Icon` through props and tables, so any string that is an icon's name counts. */
const STRING_LITERAL = /"([a-z][a-z0-9-]*)"/g;
/** The strings that can only be an icon's name. */
const ICON_LITERAL = /(?:[iI]con(?:=|: )|<Icon\s+name=|(?="[a-z-]+-outline"))"([^"]+)"/g;

function readSourceText() {
	return fs
		.readdirSync(SOURCE_DIRECTORY, { recursive: true })
		.filter((fileName) => SOURCE_FILE_NAME.test(fileName))
		.map((fileName) => fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8"))
		.join("\n");
}

function findNames(sourceText, pattern) {
	return [...new Set(Array.from(sourceText.matchAll(pattern), ([, name]) => name))].sort();
}

function isIconName(name) {
	return Object.hasOwn(ALL_GLYPHS, name);
}

/** Returns the content of each output file by its name. */
async function buildSubset(sourceText) {
	const unknownNames = findNames(sourceText, ICON_LITERAL).filter((name) => !isIconName(name));
	if (unknownNames.length > 0) {
		throw new Error(`Ionicons has no icon named ${unknownNames.join(", ")}`);
	}
	const names = findNames(sourceText, STRING_LITERAL).filter(isIconName);
	const glyphs = Object.fromEntries(names.map((name) => [name, ALL_GLYPHS[name]]));
	const characters = String.fromCodePoint(...Object.values(glyphs));

	return {
		"glyphs.json": Buffer.from(`${JSON.stringify(glyphs, null, "\t")}\n`),
		"Ionicons.ttf": await subsetFont(fs.readFileSync(FULL_FONT_PATH), characters),
	};
}

async function main() {
	for (const [fileName, content] of Object.entries(await buildSubset(readSourceText()))) {
		const filePath = path.join(OUTPUT_DIRECTORY, fileName);
		if (!process.argv.includes("--check")) {
			fs.writeFileSync(filePath, content);
		} else if (!content.equals(fs.readFileSync(filePath))) {
			throw new Error(`assets/icons/${fileName} is stale: run npm run generate:icons`);
		}
	}
}

main().catch((error) => {
	console.error(error.message);
	process.exitCode = 1;
});
