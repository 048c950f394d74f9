import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import App from "../src/app/App";
import deviceServices from "../src/app/deviceServices";
import browserServices from "./browser/services";

const isBrowser = Platform.OS === "web";

// The API runs on the host that served this bundle, one port higher: see scripts/devStack.js.
const [hostname, port] = (isBrowser ? location.host : Constants.expoConfig.hostUri).split(":");
const apiUrl = `http://${hostname}:${Number(port) + 1}`;

const services = {
	...(isBrowser ? browserServices : deviceServices),
};

registerRootComponent(function Root() {
	return <App apiUrl={apiUrl} services={services} />;
});
