import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import App from "./src/app/App";
import deviceServices from "./src/app/deviceServices";

const { apiUrl } = Constants.expoConfig.extra;

if (!apiUrl) {
	throw new Error("API_URL was not set when the app was built.");
}

registerRootComponent(function Root() {
	return <App apiUrl={apiUrl} services={deviceServices} />;
});
