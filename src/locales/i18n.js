import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import useDeviceLocaleStore from "../stores/useDeviceLocaleStore";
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

function resolveLanguage() {
	const { language } = usePreferencesStore.getState();
	const deviceLanguages = useDeviceLocaleStore
		.getState()
		.locales.map(({ languageCode }) => languageCode);
	return language ?? deviceLanguages.find((code) => code in AREAS_BY_LANGUAGE) ?? FALLBACK_LANGUAGE;
}

const i18n = createInstance();

i18n.use(initReactI18next).init({
	resources: { en: buildNamespaces(en), es: buildNamespaces(es) },
	lng: resolveLanguage(),
	fallbackLng: FALLBACK_LANGUAGE,
	defaultNS: "common",
	initAsync: false,
	// React renders strings as text; printed HTML escapes its own values.
	interpolation: { escapeValue: false },
});

function updateLanguage() {
	const language = resolveLanguage();
	if (language !== i18n.language) {
		i18n.changeLanguage(language);
	}
}

usePreferencesStore.subscribe(updateLanguage);
useDeviceLocaleStore.subscribe(updateLanguage);

export default i18n;
