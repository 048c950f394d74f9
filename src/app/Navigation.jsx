import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { createURL, getLinkingURL } from "expo-linking";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import OverlayProvider from "../components/ui/OverlayProvider";
import useCurrentStore from "../hooks/useCurrentStore";
import useDeviceServices from "../hooks/useDeviceServices";
import { RoutesContext, TABS_ROUTE_NAME } from "../hooks/useRoutes";
import useTheme from "../hooks/useTheme";
import useSessionStore from "../stores/useSessionStore";
import { buildInitialState, buildLinkingConfig, getAvailableRoutes } from "./routeAccess";
import StoreSync from "./StoreSync";
import Tabs from "./Tabs";

const Stack = createNativeStackNavigator();

function useNavigationTheme() {
	const { colors, isDark } = useTheme();
	return useMemo(() => {
		const baseTheme = isDark ? DarkTheme : DefaultTheme;
		return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
	}, [colors, isDark]);
}

/** The link that launched the app applies to the first mount only: `undefined` lets it through. */
function getInitialState(routes) {
	const { pendingRoute, isLaunchHandled } = useSessionStore.getState();
	return pendingRoute || isLaunchHandled ? buildInitialState(routes, pendingRoute) : undefined;
}

export default function Navigation() {
	const { t } = useTranslation();
	const theme = useNavigationTheme();
	const currentStore = useCurrentStore();
	const services = useDeviceServices();
	const completeNavigationStart = useSessionStore((state) => state.completeNavigationStart);
	const routes = useMemo(
		() => getAvailableRoutes(currentStore, services),
		[currentStore, services],
	);
	const [initialState] = useState(() => getInitialState(routes));
	const linking = {
		prefixes: [createURL("/")],
		config: buildLinkingConfig(routes),
		// The default gives up after 150 ms, which loses the link on a slow cold start.
		getInitialURL: getLinkingURL,
	};

	return (
		<RoutesContext value={routes}>
			{currentStore.store && <StoreSync />}
			<NavigationContainer
				theme={theme}
				initialState={initialState}
				linking={linking}
				documentTitle={{ formatter: () => t("appName") }}
				onReady={completeNavigationStart}
			>
				<OverlayProvider>
					<Stack.Navigator
						initialRouteName={routes.firstRouteName}
						screenOptions={{ headerShown: false }}
					>
						{currentStore.store && <Stack.Screen name={TABS_ROUTE_NAME} component={Tabs} />}
						{routes.stackRoutes.map(({ name, getComponent, options }) => (
							<Stack.Screen key={name} name={name} getComponent={getComponent} options={options} />
						))}
					</Stack.Navigator>
				</OverlayProvider>
			</NavigationContainer>
		</RoutesContext>
	);
}
