const { expect } = require("./fixtures");

/** Taps the POS tile of the item `name`, `qty` times. */
async function addToCart(page, name, qty = 1) {
	for (let count = 0; count < qty; count += 1) {
		await page.getByRole("button", { name: new RegExp(`^${name},`) }).click();
	}
}

function getCartBar(page) {
	return page.getByRole("button", { name: /^Open cart/ });
}

function getConfirmButton(page) {
	return page.getByRole("button", { name: "Confirm payment" });
}

/** Opens Payment from POS or from the cart sheet, and waits until its prices are current. */
async function openPayment(page) {
	await page.getByRole("button", { name: "Checkout", exact: true }).last().click();
	await expect(getConfirmButton(page)).toBeEnabled();
}

/** Types `digits`, in minor units, on the keypad of Payment. */
async function typeAmount(page, digits) {
	for (const digit of digits) {
		await page.getByRole("button", { name: digit, exact: true }).click();
	}
}

function expectReceipt(page, pickupNumber) {
	return expect(
		page.getByRole("group", { name: `Pickup number ${pickupNumber}`, exact: true }),
	).toBeVisible();
}

module.exports = {
	addToCart,
	expectReceipt,
	getCartBar,
	getConfirmButton,
	openPayment,
	typeAmount,
};
