import { Picker } from "@react-native-picker/picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import Button from "./Button";
import Field from "./Field";
import FieldButton from "./FieldButton";
import { createFieldStyles } from "./fieldStyles";
import Icon from "./Icon";
import Sheet from "./Sheet";
import Text from "./Text";

const NO_SELECTION = "-1";

/** A choice among a few `options`, `[{value, label}]`, with the system picker. */
export default function SelectField({
	label,
	options,
	value,
	onChange,
	placeholder,
	hint,
	error,
	disabled = false,
	style,
}) {
	const { t } = useTranslation("ui");
	const { colors, fonts } = useTheme();
	const fieldStyles = useStyles(createFieldStyles);
	const [isOpen, setIsOpen] = useState(false);
	const selectedIndex = options.findIndex((option) => option.value === value);
	const text = options[selectedIndex]?.label;
	const emptyText = placeholder ?? t("choose");

	// Items are identified by index, because the picker turns their values into strings. It
	// ignores `aria-label`.
	const renderPicker = (pickerProps) => (
		<Picker
			accessibilityLabel={label}
			selectedValue={String(selectedIndex)}
			onValueChange={(index) => index !== NO_SELECTION && onChange(options[Number(index)].value)}
			{...pickerProps}
		>
			{selectedIndex < 0 && <Picker.Item label={emptyText} value={NO_SELECTION} />}
			{options.map((option, index) => (
				<Picker.Item key={String(option.value)} label={option.label} value={String(index)} />
			))}
		</Picker>
	);

	// The iOS picker is a wheel, which belongs in a sheet.
	if (Platform.OS === "ios") {
		return (
			<>
				<FieldButton
					label={label}
					text={text}
					placeholder={emptyText}
					hint={hint}
					error={error}
					disabled={disabled}
					onPress={() => setIsOpen(true)}
					style={style}
				/>
				<Sheet
					visible={isOpen}
					title={label}
					scroll={false}
					onClose={() => setIsOpen(false)}
					footer={<Button label={t("common:actions.done")} onPress={() => setIsOpen(false)} />}
				>
					{renderPicker({ itemStyle: { color: colors.text, fontFamily: fonts.regular } })}
				</Sheet>
			</>
		);
	}

	return (
		<Field label={label} hint={hint} error={error} style={style}>
			<View
				style={[fieldStyles.box, error && fieldStyles.invalid, disabled && fieldStyles.disabled]}
			>
				<Text
					tone={text ? undefined : "secondary"}
					numberOfLines={2}
					aria-hidden
					style={fieldStyles.value}
				>
					{text ?? emptyText}
				</Text>
				<Icon name="chevron-down" size={18} tone="secondary" />
				{renderPicker({ enabled: !disabled, prompt: label, style: styles.overlay })}
			</View>
		</Field>
	);
}

const styles = StyleSheet.create({
	// A transparent picker covers the themed box and opens the system list. Android's screen
	// reader skips a view whose opacity is exactly 0.
	overlay: {
		position: "absolute",
		top: 0,
		left: 0,
		width: "100%",
		height: "100%",
		opacity: Platform.select({ android: 0.01, default: 0 }),
	},
});
