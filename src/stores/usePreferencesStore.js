import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/**
 * Preferences of this device. `theme` is "dark", "light" or "system"; `textSize` is a key of
 * TEXT_SCALES; `language` is "en", "es", or null for the device's language.
 */
const usePreferencesStore = create(
	persist(
		(set) => ({
			theme: "dark",
			textSize: "standard",
			language: null,
			setTheme: (theme) => set({ theme }),
			setTextSize: (textSize) => set({ textSize }),
			setLanguage: (language) => set({ language }),
		}),
		{ name: "ambertill.preferences", storage: createJSONStorage(() => AsyncStorage) },
	),
);

export default usePreferencesStore;
