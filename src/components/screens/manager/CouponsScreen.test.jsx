import { screen } from "@testing-library/react-native";

import { api, getRequestBodies } from "../../../../test/api";
import { BRAND_ID } from "../../../../test/factories";
import { buildCoupon, mockList } from "../../../../test/loyaltyFactories";
import { renderApp } from "../../../../test/renderApp";

const COUPONS_URL = `/brands/${BRAND_ID}/coupons`;

async function openCoupon(fields, { preview, params } = {}) {
	const coupon = buildCoupon(fields);
	const url = `/coupons/${coupon.id}`;
	mockList(COUPONS_URL, [coupon]);
	api.onGet(url).reply(200, coupon);
	api
		.onPost(`${url}/distribution-preview`)
		.reply(200, { recipientCount: 12, skippedCount: 0, remainingCount: null, ...preview });
	const { user } = await renderApp({ role: "manager", route: "Coupons", params });
	await user.press(await screen.findByRole("button", { name: /Spring offer/ }));
	await screen.findByText("Discount given", { includeHiddenElements: true });
	return { user, url };
}

test("a new coupon is saved with empty limits as null", async () => {
	mockList(COUPONS_URL, []);
	api.onPost(COUPONS_URL).reply(201, buildCoupon());
	const { user } = await renderApp({ role: "manager", route: "Coupons" });

	await user.press(await screen.findByRole("button", { name: "New coupon" }));
	await user.paste(await screen.findByLabelText("Title"), "Spring offer");
	await user.paste(screen.getByLabelText("Percent off"), "10");
	await user.press(screen.getByRole("button", { name: "Save" }));

	await screen.findByText("Coupon saved");
	expect(getRequestBodies("post", COUPONS_URL)).toMatchObject([
		{ kind: "percent", value: 10, minSpend: 0, maxIssue: null, pointsCost: null },
	]);
});

test("a coupon shows its revenue and discount", async () => {
	await openCoupon({ issuedCount: 40, usedCount: 7, revenue: 5670, discountTotal: 630 });

	expect(screen.getByText("$56.70")).toBeOnTheScreen();
	expect(screen.getByText("$6.30")).toBeOnTheScreen();
});

test("the discount of an issued coupon cannot be edited", async () => {
	const { user } = await openCoupon({ issuedCount: 1 });

	await user.press(screen.getByRole("button", { name: "Edit coupon" }));

	expect(await screen.findByRole("radio", { name: "Fixed amount" })).toBeDisabled();
});

test("deactivating says that issued coupons stay valid", async () => {
	const { user, url } = await openCoupon();
	api.onPatch(url, { active: false }).reply(200, buildCoupon({ active: false }));

	await user.press(screen.getByRole("switch", { name: "Active" }));

	expect(await screen.findByText("Deactivated. Issued coupons stay valid.")).toBeOnTheScreen();
});

test("a coupon chosen for a segment is sent to it after showing the count", async () => {
	const { user, url } = await openCoupon({}, { params: { distributeToSegment: "lost" } });
	api
		.onPost(`${url}/distribute`, { audience: "segment", segment: "lost" })
		.reply(200, { issuedCount: 12 });

	await user.press(await screen.findByRole("button", { name: "Send to 12 members" }));

	expect(await screen.findByText("Sent to 12 members")).toBeOnTheScreen();
});

test("a batch above the issue limit cannot be sent", async () => {
	const { user } = await openCoupon({ maxIssue: 5 }, { preview: { remainingCount: 5 } });

	await user.press(screen.getByRole("button", { name: "Send to members" }));

	expect(await screen.findByText(/Left to issue: 5/)).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});
