import "intl-pluralrules";

import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import usePreferencesStore from "../stores/usePreferencesStore";
import en from "./en";
import es from "./es";

const AREAS_BY_LANGUAGE = { en, es };
const FALLBACK_LANGUAGE = "en";

/** Each area is a namespace; the `errors` maps of all areas also form the `errors` namespace. */
function buildNamespaces(areas) {
	const errorMaps = Object.values(areas).map((area) => area.errors ?? {});
	const fields = Object.assign({}, ...errorMaps.map((errorMap) => errorMap.fields));
	return { ...areas, errors: Object.assign({}, ...errorMaps, { fields }) };
}

function resolveLanguage({ language }) {
	const deviceLanguages = getLocales().map(({ languageCode }) => languageCode);
	return language ?? deviceLanguages.find((code) => code in AREAS_BY_LANGUAGE) ?? FALLBACK_LANGUAGE;
}

const i18n = createInstance();

i18n.use(initReactI18next).init({
	resources: { en: buildNamespaces(en), es: buildNamespaces(es) },
	lng: resolveLanguage(usePreferencesStore.getState()),
	fallbackLng: FALLBACK_LANGUAGE,
	defaultNS: "common",
	initAsync: false,
	// React renders strings as text; printed HTML escapes its own values.
	interpolation: { escapeValue: false },
});

usePreferencesStore.subscribe((preferences, previous) => {
	if (preferences.language !== previous.language) {
		i18n.changeLanguage(resolveLanguage(preferences));
	}
});

export default i18n;
