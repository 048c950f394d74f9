import { screen, waitFor } from "@testing-library/react-native";

import { api } from "../../../test/api";
import { BRAND_ID } from "../../../test/factories";
import { buildMember } from "../../../test/loyaltyFactories";
import { renderInApp } from "../../../test/renderApp";
import MemberPickerSheet from "./MemberPickerSheet";

const MEMBERS_URL = `/brands/${BRAND_ID}/members`;
const ana = buildMember();

async function searchInPicker(search) {
	api.onGet(MEMBERS_URL).reply(({ params }) => {
		return [200, { items: params.search === "0001" ? [ana] : [], nextCursor: null }];
	});
	const onSelect = jest.fn();
	const { user } = await renderInApp(
		<MemberPickerSheet onSelect={onSelect} onClose={jest.fn()} />,
		{
			role: "cashier",
		},
	);
	await user.paste(await screen.findByLabelText("Name or phone"), search);
	return { user, onSelect };
}

async function enrolBen(user) {
	await user.press(screen.getByRole("button", { name: "New member" }));
	await user.paste(await screen.findByLabelText("Name"), "Ben");
	await user.press(screen.getByRole("button", { name: "Save" }));
}

test("a member found by phone digits is selected", async () => {
	const { user, onSelect } = await searchInPicker("0001");

	await user.press(await screen.findByRole("button", { name: /120 points/ }));

	expect(onSelect).toHaveBeenCalledWith(ana);
});

test("an unknown phone is enrolled and selected", async () => {
	const ben = buildMember({ name: "Ben", phone: "5550002" });
	api.onPost(MEMBERS_URL, { name: "Ben", phone: "5550002" }).reply(201, ben);
	const { user, onSelect } = await searchInPicker("5550002");

	await enrolBen(user);

	await waitFor(() => expect(onSelect).toHaveBeenCalledWith(ben));
});

test("a duplicate phone is shown on its field and selects nobody", async () => {
	const fields = { phone: { code: "duplicate_phone" } };
	api.onPost(MEMBERS_URL).reply(422, { code: "validation_failed", fields });
	const { user, onSelect } = await searchInPicker("5550001");

	await enrolBen(user);

	expect(await screen.findByText("Another member already has this phone number")).toBeOnTheScreen();
	expect(onSelect).not.toHaveBeenCalled();
});
