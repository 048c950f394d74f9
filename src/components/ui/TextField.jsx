import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import useStyles from "../../hooks/useStyles";
import useTextScale from "../../hooks/useTextScale";
import useTheme from "../../hooks/useTheme";
import { fonts, MAX_TEXT_SCALE, spacing } from "../../styles/tokens";
import Field from "./Field";
import { createFieldStyles } from "./fieldStyles";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Text from "./Text";

const FONT_SIZE = 16;

/** A labelled text input. `onChange` receives the text; other props go to the TextInput. */
export default function TextField({
	label,
	hideLabel = false,
	hint,
	error,
	value,
	onChange,
	onBlur,
	onFocus,
	icon,
	prefix,
	suffix,
	trailing,
	secureTextEntry = false,
	disabled = false,
	style,
	...inputProps
}) {
	const { t } = useTranslation("ui");
	const theme = useTheme();
	const fieldStyles = useStyles(createFieldStyles);
	const scale = useTextScale();
	const [isFocused, setIsFocused] = useState(false);
	const [isRevealed, setIsRevealed] = useState(false);

	function handleFocus() {
		setIsFocused(true);
		onFocus?.();
	}

	function handleBlur() {
		setIsFocused(false);
		onBlur?.();
	}

	return (
		<Field label={hideLabel ? undefined : label} hint={hint} error={error} style={style}>
			<View
				style={[
					fieldStyles.box,
					isFocused && fieldStyles.focused,
					error && fieldStyles.invalid,
					disabled && fieldStyles.disabled,
				]}
			>
				{icon && <Icon name={icon} tone="secondary" />}
				{prefix ? <Text tone="secondary">{prefix}</Text> : null}
				<TextInput
					aria-label={label}
					aria-invalid={Boolean(error)}
					value={value ?? ""}
					onChangeText={onChange}
					onFocus={handleFocus}
					onBlur={handleBlur}
					readOnly={disabled}
					secureTextEntry={secureTextEntry && !isRevealed}
					placeholderTextColor={theme.colors.textSecondary}
					selectionColor={theme.colors.primaryFill}
					keyboardAppearance={theme.name}
					maxFontSizeMultiplier={MAX_TEXT_SCALE / scale}
					style={[
						styles.input,
						inputProps.multiline && styles.multiline,
						{ color: theme.colors.text, fontSize: FONT_SIZE * scale },
					]}
					{...inputProps}
				/>
				{suffix ? <Text tone="secondary">{suffix}</Text> : null}
				{secureTextEntry && (
					<IconButton
						plain
						tone="secondary"
						icon={isRevealed ? "eye-off-outline" : "eye-outline"}
						label={isRevealed ? t("hideText") : t("showText")}
						onPress={() => setIsRevealed(!isRevealed)}
						style={styles.trailing}
					/>
				)}
				{trailing ? <View style={styles.trailing}>{trailing}</View> : null}
			</View>
		</Field>
	);
}

const styles = StyleSheet.create({
	// The box shows the focus, so the input draws no outline of its own.
	input: {
		flex: 1,
		minWidth: 0,
		alignSelf: "stretch",
		paddingHorizontal: 0,
		paddingVertical: spacing.md,
		fontFamily: fonts.regular,
		outlineStyle: "solid",
		outlineWidth: 0,
	},
	multiline: { minHeight: 88, textAlignVertical: "top" },
	trailing: { marginRight: -10 },
});
