import { onlineManager, useIsRestoring, useQueryClient } from "@tanstack/react-query";
import { useLocales } from "expo-localization";
import { NavigationBar } from "expo-navigation-bar";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, useRef } from "react";
import { ErrorBoundary } from "react-error-boundary";

import RecoveryScreen from "../components/screens/RecoveryScreen";
import StartupScreen from "../components/screens/StartupScreen";
import { useCurrentUser } from "../hooks/useAuth";
import { CurrentStoreContext } from "../hooks/useCurrentStore";
import useTheme from "../hooks/useTheme";
import useDeviceLocaleStore from "../stores/useDeviceLocaleStore";
import useSessionStore from "../stores/useSessionStore";
import { resolveCurrentStore } from "../utils/currentStore";
import Navigation from "./Navigation";

/** Drops the previous store's data after a switch of store or a loss of access. */
function useStoreCacheCleanup(storeId) {
	const queryClient = useQueryClient();
	const previousStoreIdRef = useRef(storeId);

	useEffect(() => {
		if (previousStoreIdRef.current && previousStoreIdRef.current !== storeId) {
			queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
		}
		previousStoreIdRef.current = storeId;
	}, [queryClient, storeId]);
}

/** Android changes its language without restarting the app. */
function useDeviceLocaleSync() {
	const locales = useLocales();

	useEffect(() => {
		useDeviceLocaleStore.setState({ locales });
	}, [locales]);
}

function SessionContent() {
	const isSignedIn = useSessionStore((state) => state.token !== null);
	const storeId = useSessionStore((state) => state.storeId);
	const userQuery = useCurrentUser();
	const user = (isSignedIn && userQuery.data) || null;
	const currentStore = useMemo(() => resolveCurrentStore(user, storeId), [user, storeId]);
	useStoreCacheCleanup(currentStore.store?.id);

	if (isSignedIn && !user) {
		return <StartupScreen error={userQuery.error} onRetry={userQuery.refetch} />;
	}
	// The key unmounts every screen and sheet of one user or store before the next renders.
	return (
		<CurrentStoreContext value={currentStore}>
			<Navigation key={`${user?.id}:${currentStore.store?.id}`} />
		</CurrentStoreContext>
	);
}

export default function Root() {
	const { colors, isDark } = useTheme();
	const contentStyle = isDark ? "light" : "dark";
	const isRestoring = useIsRestoring();
	// After a render error, navigation must not reopen the link or pending route that caused it.
	const completeNavigationStart = useSessionStore((state) => state.completeNavigationStart);
	const queryClient = useQueryClient();
	useDeviceLocaleSync();

	// Cached data may have caused the error. Offline, it is all that the screens can show.
	function recoverFromError() {
		completeNavigationStart();
		if (onlineManager.isOnline()) {
			queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== "me" });
		}
	}

	useEffect(() => {
		setBackgroundColorAsync(colors.background);
	}, [colors.background]);

	useEffect(() => {
		if (!isRestoring) {
			SplashScreen.hide();
		}
	}, [isRestoring]);

	return (
		<ErrorBoundary FallbackComponent={RecoveryScreen} onReset={recoverFromError}>
			<StatusBar style={contentStyle} />
			<NavigationBar style={contentStyle} />
			{!isRestoring && <SessionContent />}
		</ErrorBoundary>
	);
}
