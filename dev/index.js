import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import App from "../src/app/App";
import deviceServices from "../src/app/deviceServices";
import createFakeBilling from "./billing.fake";
import keepCoveredScreensLaidOut from "./browser/coveredScreens";
import browserServices from "./browser/services";
import createFakePush from "./push.fake";

const isBrowser = Platform.OS === "web";

// The API runs on the host that served this bundle, one port higher: see scripts/devStack.js.
const [hostname, port] = (isBrowser ? location.host : Constants.expoConfig.hostUri).split(":");
const apiUrl = `http://${hostname}:${Number(port) + 1}`;

// Global, so that the debugger's console and the end-to-end tests can configure them.
globalThis.fakes = { billing: createFakeBilling(), push: createFakePush() };

const services = { ...(isBrowser ? browserServices : deviceServices), ...globalThis.fakes };

if (isBrowser) {
	keepCoveredScreensLaidOut();
}

registerRootComponent(function Root() {
	return <App apiUrl={apiUrl} services={services} />;
});
