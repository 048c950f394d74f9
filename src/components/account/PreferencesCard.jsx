import { useTranslation } from "react-i18next";

import { LANGUAGE_OPTIONS } from "../../locales/languages";
import usePreferencesStore from "../../stores/usePreferencesStore";
import { TEXT_SCALES } from "../../styles/tokens";
import Card from "../ui/Card";
import Field from "../ui/Field";
import SegmentedControl from "../ui/SegmentedControl";

const THEME_ICONS = {
	dark: "moon-outline",
	light: "sunny-outline",
	system: "phone-portrait-outline",
};

function Preference({ label, ...controlProps }) {
	return (
		<Field label={label}>
			<SegmentedControl label={label} {...controlProps} />
		</Field>
	);
}

export default function PreferencesCard() {
	const { t } = useTranslation("account");
	const preferences = usePreferencesStore();

	return (
		<Card title={t("preferences")}>
			<Preference
				label={t("theme")}
				options={Object.entries(THEME_ICONS).map(([value, icon]) => ({
					value,
					icon,
					label: t(`themes.${value}`),
				}))}
				value={preferences.theme}
				onChange={preferences.setTheme}
			/>
			<Preference
				label={t("textSize")}
				options={Object.keys(TEXT_SCALES).map((value) => ({
					value,
					label: t(`textSizes.${value}`),
				}))}
				value={preferences.textSize}
				onChange={preferences.setTextSize}
			/>
			<Preference
				label={t("language")}
				options={[...LANGUAGE_OPTIONS, { value: null, label: t("deviceLanguage") }]}
				value={preferences.language}
				onChange={preferences.setLanguage}
			/>
		</Card>
	);
}
