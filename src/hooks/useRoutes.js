import { useNavigation } from "@react-navigation/native";
import { createContext, use, useMemo } from "react";

export const TABS_ROUTE_NAME = "Tabs";

/** `{ tabRoutes, stackRoutes }`: the routes that the current user may open. */
export const RoutesContext = createContext(null);

/**
 * Returns the stack routes, `canOpen(name)` and `openRoute(name, params)`. Unlike `navigate`,
 * `openRoute` works from any screen, whether `name` is one of the role's tabs or not.
 */
export default function useRoutes() {
	const navigation = useNavigation();
	const { tabRoutes, stackRoutes } = use(RoutesContext);

	return useMemo(() => {
		const isTab = (name) => tabRoutes.some((route) => route.name === name);
		return {
			stackRoutes,
			canOpen: (name) => isTab(name) || stackRoutes.some((route) => route.name === name),
			openRoute: (name, params) =>
				isTab(name)
					? navigation.navigate(TABS_ROUTE_NAME, { screen: name, params }, { pop: true })
					: navigation.navigate(name, params),
		};
	}, [navigation, tabRoutes, stackRoutes]);
}
