import account from "./account";
import auth from "./auth";
import coupons from "./coupons";
import home from "./home";
import imports from "./imports";
import kitchen from "./kitchen";
import members from "./members";
import menu from "./menu";
import orders from "./orders";
import pos from "./pos";
import reports from "./reports";
import shifts from "./shifts";
import staff from "./staff";
import stores from "./stores";
import tables from "./tables";

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {() => import("react").ComponentType} getComponent Loads the screen on first use.
 * @property {string} [permission] Required of the user in the current store.
 * @property {("signedOut" | "noBrand" | "noStore" | "inStore")[]} [phases] Default: in a store.
 * @property {string} [path] Deep link, after `ambertill://`.
 * @property {object} [options] Native stack options.
 * @property {{ group: string, labelKey: string, icon: string, tone: string }} [more] Entry in More.
 * @property {string} [requiredService] Device service without which the route does not exist.
 */

/** @type {Route[]} In the order that More lists them. */
export default [
	...auth,
	...home,
	...pos,
	...kitchen,
	...orders,
	...shifts,
	...members,
	...coupons,
	...menu,
	...tables,
	...stores,
	...reports,
	...imports,
	...staff,
	...account,
];
