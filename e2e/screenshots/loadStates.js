const { setApiReachable } = require("../support/fixtures");
const { stack } = require("../support/stack");
const { scene } = require("./scene");

const SERVER_ERROR = {
	status: 500,
	headers: { "Access-Control-Allow-Origin": "*" },
	json: { code: "internal_error", message: "Unexpected server error" },
};

/**
 * Declares the scenes `name`-loading, -load-error and -offline of a screen that has no data yet.
 * The app opens at More, and `openScreen({ page, t })` goes to the screen. `request` is a regular
 * expression for the API paths that are held or failed.
 */
function loadStateScenes(name, { request, ...options }, openScreen) {
	const isRequested = (url) => url.origin === stack.apiUrl && request.test(url.pathname);
	const states = {
		loading: {
			intercept: (page) => page.route(isRequested, () => {}),
			locate: (page, t) => page.getByRole("progressbar", { name: t("ui:loading") }),
		},
		"load-error": {
			intercept: (page) => page.route(isRequested, (route) => route.fulfill(SERVER_ERROR)),
			locate: (page, t) => page.getByText(t("ui:loadFailed")),
		},
		offline: {
			intercept: (page) => setApiReachable(page, false),
			locate: (page, t) => page.getByText(t("ui:offline.title")),
		},
	};

	for (const [stateName, { intercept, locate }] of Object.entries(states)) {
		scene(`${name}-${stateName}`, { path: "/more", ...options }, async ({ page, t }) => {
			await page.getByTestId("more-entries").waitFor();
			await page.waitForLoadState("networkidle");
			await intercept(page);
			await openScreen({ page, t });
			await locate(page, t).last().waitFor();
		});
	}
}

module.exports = { loadStateScenes };
