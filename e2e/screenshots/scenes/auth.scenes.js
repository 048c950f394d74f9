const { signUp } = require("../../support/accounts");
const { scene } = require("../scene");

scene("sign-in", { role: null }, ({ page, t }) =>
	page.getByText(t("auth:signIn.tagline")).waitFor(),
);

scene("sign-up-errors", { role: null, path: "/sign-up" }, async ({ page, t }) => {
	await page.getByRole("button", { name: t("auth:signUp.submit"), exact: true }).click();
	await page.getByRole("alert").first().waitFor();
});

scene("create-brand", { createAccount: signUp }, ({ page, t }) =>
	page.getByText(t("auth:createBrand.timeZoneHint")).waitFor(),
);

scene("store-picker", { path: "/stores" }, ({ page, t }) =>
	page.getByText(t("auth:storePicker.title")).waitFor(),
);
