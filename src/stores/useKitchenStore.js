import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** The kitchen queue's settings on this device. */
const useKitchenStore = create(
	persist(
		(set) => ({
			isMuted: false,
			toggleMuted: () => set(({ isMuted }) => ({ isMuted: !isMuted })),
		}),
		{ name: "ambertill.kitchen", storage: createJSONStorage(() => AsyncStorage) },
	),
);

export default useKitchenStore;
