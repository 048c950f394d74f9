import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import en from "./en";
import es from "./es";

const SERVER_DIRECTORY = path.join(__dirname, "../../server/ambertill");
const SERVER_CODE_PATTERN =
	/\b(?:(?:Conflict|Unauthorized|TooManyRequests|Field|PydanticCustom|File|Cell)Error\(|InvalidFieldError\([^,)]+,)\s*"(\w+)"/g;

function listServerErrorCodes() {
	return readdirSync(SERVER_DIRECTORY, { recursive: true })
		.filter((fileName) => fileName.endsWith(".py"))
		.map((fileName) => readFileSync(path.join(SERVER_DIRECTORY, fileName), "utf8"))
		.flatMap((source) => [...source.matchAll(SERVER_CODE_PATTERN)].map(([, code]) => code));
}

function flattenStrings(tree, prefix = "") {
	return Object.entries(tree).flatMap(([key, value]) =>
		typeof value === "string" ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
	);
}

/** Spanish has a `_many` plural form that English lacks. */
function listKeys(area) {
	return flattenStrings(area)
		.map(([key]) => key)
		.filter((key) => !key.endsWith("_many"))
		.sort();
}

function listPlaceholders(area) {
	return flattenStrings(area)
		.filter(([key]) => !/_(one|many)$/.test(key))
		.flatMap(([key, text]) => [...text.matchAll(/{{(\w+)/g)].map(([, name]) => `${key}: ${name}`))
		.sort();
}

describe.each(Object.keys(en))("%s strings", (area) => {
	test("have the same keys in English and Spanish", () => {
		expect(listKeys(es[area])).toEqual(listKeys(en[area]));
	});

	test("have the same placeholders in English and Spanish", () => {
		expect(listPlaceholders(es[area])).toEqual(listPlaceholders(en[area]));
	});
});

test("each error code is translated by one area", () => {
	const codes = Object.values(en).flatMap((area) => listKeys(area.errors ?? {}));

	expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});

test("each error code that the server raises has a text", () => {
	const { fileErrors, problemCodes, failures } = en.imports;
	const errorMaps = Object.values(en).flatMap(({ errors }) => [errors, errors?.fields]);
	const texts = Object.assign({}, ...errorMaps, fileErrors, problemCodes, failures);
	const codes = listServerErrorCodes();

	expect(codes).toContain("price_changed");
	expect(codes.filter((code) => !(code in texts))).toEqual([]);
});
