const { setApiReachable } = require("../support/fixtures");
const { stack } = require("../support/stack");
const { scene } = require("./scene");

const SERVER_ERROR = {
	status: 500,
	headers: { "Access-Control-Allow-Origin": "*" },
	json: { code: "internal_error", message: "Unexpected server error" },
};

function describeLoadStates(request) {
	const isRequested = (url) => url.origin === stack.apiUrl && request.test(url.pathname);
	return {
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
}

/**
 * Declares the scenes `name`-loading, -load-error and -offline of a screen that has no data yet.
 * The app opens at More, and `openScreen({ page, t })` goes to the screen. `request` is a regular
 * expression for the API paths that are held or failed.
 */
function loadStateScenes(name, { request, ...options }, openScreen) {
	for (const [stateName, { intercept, locate }] of Object.entries(describeLoadStates(request))) {
		scene(`${name}-${stateName}`, { path: "/more", ...options }, async ({ page, t }) => {
			await page.getByTestId("more-entries").waitFor();
			await page.waitForLoadState("networkidle");
			await intercept(page);
			await openScreen({ page, t });
			await locate(page, t).last().waitFor();
		});
	}
}

/** Like `loadStateScenes`, for a `request` that the app sends as it starts. It has no offline scene. */
function startupStateScenes(name, { request, ...options }, openScreen) {
	const states = describeLoadStates(request);

	for (const stateName of ["loading", "load-error"]) {
		const { intercept, locate } = states[stateName];
		const sceneOptions = { ...options, beforeLoad: intercept, isLoading: true };
		scene(`${name}-${stateName}`, sceneOptions, async ({ page, t }) => {
			await openScreen?.({ page, t });
			await locate(page, t).last().waitFor();
		});
	}
}

module.exports = { loadStateScenes, startupStateScenes };
