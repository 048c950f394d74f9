import "../utils/validation";

import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useState } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { DeviceServicesContext } from "../hooks/useDeviceServices";
import i18n from "../locales/i18n";
import { createPersistOptions, createQueryClient } from "../services/queryClient";
import { FONT_ASSETS } from "../styles/fonts";
import Root from "./Root";
import useStartup from "./useStartup";

SplashScreen.preventAutoHideAsync();

/** `services` are the device services; see `useDeviceServices`. */
export default function App({ apiUrl, services }) {
	const [queryClient] = useState(createQueryClient);
	const [persistOptions] = useState(() =>
		createPersistOptions(services.cacheStorage, Constants.expoConfig?.version),
	);
	const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
	const isStarted = useStartup({ apiUrl, tokenStorage: services.tokenStorage, queryClient });
	const isReady = isStarted && (areFontsLoaded || fontError !== null);

	return (
		<GestureHandlerRootView style={styles.root}>
			<SafeAreaProvider>
				<KeyboardProvider>
					<DeviceServicesContext value={services}>
						<I18nextProvider i18n={i18n}>
							<PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
								{isReady && <Root />}
							</PersistQueryClientProvider>
						</I18nextProvider>
					</DeviceServicesContext>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}

const styles = StyleSheet.create({ root: { flex: 1 } });
