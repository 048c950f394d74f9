const { expect, test: baseTest } = require("@playwright/test");

const { createShop } = require("./accounts");
const { stack } = require("./stack");

function createStorageState(account, preferences) {
	const toStoredState = (state) => JSON.stringify({ state, version: 0 });
	const entries = {
		"ambertill.token": account?.token,
		"ambertill.session": account?.storeId && toStoredState({ storeId: account.storeId }),
		"ambertill.preferences": preferences && toStoredState(preferences),
	};
	const localStorage = Object.entries(entries)
		.filter(([, value]) => value)
		.map(([name, value]) => ({ name, value }));
	return { cookies: [], origins: [{ origin: stack.appUrl, localStorage }] };
}

const test = baseTest.extend({
	/** A new owner with an empty brand; see `createShop`. */
	shop: async ({}, use) => use(await createShop()),

	/**
	 * `openApp(account, { path, preferences, beforeLoad, ...contextOptions })` opens the app on a new
	 * device, signed in as `account` or signed out for null. `beforeLoad(page)` can intercept the
	 * first requests. An uncaught error fails the test.
	 */
	openApp: async ({ browser }, use) => {
		const contexts = [];
		const pageErrors = [];

		await use(async (account, { path = "/", preferences, beforeLoad, ...contextOptions } = {}) => {
			const storageState = createStorageState(account, preferences);
			const context = await browser.newContext({ storageState, ...contextOptions });
			contexts.push(context);
			const page = await context.newPage();
			page.on("pageerror", (error) => pageErrors.push(error.stack || error.message));
			await beforeLoad?.(page);
			await page.goto(path);
			return page;
		});

		await Promise.all(contexts.map((context) => context.close()));
		expect(pageErrors).toEqual([]);
	},
});

function getButton(scope, name) {
	return scope.getByRole("button", { name, exact: true });
}

function pressButton(scope, name) {
	return getButton(scope, name).click();
}

function openTab(page, name) {
	return page.getByTestId("tab-bar").getByRole("tab", { name, exact: true }).click();
}

/** Opens the entry of More whose label starts with `name`. */
async function openFromMore(page, name) {
	await page.getByTestId("tab-bar").getByRole("tab").last().click();
	await page
		.getByTestId("more-entries")
		.getByRole("button", { name: new RegExp(`^${name}`) })
		.click();
}

/** Cuts or restores the API. The app itself still loads, as it does on a phone. */
async function setApiReachable(page, isReachable) {
	const pattern = `${stack.apiUrl}/**`;
	if (isReachable) {
		await page.context().unroute(pattern);
	} else {
		await page.context().route(pattern, (route) => route.abort("internetdisconnected"));
	}
}

/** Waits for a message to `address` in the inbox, and returns the newest. */
async function waitForEmail(address) {
	let message;
	await expect(async () => {
		const response = await fetch(`${stack.inboxUrl}/api/email`);
		const messages = await response.json();
		message = messages.findLast(({ to }) => to.some((recipient) => recipient.address === address));
		expect(message).toBeDefined();
	}).toPass({ timeout: 30_000 });
	return message;
}

module.exports = {
	expect,
	getButton,
	openFromMore,
	openTab,
	pressButton,
	setApiReachable,
	test,
	waitForEmail,
};
