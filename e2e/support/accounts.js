const { randomUUID } = require("node:crypto");

const logins = require("../../dev/logins.json");
const { runServerModule, stack } = require("./stack");

const PASSWORD = "correct horse battery";

/** Returns `{ get, post, put, patch, delete }`, which resolve to the body and throw on an error. */
function createApiClient(token) {
	const createMethod = (method) => async (path, body) => {
		const response = await fetch(stack.apiUrl + path, {
			method,
			headers: {
				"Content-Type": "application/json",
				"Idempotency-Key": randomUUID(),
				...(token && { Authorization: `Bearer ${token}` }),
			},
			body: JSON.stringify(body),
		});
		const text = await response.text();
		if (!response.ok) {
			throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
		}
		return text ? JSON.parse(text) : null;
	};
	const methods = ["get", "post", "put", "patch", "delete"];
	return Object.fromEntries(methods.map((name) => [name, createMethod(name.toUpperCase())]));
}

function createEmail() {
	return `user-${randomUUID().slice(0, 8)}@example.com`;
}

async function authenticate(path, credentials) {
	const { accessToken } = await createApiClient().post(path, credentials);
	return { ...credentials, token: accessToken, api: createApiClient(accessToken) };
}

/** Returns an account: `{ name, email, password, token, api }`. */
function signUp({ name = "Maya Ortiz", email = createEmail() } = {}) {
	return authenticate("/auth/signup", { name, email, password: PASSWORD });
}

function signIn({ email, password }) {
	return authenticate("/auth/login", { email, password });
}

/** Returns the demo's account of `role`, with its `brand` and its first store's `storeId`. */
async function signInToDemo(role) {
	const { email } = logins.users.find((user) => user.role === role);
	const account = await signIn({ email, password: logins.password });
	const { memberships } = await account.api.get("/auth/me");
	return { ...account, brand: memberships[0].brand, storeId: memberships[0].stores[0].id };
}

/** Creates an owner with an empty brand, and returns functions that fill it through the API. */
async function createShop({ currency = "USD", timezone = "America/New_York" } = {}) {
	const owner = await signUp();
	const { api } = owner;
	const brand = await api.post("/brands", {
		name: "Harbor Coffee",
		currency,
		store: { name: "Harbor Street", timezone },
	});
	const [store] = brand.stores;
	const categoryIds = new Map();

	async function addItem({ category = "Drinks", ...fields } = {}) {
		if (!categoryIds.has(category)) {
			const { id } = await api.post(`/brands/${brand.id}/categories`, { name: category });
			categoryIds.set(category, id);
		}
		const item = { categoryId: categoryIds.get(category), name: "Latte", price: 450, cost: 120 };
		return api.post(`/brands/${brand.id}/menu-items`, { ...item, ...fields });
	}

	function addTable(fields) {
		const table = { label: "T1", seats: 4, area: "Main room", ...fields };
		return api.post(`/stores/${store.id}/tables`, table);
	}

	async function addStaff(role, name = "Sam Rivera") {
		const account = await signUp({ name });
		await runServerModule("dev.add_staff", brand.id, account.email, role);
		return { ...account, storeId: store.id };
	}

	/** Sells `qty` of `item` for cash, and advances the order to `status`. */
	async function addOrder({ item, qty = 1, status = "pending", ...fields }) {
		const total = fields.expectedTotal ?? item.price * qty;
		let order = await api.post("/orders", {
			storeId: store.id,
			type: "takeout",
			lines: [{ menuItemId: item.id, qty }],
			tenders: [{ method: "cash", amount: total }],
			expectedTotal: total,
			...fields,
		});
		while (order.status !== status) {
			order = await api.post(`/orders/${order.id}/status`, {
				status: order.status === "pending" ? "in_progress" : "completed",
				expectedStatus: order.status,
			});
		}
		return order;
	}

	const shopOwner = { ...owner, storeId: store.id };
	return { owner: shopOwner, api, brand, store, addItem, addTable, addStaff, addOrder };
}

module.exports = { createEmail, createShop, signInToDemo, signUp };
