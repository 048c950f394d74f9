import { Keyboard } from "react-native";

import useStyles from "../../hooks/useStyles";
import Field from "./Field";
import { createFieldStyles } from "./fieldStyles";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A field that shows `text` and opens a picker. Its accessible name is "label, text". */
export default function FieldButton({
	label,
	hideLabel = false,
	text,
	placeholder,
	hint,
	error,
	icon = "chevron-down",
	disabled,
	onPress,
	style,
}) {
	const styles = useStyles(createFieldStyles);

	function handlePress() {
		Keyboard.dismiss();
		onPress();
	}

	return (
		<Field label={hideLabel ? undefined : label} hint={hint} error={error} style={style}>
			<Touchable
				aria-label={text ? `${label}, ${text}` : label}
				disabled={disabled}
				onPress={handlePress}
				style={[styles.box, error && styles.invalid]}
			>
				<Text tone={text ? undefined : "secondary"} style={[styles.value, styles.multilineValue]}>
					{text || placeholder}
				</Text>
				<Icon name={icon} size={18} tone="secondary" />
			</Touchable>
		</Field>
	);
}
