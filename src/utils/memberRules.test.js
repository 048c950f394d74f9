import { buildMemberDraft, createLevelSchema, memberSchema } from "./memberRules";

test.each([
	["555-00 01", true],
	["+34 (600) 123.456", true],
	["123", false],
	["555 CAFE 01", false],
])("the validity of phone %s is %s", (phone, isValid) => {
	expect(memberSchema.safeParse({ name: "Ana", phone }).success).toBe(isValid);
});

test.each([
	["555 01", { name: "", phone: "555 01" }],
	["Ana ", { name: "Ana", phone: "" }],
])("the search %j prefills the matching field", (search, expectedDraft) => {
	expect(buildMemberDraft(search)).toEqual(expectedDraft);
});

test.each([
	["1,15", "1.15"],
	["2", "2"],
	["0", undefined],
	["1.255", undefined],
	["1e2", undefined],
])("the multiplier %s parses as %s", (pointsMultiplier, expected) => {
	const result = createLevelSchema(String).safeParse({ name: "A", minSpend: 1, pointsMultiplier });

	expect(result.data?.pointsMultiplier).toBe(expected);
});
