import { getLocales } from "expo-localization";
import { create } from "zustand";

/** The device's `locales`, in order of preference. `Root` keeps them current. */
const useDeviceLocaleStore = create(() => ({ locales: getLocales() }));

/** Returns the device's regional variant of `language` ("es-MX"), or `language` itself. */
export function selectLocaleTag({ locales }, language) {
	return locales.find(({ languageCode }) => languageCode === language)?.languageTag ?? language;
}

export default useDeviceLocaleStore;
