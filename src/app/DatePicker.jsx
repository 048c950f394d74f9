import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import Button from "../components/ui/Button";
import Sheet from "../components/ui/Sheet";
import useFormatters from "../hooks/useFormatters";
import useTheme from "../hooks/useTheme";

/** No time zone changes its offset on this day, so every clock time exists on it. */
const REFERENCE_DATE = "2024-01-10";

const padNumber = (number) => String(number).padStart(2, "0");

/** Returns the Date at which the phone's own clock shows `text`. */
function parseValue(mode, text) {
	return new Date(mode === "date" ? `${text}T12:00:00` : `${REFERENCE_DATE}T${text}:00`);
}

function formatValue(mode, date) {
	return mode === "date"
		? [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padNumber).join("-")
		: [date.getHours(), date.getMinutes()].map(padNumber).join(":");
}

function clampValue(value, minimum, maximum) {
	if (minimum && value < minimum) {
		return minimum;
	}
	return maximum && value > maximum ? maximum : value;
}

/**
 * The system date or time picker, mounted while open. Values are "YYYY-MM-DD" or "HH:mm" strings.
 * Android shows a dialog with its own buttons; the iOS picker is a view, shown in a sheet.
 */
export default function DatePicker({ mode, label, value, minimum, maximum, onSelect, onDismiss }) {
	const PlatformPicker = Platform.OS === "android" ? PickerDialog : PickerSheet;
	const options = {
		mode,
		// The pickers show a value outside the limits as the nearest limit, but report no change.
		value: parseValue(mode, clampValue(value, minimum, maximum)),
		minimumDate: minimum ? parseValue(mode, minimum) : undefined,
		maximumDate: maximum ? parseValue(mode, maximum) : undefined,
	};

	return (
		<PlatformPicker
			label={label}
			options={options}
			onSelect={(date) => onSelect(formatValue(mode, date))}
			onDismiss={onDismiss}
		/>
	);
}

/** Opens the dialog once. The library's component resets the selection on every render. */
function PickerDialog({ options, onSelect, onDismiss }) {
	const { mode } = options;
	const handleValueChange = useEffectEvent((_event, date) => onSelect(date));
	const getDialogOptions = useEffectEvent(() => ({ ...options, onDismiss }));

	useEffect(() => {
		DateTimePickerAndroid.open({ ...getDialogOptions(), onValueChange: handleValueChange });
		return () => {
			DateTimePickerAndroid.dismiss(mode);
		};
	}, [mode]);

	return null;
}

function PickerSheet({ label, options, onSelect, onDismiss }) {
	const { t } = useTranslation();
	const { colors, name: themeName } = useTheme();
	const { locale } = useFormatters();
	const [draft, setDraft] = useState(options.value);

	return (
		<Sheet
			title={label}
			onClose={onDismiss}
			footer={<Button label={t("actions.done")} onPress={() => onSelect(draft)} />}
		>
			<DateTimePicker
				{...options}
				value={draft}
				display={options.mode === "date" ? "inline" : "spinner"}
				locale={locale}
				themeVariant={themeName}
				accentColor={colors.primaryFill}
				onValueChange={(_event, date) => setDraft(date)}
				style={styles.picker}
			/>
		</Sheet>
	);
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
