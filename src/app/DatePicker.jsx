import DateTimePicker from "@react-native-community/datetimepicker";
import { format, parse } from "date-fns";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import Button from "../components/ui/Button";
import Card from "../components/ui/Card";
import Row from "../components/ui/Row";
import useFormatters from "../hooks/useFormatters";
import useTheme from "../hooks/useTheme";

const VALUE_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };
/** No time zone changes its offset on this day, so every clock time exists on it. */
const REFERENCE_DATE = new Date(2024, 0, 10);

/**
 * The system date or time picker, mounted while open. Values are "YYYY-MM-DD" or "HH:mm" strings.
 * Android shows a dialog with its own buttons; iOS shows an inline picker and needs ours.
 */
export default function DatePicker({ mode, value, minimum, maximum, onSelect, onDismiss }) {
	const { t } = useTranslation();
	const { colors, name: themeName } = useTheme();
	const { locale } = useFormatters();
	const parseValue = (text) =>
		text ? parse(text, VALUE_FORMATS[mode], REFERENCE_DATE) : undefined;
	const selectDate = (date) => onSelect(format(date, VALUE_FORMATS[mode]));
	const [draft, setDraft] = useState(() => parseValue(value ?? minimum) ?? new Date());
	const pickerProps = {
		mode,
		value: draft,
		minimumDate: parseValue(minimum),
		maximumDate: parseValue(maximum),
	};

	if (Platform.OS === "android") {
		return (
			<DateTimePicker
				{...pickerProps}
				onValueChange={(_event, date) => selectDate(date)}
				onDismiss={onDismiss}
			/>
		);
	}
	return (
		<Card>
			<DateTimePicker
				{...pickerProps}
				display={mode === "date" ? "inline" : "spinner"}
				locale={locale}
				themeVariant={themeName}
				accentColor={colors.primaryFill}
				onValueChange={(_event, date) => setDraft(date)}
				style={styles.picker}
			/>
			<Row justify="flex-end">
				<Button size="small" variant="ghost" label={t("actions.cancel")} onPress={onDismiss} />
				<Button size="small" label={t("actions.done")} onPress={() => selectDate(draft)} />
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
