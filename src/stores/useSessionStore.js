import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Only `storeId` is persisted here; `token` is kept in the device's token storage. */
const useSessionStore = create(
	persist(
		(set) => ({
			token: null,
			storeId: null,
			/** True after the server rejected the token, so that Sign in can explain why it opened. */
			isExpired: false,
			/** `{ name, params }` of the route to open when the signed-in user or store next changes. */
			pendingRoute: null,
			/** True once the link that launched the app, if any, has been followed. */
			isLaunchHandled: false,

			startSession: (token) => set({ token, isExpired: false }),
			endSession: () => set({ token: null, storeId: null }),
			expireSession: () => set({ token: null, isExpired: true }),
			selectStore: (storeId) => set({ storeId }),
			setPendingRoute: (pendingRoute) => set({ pendingRoute }),
			completeNavigationStart: () => set({ pendingRoute: null, isLaunchHandled: true }),
		}),
		{
			name: "ambertill.session",
			storage: createJSONStorage(() => AsyncStorage),
			partialize: ({ storeId }) => ({ storeId }),
			skipHydration: true,
		},
	),
);

export default useSessionStore;
