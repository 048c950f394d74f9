const { createShop } = require("../support/accounts");

const MAX_PRICE = 9_999_999;

/** Each name has 60 characters, the most that the API accepts. */
const LONG_NAMES = {
	store: "The Old Harbor Street Roastery, Bakery and Neighborhood Café",
	category: "Celebration cakes, tasting platters and catering for parties",
	item: "Five-tier pistachio and raspberry wedding cake with marzipan",
	optionGroup: "Decoration, delivery and assembly at the place of your party",
	choice: "Handmade sugar flowers, gold leaf and a personalized message",
	area: "Covered terrace overlooking the old harbor and the boardwalk",
	table: "The large round table beside the fireplace and the bookshelf",
	member: "María de los Ángeles Fernández-Villaverde y Castellanos Ruiz",
	level: "Founding patrons and lifelong friends of the Harbor Roastery",
	coupon: "Anniversary thank-you for the members who came the first day",
};

function addLongNameItem(shop) {
	return shop.addItem({
		category: LONG_NAMES.category,
		name: LONG_NAMES.item,
		price: MAX_PRICE,
		cost: 3_456_789,
		featured: true,
		options: [{ group: LONG_NAMES.optionGroup, choice: LONG_NAMES.choice, priceDelta: MAX_PRICE }],
	});
}

async function addLongNameLoyalty({ api, brand }) {
	const brandPath = `/brands/${brand.id}`;
	const member = await api.post(`${brandPath}/members`, {
		name: LONG_NAMES.member,
		phone: "+34 612 345 678",
	});
	await api.post(`${brandPath}/levels`, {
		name: LONG_NAMES.level,
		minSpend: MAX_PRICE,
		pointsMultiplier: "2.25",
	});
	const coupon = await api.post(`${brandPath}/coupons`, {
		title: LONG_NAMES.coupon,
		kind: "amount",
		value: 1_234_567,
		minSpend: MAX_PRICE,
		validFrom: "2025-09-01",
		validTo: "2099-12-31",
		maxIssue: 1_000_000,
		pointsCost: 250_000,
	});
	await api.post(`/coupons/${coupon.id}/distribute`, { audience: "all" });
	return member;
}

/** Returns a shop, with its `item`, `table` and `member`, of the longest names and top prices. */
async function createLongNameShop() {
	const shop = await createShop();
	await shop.api.patch(`/stores/${shop.store.id}`, { name: LONG_NAMES.store });
	const item = await addLongNameItem(shop);
	const table = await shop.addTable({ label: LONG_NAMES.table, area: LONG_NAMES.area, seats: 12 });
	const member = await addLongNameLoyalty(shop);
	await shop.addOrder({ item, qty: 12, memberId: member.id, status: "completed" });
	await shop.addOrder({ item: await shop.addItem(), status: "completed" });
	return { ...shop, item, table, member };
}

async function createLongNameOwner() {
	return (await createLongNameShop()).owner;
}

module.exports = { LONG_NAMES, createLongNameOwner, createLongNameShop };
