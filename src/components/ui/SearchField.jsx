import { useTranslation } from "react-i18next";

import IconButton from "./IconButton";
import TextField from "./TextField";

/** A search input with a clear button. `label` is also its placeholder. */
export default function SearchField({ label, value, onChange, ...fieldProps }) {
	const { t } = useTranslation("ui");

	return (
		<TextField
			hideLabel
			label={label}
			placeholder={label}
			role="searchbox"
			icon="search-outline"
			value={value}
			onChange={onChange}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="search"
			maxLength={60}
			trailing={
				value ? (
					<IconButton
						plain
						icon="close-circle"
						tone="secondary"
						label={t("clearSearch")}
						onPress={() => onChange("")}
					/>
				) : null
			}
			{...fieldProps}
		/>
	);
}
