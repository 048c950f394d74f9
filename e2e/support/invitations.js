const { createEmail } = require("./accounts");
const { waitForEmail } = require("./fixtures");

/** Reads the newest e-mail to `address`. `path` opens its deep link in the preview. */
async function readEmailLink(address) {
	const { text } = await waitForEmail(address);
	const [, path, token] = text.match(/ambertill:\/(\/[a-z-]+\?token=(\S+))/);
	return { path, token };
}

/** Invites a cashier to the store of `shop` through the API, and returns the staff member. */
function inviteStaff(shop, fields) {
	return shop.api.post("/staff/invite", {
		brandId: shop.brand.id,
		email: createEmail(),
		role: "cashier",
		storeIds: [shop.store.id],
		...fields,
	});
}

module.exports = { inviteStaff, readEmailLink };
