import { screen } from "@testing-library/react-native";

import { api, getRequestBodies } from "../../../test/api";
import { BRAND_ID, buildOrder } from "../../../test/factories";
import {
	buildCoupon,
	buildIssue,
	buildMember,
	mockList,
	mockMember,
} from "../../../test/loyaltyFactories";
import { renderApp } from "../../../test/renderApp";

const member = buildMember({ points: 120, visits: 4, totalSpend: 36_200 });
const ENTRIES_URL = `/members/${member.id}/points-entries`;

async function renderProfile(role, data) {
	mockMember(member, data);
	const params = { memberId: member.id };
	const { user } = await renderApp({ role, route: "MemberProfile", params });
	await screen.findByText("Ana Ruiz");
	return user;
}

async function deductPoints(user, points) {
	await user.press(screen.getByRole("radio", { name: "Points" }));
	await user.press(screen.getByRole("button", { name: "Adjust points" }));
	await user.press(await screen.findByRole("radio", { name: "Deduct" }));
	await user.paste(screen.getByLabelText("Points"), points);
	await user.paste(screen.getByLabelText("Reason"), "Credited twice");
	await user.press(screen.getByRole("button", { name: "Save" }));
}

test("the profile shows progress, spending and orders", async () => {
	const analytics = {
		averageOrderValue: 9050,
		favoriteItems: [{ menuItemId: "item-1", name: "Mocha", qty: 58 }],
		monthlySpend: [{ month: "2026-03-01", spend: 36_200 }],
	};
	await renderProfile("cashier", { analytics, orders: [buildOrder()] });

	expect(screen.getByText("$138.00 more to reach Gold")).toBeOnTheScreen();
	expect(await screen.findByText("$90.50")).toBeOnTheScreen();
	expect(screen.getByText("58×")).toBeOnTheScreen();
	expect(await screen.findByRole("button", { name: /Harbor Street/ })).toBeOnTheScreen();
});

test("the coupons tab shows the status of an issue", async () => {
	const user = await renderProfile("cashier", { issues: [buildIssue({ status: "used" })] });

	await user.press(screen.getByRole("radio", { name: "Coupons" }));

	expect(await screen.findByText("Used")).toBeOnTheScreen();
});

test("a manager gives the member a coupon", async () => {
	const coupon = buildCoupon({ title: "Our apologies" });
	const url = `/coupons/${coupon.id}/distribute`;
	mockList(`/brands/${BRAND_ID}/coupons`, [coupon]);
	api.onPost(url).reply(200, { issuedCount: 1 });
	const user = await renderProfile("manager");

	await user.press(screen.getByRole("radio", { name: "Coupons" }));
	await user.press(await screen.findByRole("button", { name: "Give a coupon" }));
	await user.press(await screen.findByRole("button", { name: /Our apologies/ }));
	await user.press(await screen.findByRole("button", { name: "Give coupon" }));

	expect(await screen.findByText("Ana Ruiz now has “Our apologies”")).toBeOnTheScreen();
	expect(getRequestBodies("post", url)).toEqual([{ audience: "members", memberIds: [member.id] }]);
});

test("a cashier reads the ledger but can neither edit nor adjust", async () => {
	const entry = { id: "entry-1", delta: 9, reason: "earn", note: "", at: member.createdAt };
	const user = await renderProfile("cashier", { entries: [entry] });

	await user.press(screen.getByRole("radio", { name: "Points" }));

	expect(await screen.findByText("+9")).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: /Edit member|Adjust points/ })).toBeNull();
});

test("a deduction is sent as a negative delta with its reason", async () => {
	api.onPost(ENTRIES_URL).reply(201, {});

	await deductPoints(await renderProfile("manager"), "20");

	await screen.findByText("Points adjusted");
	expect(getRequestBodies("post", ENTRIES_URL)).toEqual([{ delta: -20, note: "Credited twice" }]);
});

test("a deduction above the balance is not sent", async () => {
	await deductPoints(await renderProfile("manager"), "121");

	expect(await screen.findByText("Not enough points: the balance is 120.")).toBeOnTheScreen();
	expect(getRequestBodies("post", ENTRIES_URL)).toEqual([]);
});

test("the owner erases a member after confirming", async () => {
	const erasedMember = { ...member, name: null, phone: null, erasedAt: member.createdAt };
	api.onPost(`/members/${member.id}/erase`).reply(() => {
		mockMember(erasedMember);
		return [200, erasedMember];
	});
	const user = await renderProfile("owner");

	await user.press(screen.getByRole("button", { name: "Edit member" }));
	await user.press(await screen.findByRole("button", { name: "Erase personal data" }));
	await user.press(await screen.findByRole("button", { name: "Erase" }));

	expect(await screen.findByText("Erased member")).toBeOnTheScreen();
});
