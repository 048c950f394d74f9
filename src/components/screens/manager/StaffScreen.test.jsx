import { fireEvent, screen } from "@testing-library/react-native";

import { api, getRequestBodies } from "../../../../test/api";
import { BRAND_ID, buildStore, buildUser, STORE_ID } from "../../../../test/factories";
import { getButton } from "../../../../test/queries";
import { renderApp, setOnline } from "../../../../test/renderApp";
import useSessionStore from "../../../stores/useSessionStore";

jest.useFakeTimers();

const STORES = [buildStore(), buildStore({ id: "store-2", name: "Old Town" })];

function buildStaffMember(fields) {
	return {
		id: "staff-2",
		name: "Noor Haddad",
		email: "noor@example.com",
		role: "cashier",
		storeIds: [STORE_ID],
		canSeeProfit: false,
		status: "active",
		invitationExpiresAt: null,
		...fields,
	};
}

const OWNER = buildStaffMember({ id: "staff-1", name: "Maya Ortiz", role: "owner", storeIds: [] });
const EXPIRED_INVITATION = buildStaffMember({
	name: null,
	status: "invited",
	invitationExpiresAt: "2026-03-10T12:00:00Z",
});

function mockStaff(...members) {
	api.onGet(`/brands/${BRAND_ID}/staff`).reply(200, { items: [OWNER, ...members] });
}

async function renderStaff(...members) {
	mockStaff(...members);
	useSessionStore.setState({ storeId: STORE_ID });
	const result = await renderApp({ route: "Staff", currentUser: buildUser({ stores: STORES }) });
	await screen.findByText("Owner · All stores");
	return result;
}

test("invites with a role and stores, and lists the invitation", async () => {
	const { user } = await renderStaff();
	api.onPost("/staff/invite").reply(201, EXPIRED_INVITATION);
	mockStaff(EXPIRED_INVITATION);

	await user.press(getButton("Invite staff"));
	await user.paste(screen.getByLabelText("E-mail"), "noor@example.com");
	await user.press(screen.getByRole("checkbox", { name: "Old Town" }));
	await user.press(screen.getByRole("radio", { name: "Español" }));
	await user.press(getButton("Send invitation"));

	expect(await screen.findByText("Invited · 1")).toBeOnTheScreen();
	expect(getRequestBodies("post", "/staff/invite")).toEqual([
		{
			brandId: BRAND_ID,
			email: "noor@example.com",
			role: "cashier",
			storeIds: [STORE_ID, "store-2"],
			canSeeProfit: false,
			language: "es",
		},
	]);
});

test("shows the server's error at the field and keeps what was typed", async () => {
	const fields = { email: { code: "already_staff" } };
	api.onPost("/staff/invite").reply(422, { code: "validation_failed", fields });
	const { user } = await renderStaff();

	await user.press(getButton("Invite staff"));
	await user.paste(screen.getByLabelText("E-mail"), "noor@example.com");
	await user.press(getButton("Send invitation"));

	expect(await screen.findByText(/already on your staff/)).toBeOnTheScreen();
	expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("noor@example.com");
});

test("requires at least one store", async () => {
	const { user } = await renderStaff(buildStaffMember());

	await user.press(getButton(/Noor Haddad/));
	await user.press(screen.getByRole("checkbox", { name: "Harbor Street" }));
	await user.press(getButton("Save"));

	expect(await screen.findByText("Choose at least one store")).toBeOnTheScreen();
});

test("grants a manager profit access", async () => {
	api.onPatch("/staff/staff-2").reply(200, {});
	const { user } = await renderStaff(buildStaffMember({ role: "manager" }));

	await user.press(getButton(/Noor Haddad/));
	await user.press(screen.getByRole("switch", { name: "Can see profit" }));
	await user.press(getButton("Save"));

	expect(await screen.findByText("Access updated")).toBeOnTheScreen();
	expect(getRequestBodies("patch", "/staff/staff-2")).toEqual([
		{ role: "manager", storeIds: [STORE_ID], canSeeProfit: true },
	]);
});

test("resends an expired invitation", async () => {
	api.onPost("/staff/staff-2/resend").reply(200, {});
	const { user } = await renderStaff(EXPIRED_INVITATION);

	await user.press(getButton(/Expired/));
	await user.press(getButton("Resend invitation"));

	expect(await screen.findByText("Invitation sent to noor@example.com")).toBeOnTheScreen();
});

test("revokes access after a confirmation", async () => {
	api.onPost("/staff/staff-2/revoke").reply(200, {});
	const { user } = await renderStaff(buildStaffMember());
	mockStaff(buildStaffMember({ status: "revoked" }));

	await user.press(getButton(/Noor Haddad/));
	await user.press(getButton("Revoke access"));
	await screen.findByText("Revoke access for Noor Haddad?");
	await fireEvent.press(screen.getAllByRole("button", { name: "Revoke access" }).at(-1));

	expect(await screen.findByText("Revoked · 1")).toBeOnTheScreen();
});

test("offers to invite a revoked person again", async () => {
	const { user } = await renderStaff(buildStaffMember({ status: "revoked" }));

	await user.press(getButton(/Noor Haddad/));

	expect(screen.getByText("Invite again")).toBeOnTheScreen();
	expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("noor@example.com");
});

test("disables inviting while offline", async () => {
	await renderStaff();

	await setOnline(false);

	expect(getButton("Invite staff")).toBeDisabled();
});
