const {
	addToCart,
	expectReceipt,
	getCartBar,
	getConfirmButton,
	openPayment,
} = require("./support/counter");
const { expect, openFromMore, openTab, test } = require("./support/fixtures");

function addMember(shop, name = "Ana Ruiz", phone = "5550001") {
	return shop.api.post(`/brands/${shop.brand.id}/members`, { name, phone });
}

/** Distributes a 10% coupon with a minimum spend of 500, and returns the issue of `member`. */
async function issueCoupon(shop, member) {
	const coupon = await shop.api.post(`/brands/${shop.brand.id}/coupons`, {
		title: "Spring offer",
		kind: "percent",
		value: 10,
		minSpend: 500,
		validFrom: "2020-01-01",
		validTo: "2099-12-31",
	});
	await shop.api.post(`/coupons/${coupon.id}/distribute`, { audience: "all" });
	const { items } = await shop.api.get(`/members/${member.id}/coupon-issues`);
	return items[0];
}

/** Adds two lattes, attaches the member whose phone has 0001, and returns the open cart. */
async function fillCart(page) {
	await openTab(page, "POS");
	await addToCart(page, "Latte", 2);
	await page.getByRole("button", { name: "Add member" }).click();
	const picker = page.getByRole("dialog", { name: "Find a member" });
	await expect(picker.getByText("Ben Ito")).toBeVisible();
	await picker.getByRole("searchbox").fill("0001");
	await expect(picker.getByText("Ben Ito")).toBeHidden();
	await picker.getByRole("button", { name: /Ana Ruiz/ }).click();
	await getCartBar(page).click();
	return page.getByRole("dialog", { name: "Cart" });
}

async function payCart(page) {
	await openPayment(page);
	await getConfirmButton(page).click();
	await expectReceipt(page, 1);
}

async function openProfileTab(page, member, tabName) {
	await page.goto(`/members/${member.id}`);
	await page.getByRole("radio", { name: tabName }).click();
}

test("a 10% coupon takes 90 off a cart of 900 and is then used", async ({ shop, openApp }) => {
	await shop.addItem();
	await addMember(shop, "Ben Ito", "5550002");
	const member = await addMember(shop);
	await issueCoupon(shop, member);
	const page = await openApp(shop.owner);

	const cart = await fillCart(page);
	await cart.getByRole("button", { name: /Apply a coupon/ }).click();
	await page.getByRole("radio", { name: /Spring offer/ }).click();

	await expect(cart.getByText("−$0.90")).toBeVisible();
	await expect(cart.getByText("$8.10")).toBeVisible();
	await payCart(page);
	await openProfileTab(page, member, "Coupons");
	await expect(page.getByText("Used", { exact: true })).toBeVisible();
});

test("a cashier's cancellation returns the coupon and adds no revenue", async ({
	shop,
	openApp,
}) => {
	const item = await shop.addItem();
	const member = await addMember(shop);
	const issue = await issueCoupon(shop, member);
	await shop.addOrder({ item, qty: 3, status: "completed" });
	const couponFields = { memberId: member.id, couponIssueId: issue.id, expectedTotal: 810 };
	await shop.addOrder({ item, qty: 2, ...couponFields });
	const page = await openApp(await shop.addStaff("cashier"));

	await openTab(page, "Orders");
	await page.getByRole("button", { name: /Ana Ruiz/ }).click();
	await page.getByRole("button", { name: "Cancel order" }).click();
	await page.getByRole("textbox", { name: "Reason" }).fill("Customer left");
	await page.getByRole("button", { name: "Confirm cancellation" }).click();

	await expect(page.getByText("The order was cancelled")).toBeVisible();
	await openProfileTab(page, member, "Orders");
	await expect(page.getByRole("button", { name: /Latte.*Cancelled/ })).toBeVisible();
	await page.getByRole("radio", { name: "Coupons" }).click();
	await expect(page.getByText("Issued", { exact: true })).toBeVisible();
	await page.goto("/");
	await expect(page.getByText("$13.50").first()).toBeVisible();
	expect((await shop.api.get(`/stores/${shop.store.id}/home`)).sales.revenue).toBe(1350);
});

test("a member found by 0001 earns points when the order completes", async ({ shop, openApp }) => {
	await shop.addItem();
	await addMember(shop, "Ben Ito", "5550002");
	const member = await addMember(shop);
	const page = await openApp(shop.owner);

	const cart = await fillCart(page);
	await expect(cart.getByText("Ana Ruiz")).toBeVisible();
	await payCart(page);
	await openProfileTab(page, member, "Points");
	await expect(page.getByText("No points yet")).toBeVisible();

	const kitchenPage = await openApp(shop.owner);
	await openFromMore(kitchenPage, "Kitchen");
	await kitchenPage.getByRole("button", { name: /^Start/ }).click();
	await kitchenPage.getByRole("button", { name: /^Finish/ }).click();

	// The undo period and one poll pass first.
	await expect(page.getByText("9 points")).toBeVisible({ timeout: 20_000 });
	await expect(page.getByText("+9")).toBeVisible();
});

test("a new coupon is sent to a chosen member only", async ({ shop, openApp }) => {
	await addMember(shop, "Ben Ito", "5550002");
	const member = await addMember(shop);
	const page = await openApp(shop.owner);

	await openFromMore(page, "Coupons");
	await page.getByRole("button", { name: "New coupon" }).click();
	await page.getByRole("textbox", { name: "Title" }).fill("Birthday treat");
	await page.getByRole("textbox", { name: "Percent off" }).fill("15");
	await page.getByRole("button", { name: "Save" }).click();
	await page.getByRole("button", { name: "Send to members" }).click();
	await expect(page.getByText("2 recipients")).toBeVisible();
	await page.getByRole("radio", { name: "Chosen members" }).click();
	await page.getByRole("checkbox", { name: /Ana Ruiz/ }).click();
	await page.getByRole("button", { name: "Done" }).click();
	await page.getByRole("button", { name: "Send to 1 member" }).click();

	await expect(page.getByText("Sent to 1 member")).toBeVisible();
	await openProfileTab(page, member, "Coupons");
	await expect(page.getByText("Birthday treat")).toBeVisible();
});

test("a cashier enrols a member without leaving the sale", async ({ shop, openApp }) => {
	await shop.addItem();
	const page = await openApp(await shop.addStaff("cashier"));

	await openTab(page, "POS");
	await addToCart(page, "Latte");
	await page.getByRole("button", { name: "Add member" }).click();
	await page.getByRole("searchbox", { name: "Name or phone" }).fill("555 0003");
	await page.getByRole("button", { name: "New member" }).click();
	await page.getByRole("textbox", { name: "Name", exact: true }).fill("Noor Haddad");
	await page.getByRole("button", { name: "Save" }).click();
	await getCartBar(page).click();

	await expect(page.getByRole("dialog", { name: "Cart" }).getByText("Noor Haddad")).toBeVisible();
});
