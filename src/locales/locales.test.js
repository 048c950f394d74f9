import en from "./en";
import es from "./es";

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
