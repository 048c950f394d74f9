import { screen } from "@testing-library/react-native";

import { api } from "../../../test/api";
import { BRAND_ID } from "../../../test/factories";
import { buildMember, GOLD_LEVEL, mockLevels, mockList } from "../../../test/loyaltyFactories";
import { renderApp } from "../../../test/renderApp";

const MEMBERS_URL = `/brands/${BRAND_ID}/members`;

/** Answers with Ana only when the query parameter `name` is `value`. */
function mockFilteredMembers(name, value) {
	api.onGet(MEMBERS_URL).reply(({ params }) => {
		return [200, { items: params[name] === value ? [buildMember()] : [], nextCursor: null }];
	});
}

beforeEach(mockLevels);

test("an owner without members is offered the import", async () => {
	mockList(MEMBERS_URL, []);
	await renderApp({ route: "Members" });

	expect(await screen.findByText("No members yet")).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Import members" })).toBeOnTheScreen();
});

test("choosing a level filters the list", async () => {
	mockFilteredMembers("levelId", GOLD_LEVEL.id);
	const { user } = await renderApp({ role: "cashier", route: "Members" });

	await user.press(await screen.findByRole("button", { name: "Level" }));
	await user.press(await screen.findByRole("radio", { name: /Gold/ }));

	expect(await screen.findByText("Ana Ruiz")).toBeOnTheScreen();
});

test("a segment's list offers to send it a coupon", async () => {
	mockFilteredMembers("segment", "at_risk");
	await renderApp({ route: "MemberList", params: { segment: "at_risk" } });

	expect(await screen.findByText("Ana Ruiz")).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Send them a coupon" })).toBeOnTheScreen();
});
