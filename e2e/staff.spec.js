const { createEmail, createShop, signUp } = require("./support/accounts");
const { addToCart, expectReceipt, getConfirmButton, openPayment } = require("./support/counter");
const { expect, getButton, openFromMore, openTab, test } = require("./support/fixtures");
const { inviteStaff, readEmailLink } = require("./support/invitations");

const NEW_PASSWORD = "a brand new password";

const getField = (page, name) => page.getByRole("textbox", { name, exact: true });

test("an invited cashier accepts from the e-mail, sells, is revoked and lands on Sign in", async ({
	shop,
	openApp,
}) => {
	const email = createEmail();
	await shop.addItem({ name: "Latte" });
	const owner = await openApp(shop.owner);
	await openFromMore(owner, "Staff");
	await getButton(owner, "Invite staff").click();
	await getField(owner, "E-mail").fill(email);
	await getButton(owner, "Send invitation").click();
	await expect(owner.getByText(`Invitation sent to ${email}`)).toBeVisible();

	const cashier = await openApp(null, { path: (await readEmailLink(email)).path });
	await expect(cashier.getByText("Cashier · Harbor Street")).toBeVisible();
	await getField(cashier, "Your name").fill("Noor Haddad");
	await getField(cashier, "Password").fill(NEW_PASSWORD);
	await getButton(cashier, "Create account and join").click();

	await openTab(cashier, "POS");
	await addToCart(cashier, "Latte");
	await openPayment(cashier);
	await getConfirmButton(cashier).click();
	await expectReceipt(cashier, 1);

	await getButton(owner, "Back").click();
	await openFromMore(owner, "Staff");
	await owner.getByRole("button", { name: /Noor Haddad/ }).click();
	await getButton(owner, "Revoke access").click();
	await getButton(owner.getByRole("alertdialog"), "Revoke access").click();
	await expect(owner.getByText("Revoked · 1")).toBeVisible();

	await expect(getButton(cashier, "Sign in")).toBeVisible();
});

test("a signed-in user with no brand joins with a pasted code", async ({ shop, openApp }) => {
	const account = await signUp();
	await inviteStaff(shop, { email: account.email, role: "kitchen" });
	const page = await openApp(account);

	await getButton(page, "I have an invitation").click();
	await getField(page, "Invitation code").fill((await readEmailLink(account.email)).token);
	await getButton(page, "Continue").click();
	await getButton(page, "Accept invitation").click();

	await expect(page.getByRole("tab", { name: "Kitchen" })).toBeVisible();
});

test("a link that opens under another account leads to the invited one", async ({
	shop,
	openApp,
}) => {
	const { owner: invitee } = await createShop();
	await inviteStaff(shop, { email: invitee.email, role: "kitchen" });
	const page = await openApp(shop.owner, { path: (await readEmailLink(invitee.email)).path });

	await getButton(page, "Sign out and continue").click();
	await getField(page, "Password").fill(invitee.password);
	await getButton(page, "Sign in and join").click();

	await expect(page.getByRole("tab", { name: "Kitchen" })).toBeVisible();
});

test("a password is reset from the e-mail, which signs other devices out", async ({
	shop,
	openApp,
}) => {
	const { email } = shop.owner;
	const otherDevice = await openApp(shop.owner);
	const page = await openApp(null);
	await getField(page, "E-mail").fill(email);
	await getButton(page, "Forgot your password?").click();
	await getButton(page, "Send reset e-mail").click();
	await expect(page.getByText("Check your inbox")).toBeVisible();

	await page.goto((await readEmailLink(email)).path);
	await getField(page, "New password").fill(NEW_PASSWORD);
	await getButton(page, "Save new password").click();
	await getField(page, "E-mail").fill(email);
	await getField(page, "Password").fill(NEW_PASSWORD);
	await getButton(page, "Sign in").click();

	await expect(page.getByText("Revenue today")).toBeVisible();
	await expect(getButton(otherDevice, "Sign in")).toBeVisible();
});
