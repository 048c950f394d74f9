const { createShop } = require("../../support/accounts");
const { openFromMore } = require("../../support/fixtures");
const { inviteStaff, readEmailLink } = require("../../support/invitations");
const { loadStateScenes } = require("../loadStates");
const { LONG_NAMES, createLongNameShop } = require("../longNames");
const { scene } = require("../scene");

const INVITED_EMAIL = "noor.haddad@example.com";

async function createOwnerWithTeam() {
	const shop = await createShop();
	await shop.addStaff("kitchen");
	await inviteStaff(shop, { email: INVITED_EMAIL, role: "manager", canSeeProfit: true });
	const { id } = await inviteStaff(shop, { email: "luis@example.com" });
	await shop.api.post(`/staff/${id}/revoke`);
	return shop.owner;
}

async function createOwnerWithLongNames() {
	const shop = await createLongNameShop();
	await shop.addStaff("manager", LONG_NAMES.member);
	await inviteStaff(shop, { email: "maria.de.los.angeles.fernandez.villaverde@example.com" });
	return shop.owner;
}

async function openInvitation({ page, t }) {
	const { email } = await inviteStaff(await createShop());
	await page.goto((await readEmailLink(email)).path);
	await page.getByText(t("staff:accept.invitedTo")).waitFor();
}

const pressButton = (page, name) => page.getByRole("button", { name }).click();

scene("staff", { createAccount: createOwnerWithTeam, path: "/staff" }, ({ page }) =>
	page.getByText(INVITED_EMAIL).waitFor(),
);

scene(
	"staff-empty",
	{ createAccount: async () => (await createShop()).owner, path: "/staff" },
	({ page, t }) => page.getByText(t("staff:empty.title")).waitFor(),
);

scene("staff-long-names", { createAccount: createOwnerWithLongNames, path: "/staff" }, ({ page }) =>
	page.getByText(LONG_NAMES.member).waitFor(),
);

loadStateScenes("staff", { request: /\/staff$/ }, ({ page, t }) =>
	openFromMore(page, t("staff:title")),
);

scene("staff-invite", { path: "/staff" }, async ({ page, t }) => {
	await pressButton(page, t("staff:invite.title"));
	await page
		.getByLabel(t("staff:role"), { exact: true })
		.selectOption({ label: t("common:role.manager") });
	await pressButton(page, t("staff:invite.submit"));
	await page.getByText(t("common:errors.fields.required")).waitFor();
});

scene(
	"staff-member",
	{ createAccount: createOwnerWithTeam, path: "/staff" },
	async ({ page, t }) => {
		await pressButton(page, INVITED_EMAIL);
		await page.getByRole("button", { name: t("staff:member.resend") }).click({ trial: true });
	},
);

scene("invitation-code", { role: null, path: "/invite" }, ({ page, t }) =>
	page.getByText(t("staff:accept.codeTitle")).waitFor(),
);

scene("invitation-sign-up", { role: null }, openInvitation);

scene("invitation-other-account", {}, openInvitation);

scene("invitation-invalid", { role: null, path: "/invite?token=expired" }, ({ page, t }) =>
	page.getByText(t("staff:accept.invalidTitle")).waitFor(),
);
