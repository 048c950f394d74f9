const { createEmail } = require("../../support/accounts");
const { scene } = require("../scene");

const pressButton = (page, name) => page.getByRole("button", { name }).click();

scene("account", { path: "/account" }, ({ page, t }) =>
	page.getByText(t("account:preferences")).waitFor(),
);

scene("account-change-password", { path: "/account" }, async ({ page, t }) => {
	await pressButton(page, t("account:change.title"));
	await page.getByLabel(t("account:change.currentPassword")).click();
});

scene("forgot-password", { role: null, path: "/forgot-password" }, ({ page, t }) =>
	page.getByText(t("account:forgot.heading")).waitFor(),
);

scene("reset-password", { role: null, path: "/forgot-password" }, async ({ page, t }) => {
	await page.getByRole("textbox", { name: t("auth:email") }).fill(createEmail());
	await pressButton(page, t("account:forgot.submit"));
	await page.getByText(t("account:reset.sentHeading")).waitFor();
});

scene("plan", { path: "/plan" }, ({ page, t }) =>
	page.getByText(t("account:plan.current")).waitFor(),
);

scene("plan-failed", { path: "/plan" }, async ({ page, t }) => {
	await page.getByText(t("account:plan.current")).waitFor();
	await page.evaluate(() => globalThis.fakes.billing.configure({ outcome: "failure" }));
	await pressButton(page, t("account:plan.choose", { name: "Growth" }));
	await page.getByText(t("account:plan.failed.purchase")).waitFor();
});
