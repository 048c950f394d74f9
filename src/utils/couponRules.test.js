import { buildIssue } from "../../test/loyaltyFactories";
import {
	buildCouponFormValues,
	canIssueCoupon,
	createCouponSchema,
	getUnusableReason,
	rankIssues,
} from "./couponRules";

const TODAY = "2026-03-10";

function parseCoupon(fields) {
	const values = { ...buildCouponFormValues(undefined, TODAY), title: "Spring", percent: "10" };
	return createCouponSchema(String).safeParse({ ...values, ...fields });
}

test.each([
	[{ validFrom: TODAY, validTo: TODAY, minSpend: 900 }, null],
	[{ minSpend: 901 }, "belowMinSpend"],
	[{ validFrom: "2026-03-11" }, "notStarted"],
	[{ validTo: "2026-03-09" }, "expired"],
	[{ status: "used" }, "used"],
])("an issue with %j on a cart of 900 has the unusable reason %s", (fields, expectedReason) => {
	expect(getUnusableReason(buildIssue(fields), 900, TODAY)).toBe(expectedReason);
});

test("issues rank by saving, then by the earlier last day", () => {
	const issues = [
		buildIssue({ title: "Later", value: 10 }),
		buildIssue({ title: "Sooner", kind: "amount", value: 90, validTo: TODAY }),
		buildIssue({ title: "Free", kind: "amount", value: 1000 }),
	];

	const ranking = rankIssues(issues, 900, TODAY);

	expect(ranking.map(({ issue, saving }) => [issue.coupon.title, saving])).toEqual([
		["Free", 900],
		["Sooner", 90],
		["Later", 90],
	]);
});

test("an amount coupon ignores the text left in the percent field", () => {
	expect(parseCoupon({ kind: "amount", amount: 450, percent: "999" }).data.value).toBe(450);
});

test.each([
	[{ percent: "0" }, "percent", "invalid_percent"],
	[{ percent: "101" }, "percent", "invalid_percent"],
	[{ percent: "7.5" }, "percent", "invalid_percent"],
	[{ validTo: "2026-03-09" }, "validTo", "reversed_dates"],
	[{ pointsCost: "many" }, "pointsCost", "invalid"],
])("%j is refused on %s with %s", (fields, name, message) => {
	expect(parseCoupon(fields).error.issues).toMatchObject([{ path: [name], message }]);
});

describe("canIssueCoupon", () => {
	const coupon = { id: "coupon-1", status: "active", maxIssue: 5, issuedCount: 4 };

	test("allows a coupon that the member has used", () => {
		expect(canIssueCoupon(coupon, [{ status: "used", coupon }])).toBe(true);
	});

	test("refuses a coupon that the member holds unused", () => {
		expect(canIssueCoupon(coupon, [{ status: "issued", coupon }])).toBe(false);
	});

	test.each([{ issuedCount: 5 }, { status: "inactive" }])("refuses a coupon with %o", (fields) => {
		expect(canIssueCoupon({ ...coupon, ...fields }, [])).toBe(false);
	});
});
