import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { use } from "react";

import { RoutesContext } from "../hooks/useRoutes";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export default function Tabs() {
	const { tabRoutes } = use(RoutesContext);

	return (
		<Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
			{tabRoutes.map(({ name, getComponent }) => (
				<Tab.Screen key={name} name={name} getComponent={getComponent} />
			))}
		</Tab.Navigator>
	);
}
