import { TABS_ROUTE_NAME } from "../hooks/useRoutes";
import ROUTES from "./routes";

const BACK_OFFICE_TABS = ["Home", "Pos", "Orders", "Reports", "More"];

const TABS_BY_ROLE = {
	owner: BACK_OFFICE_TABS,
	manager: BACK_OFFICE_TABS,
	cashier: ["Home", "Pos", "Orders", "Members", "More"],
	kitchen: ["Home", "Kitchen", "Orders", "More"],
};

const FIRST_ROUTE_BY_PHASE = {
	signedOut: "SignIn",
	noBrand: "CreateBrand",
	noStore: "StorePicker",
	inStore: TABS_ROUTE_NAME,
};

function getPhase({ user, store }) {
	if (!user) {
		return "signedOut";
	}
	if (store) {
		return "inStore";
	}
	return user.memberships.length === 0 ? "noBrand" : "noStore";
}

/** Returns the routes that the user may open now, split into the role's tabs and the stack. */
export function getAvailableRoutes(currentStore, deviceServices) {
	const phase = getPhase(currentStore);
	const routes = ROUTES.filter(
		({ phases = ["inStore"], permission, requiredService }) =>
			phases.includes(phase) &&
			(!permission || currentStore.hasPermission(permission)) &&
			(!requiredService || Boolean(deviceServices[requiredService])),
	);
	const tabNames = TABS_BY_ROLE[currentStore.role] ?? [];

	return {
		firstRouteName: FIRST_ROUTE_BY_PHASE[phase],
		tabRoutes: tabNames.flatMap((name) => routes.filter((route) => route.name === name)),
		stackRoutes: routes.filter((route) => !tabNames.includes(route.name)),
	};
}

function mapPaths(routes) {
	const linkedRoutes = routes.filter(({ path }) => path !== undefined);
	return Object.fromEntries(linkedRoutes.map(({ name, path }) => [name, path]));
}

export function buildLinkingConfig({ firstRouteName, tabRoutes, stackRoutes }) {
	const tabScreens = tabRoutes.length > 0 && {
		[TABS_ROUTE_NAME]: { screens: mapPaths(tabRoutes) },
	};
	return { initialRouteName: firstRouteName, screens: { ...tabScreens, ...mapPaths(stackRoutes) } };
}

/** Returns the first route, with `pendingRoute` open above it when the user may open it. */
export function buildInitialState({ firstRouteName, tabRoutes, stackRoutes }, pendingRoute) {
	const isPending = ({ name }) => name === pendingRoute?.name;
	if (tabRoutes.some(isPending)) {
		const params = { screen: pendingRoute.name, params: pendingRoute.params };
		return { routes: [{ name: firstRouteName, params }] };
	}
	const isStacked = stackRoutes.some(isPending) && pendingRoute.name !== firstRouteName;
	return { routes: [{ name: firstRouteName }, ...(isStacked ? [pendingRoute] : [])] };
}
