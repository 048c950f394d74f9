const { createShop } = require("../../support/accounts");
const { addToCart } = require("../../support/counter");
const { openFromMore, openTab, setApiReachable } = require("../../support/fixtures");
const { loadStateScenes } = require("../loadStates");
const { LONG_NAMES, createLongNameOwner } = require("../longNames");
const { showCart } = require("../posSteps");
const { scene } = require("../scene");

const EMPTY_BRAND = { createAccount: async () => (await createShop()).owner };
const LONG_NAME_BRAND = { createAccount: createLongNameOwner };

async function chooseMember(page, t) {
	await page.getByRole("searchbox", { name: t("members:search") }).fill("Ana Ruiz");
	await page.getByRole("button", { name: /Ana Ruiz/ }).click();
}

async function openProfile(page, t) {
	await chooseMember(page, t);
	await page.getByText(t("members:profile.averageOrder")).waitFor();
}

async function openProfileTab(page, t, tabName) {
	await openProfile(page, t);
	const tab = page.getByRole("radio", { name: t(`members:profile.tabs.${tabName}`) });
	await tab.click();
	await page.waitForLoadState("networkidle");
	await tab.evaluate((element) => element.scrollIntoView({ block: "start" }));
}

async function openCoupon(page, t, title) {
	await page.getByRole("button", { name: new RegExp(title) }).click();
	await page.getByText(t("coupons:detail.discount")).waitFor();
}

async function openMemberPicker(page, t) {
	await openTab(page, t("common:tabs.Pos"));
	await addToCart(page, "Croissant", 2);
	await page
		.getByRole("button", { name: t("pos:member.add") })
		.first()
		.click();
}

scene("members", { role: "cashier", path: "/members" }, async ({ page }) => {
	await page.getByText("555-01").first().waitFor();
});

scene("members-empty", { ...EMPTY_BRAND, path: "/members" }, async ({ page, t }) => {
	await page.getByText(t("members:empty.title")).waitFor();
});

scene("member-offline", { path: "/members" }, async ({ page, t }) => {
	await page.getByText("555-01").first().waitFor();
	await setApiReachable(page, false);
	await page.getByText("555-01").first().click();
	await page.getByRole("button", { name: t("common:actions.retry") }).waitFor();
});

scene("member-profile", { path: "/members" }, ({ page, t }) => openProfile(page, t));

scene("member-points", { path: "/members" }, ({ page, t }) => openProfileTab(page, t, "points"));

scene("member-coupons", { path: "/members" }, ({ page, t }) => openProfileTab(page, t, "coupons"));

scene("member-give-coupon", { path: "/members" }, async ({ page, t }) => {
	await openProfileTab(page, t, "coupons");
	await page.getByRole("button", { name: t("coupons:give.title") }).click();
	await page.getByRole("button", { name: /We miss you/ }).hover();
});

scene("member-editor", { path: "/members" }, async ({ page, t }) => {
	await openProfile(page, t);
	await page.getByRole("button", { name: t("members:editMember") }).click();
	await page.getByRole("button", { name: t("members:erase.action") }).hover();
});

scene("member-picker", { role: "cashier" }, async ({ page, t }) => {
	await openMemberPicker(page, t);
	await page.getByText("555-01").first().hover();
});

scene("coupon-picker", { role: "cashier" }, async ({ page, t }) => {
	await openMemberPicker(page, t);
	await chooseMember(page, t);
	await showCart(page, t, 2);
	await page.getByRole("button", { name: t("pos:coupon.apply") }).click();
	await page.getByText(t("coupons:rewards.title")).hover();
});

scene("levels", { path: "/levels" }, ({ page }) => page.getByText("Platinum").waitFor());

scene("coupons", { path: "/coupons" }, ({ page }) => page.getByText("Bring a friend").waitFor());

scene("coupons-empty", { ...EMPTY_BRAND, path: "/coupons" }, async ({ page, t }) => {
	await page.getByText(t("coupons:empty.title")).waitFor();
});

scene("coupon-detail", { path: "/coupons" }, ({ page, t }) =>
	openCoupon(page, t, "Members' month"),
);

scene("coupon-editor", { path: "/coupons" }, async ({ page, t }) => {
	await page.getByRole("button", { name: t("coupons:newCoupon") }).click();
	await page.getByRole("textbox", { name: t("coupons:form.percent") }).fill("120");
	await page.getByRole("button", { name: t("common:actions.save") }).click();
	await page.getByText(t("coupons:errors.fields.invalid_percent")).waitFor();
});

scene("coupon-distribution", { path: "/coupons" }, async ({ page, t }) => {
	await openCoupon(page, t, "We miss you");
	await page.getByRole("button", { name: t("coupons:distribute.title") }).click();
	await page.getByRole("radio", { name: t("coupons:distribute.audiences.segment") }).click();
	await page.getByText(t("coupons:distribute.final")).hover();
});

scene("members-long-names", { ...LONG_NAME_BRAND, path: "/members" }, ({ page }) =>
	page.getByText(LONG_NAMES.member).waitFor(),
);

scene("member-long-names", { ...LONG_NAME_BRAND, path: "/members" }, async ({ page, t }) => {
	await page.getByText(LONG_NAMES.member).click();
	await page.getByText(t("members:profile.averageOrder")).waitFor();
});

scene("level-editor", { path: "/levels" }, async ({ page, t }) => {
	await page.getByRole("button", { name: /Platinum/ }).click();
	await page.getByRole("button", { name: t("common:actions.save") }).hover();
});

scene("levels-long-names", { ...LONG_NAME_BRAND, path: "/levels" }, ({ page }) =>
	page.getByText(LONG_NAMES.level).waitFor(),
);

scene("coupons-long-names", { ...LONG_NAME_BRAND, path: "/coupons" }, ({ page }) =>
	page.getByText(LONG_NAMES.coupon).waitFor(),
);

scene("coupon-long-names", { ...LONG_NAME_BRAND, path: "/coupons" }, ({ page, t }) =>
	openCoupon(page, t, LONG_NAMES.coupon),
);

loadStateScenes("members", { request: /\/members$/ }, ({ page, t }) =>
	openFromMore(page, t("members:title")),
);

loadStateScenes("levels", { request: /\/levels$/ }, ({ page, t }) =>
	openFromMore(page, t("members:levels.title")),
);

loadStateScenes("coupons", { request: /\/coupons$/ }, ({ page, t }) =>
	openFromMore(page, t("coupons:title")),
);
