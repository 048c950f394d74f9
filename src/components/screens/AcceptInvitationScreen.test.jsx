import { screen } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";

import { api, getRequestBodies } from "../../../test/api";
import { buildUser, STORE_ID } from "../../../test/factories";
import { findButton } from "../../../test/queries";
import { renderApp } from "../../../test/renderApp";

const PREVIEW_URL = "/staff/preview-invitation";
const INVALID_TOKEN = {
	code: "validation_failed",
	fields: { token: { code: "invitation_invalid" } },
};
const LINK_OPTIONS = { route: "AcceptInvitation", params: { token: "abc" } };

function mockInvitation(fields) {
	api.onPost(PREVIEW_URL).reply(200, {
		brandName: "Harbor Coffee",
		storeNames: ["Harbor Street"],
		email: "maya@example.com",
		role: "cashier",
		hasAccount: true,
		...fields,
	});
	api.onPost("/staff/accept").reply(200, { storeIds: [STORE_ID] });
}

async function signUpFromLink(options) {
	api.onPost("/auth/signup").reply(201, { accessToken: "new-token" });
	const { user } = await renderApp({ role: null, ...LINK_OPTIONS, ...options });
	await user.paste(await screen.findByLabelText("Your name"), "Maya Ortiz");
	await user.paste(screen.getByLabelText("Password"), "long enough");
	await user.press(await findButton("Create account and join"));
}

test("a new user signs up with the invited address and lands in the store", async () => {
	mockInvitation({ hasAccount: false });

	await signUpFromLink();

	expect(await screen.findByText("Revenue today")).toBeOnTheScreen();
	expect(getRequestBodies("post", "/auth/signup")[0].email).toBe("maya@example.com");
	const acceptance = api.history.post.find(({ url }) => url === "/staff/accept");
	expect(acceptance.headers.Authorization).toBe("Bearer new-token");
});

test("when only accepting fails, the new user can accept again without signing up again", async () => {
	mockInvitation({ hasAccount: false });
	api.onPost("/staff/accept").timeout();

	await signUpFromLink({ currentUser: buildUser({ memberships: [] }) });

	expect(await findButton("Accept invitation")).toBeOnTheScreen();
});

test("a signed-in user with no brand accepts and lands in the store", async () => {
	mockInvitation();
	const { user } = await renderApp({
		...LINK_OPTIONS,
		currentUser: buildUser({ memberships: [] }),
	});
	api.onGet("/auth/me").reply(200, buildUser({ role: "cashier" }));

	await user.press(await findButton("Accept invitation"));

	expect(await screen.findByText("Revenue today")).toBeOnTheScreen();
});

test("another account is told so, and keeps the invitation through signing out", async () => {
	mockInvitation({ email: "noor@example.com" });
	const { user } = await renderApp(LINK_OPTIONS);
	expect(await screen.findByText(/is for noor@example.com/)).toBeOnTheScreen();

	await user.press(await findButton("Sign out and continue"));

	expect(await findButton("Sign in and join")).toBeOnTheScreen();
});

test("the e-mail's link opens the invitation on a cold start", async () => {
	mockInvitation();
	getLinkingURL.mockReturnValueOnce("ambertill://invite?token=abc");

	await renderApp({ role: null });

	expect(await findButton("Sign in and join")).toBeOnTheScreen();
	expect(getRequestBodies("post", PREVIEW_URL)).toEqual([{ token: "abc" }]);
});

test("a pasted link works as a code", async () => {
	mockInvitation();
	const { user } = await renderApp({ role: null, route: "AcceptInvitation" });

	await user.paste(screen.getByLabelText("Invitation code"), " ambertill://invite?token=a-B_c\n");
	await user.press(await findButton("Continue"));

	expect(await screen.findByText("Cashier · Harbor Street")).toBeOnTheScreen();
	expect(getRequestBodies("post", PREVIEW_URL)).toEqual([{ token: "a-B_c" }]);
});

test("a wrong code gets an error at its field", async () => {
	api.onPost(PREVIEW_URL).reply(422, INVALID_TOKEN);
	const { user } = await renderApp({ role: null, route: "AcceptInvitation" });

	await user.paste(screen.getByLabelText("Invitation code"), "wrong");
	await user.press(await findButton("Continue"));

	expect(await screen.findByText(/^This code is wrong/)).toBeOnTheScreen();
});

test("an expired link offers to enter another code", async () => {
	api.onPost(PREVIEW_URL).reply(422, INVALID_TOKEN);
	const { user } = await renderApp({ role: null, ...LINK_OPTIONS });

	await user.press(await findButton("Enter another code"));

	expect(await screen.findByLabelText("Invitation code")).toBeOnTheScreen();
});
