const path = require("node:path");
const { AxeBuilder } = require("@axe-core/playwright");
const { createInstance } = require("i18next");

const { ROOT_DIRECTORY } = require("../../scripts/devStack");
const { signInToDemo } = require("../support/accounts");
const { expect, test } = require("../support/fixtures");

const BLOCKING_IMPACTS = ["serious", "critical"];

/** Returns `t("area:key", values)` for the app's strings in `language`. */
function createTranslator(language) {
	const i18n = createInstance();
	i18n.init({ lng: language, resources: {}, interpolation: { escapeValue: false } });
	return (key, values) => {
		const [area] = key.split(":");
		i18n.addResourceBundle(language, area, require(`../../src/locales/${language}/${area}.json`));
		return i18n.t(key, values);
	};
}

async function findAccessibilityViolations(page) {
	const { violations } = await new AxeBuilder({ page })
		// The app has no frames, so the scan needs no second page.
		.setLegacyMode()
		.options({ resultTypes: ["violations"] })
		.analyze();
	return violations
		.filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
		.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/**
 * Saves screenshots/VARIANT/`name`.png and scans the page with axe.
 *
 * The app opens at `path`, signed in as the demo's `role` (null: signed out), or as the account
 * that `createAccount()` returns. `prepare({ page, t, account })` then brings up the state to
 * capture, and waits until it is visible. `isRotated` swaps the variant's width and height,
 * `beforeLoad(page)` runs before the app starts, and `isLoading` skips the wait for open requests.
 */
function scene(name, options, prepare) {
	const { role = "owner", path: appPath, createAccount, beforeLoad } = options;

	test(name, async ({ openApp }, { project }) => {
		const { preferences } = project.metadata;
		const account = createAccount ? await createAccount() : role && (await signInToDemo(role));
		const { width, height } = project.use.viewport;
		const viewport = options.isRotated ? { width: height, height: width } : { width, height };
		const page = await openApp(account, { path: appPath, preferences, viewport, beforeLoad });

		await prepare({ page, account, t: createTranslator(preferences.language) });
		if (!options.isLoading) {
			await page.waitForLoadState("networkidle");
		}
		await page.screenshot({
			path: path.join(ROOT_DIRECTORY, "screenshots", project.name, `${name}.png`),
			animations: "disabled",
		});
		expect(await findAccessibilityViolations(page)).toEqual([]);
		// An intercepted poll may still be in flight when the page closes.
		await page.unrouteAll({ behavior: "ignoreErrors" });
	});
}

module.exports = { scene };
