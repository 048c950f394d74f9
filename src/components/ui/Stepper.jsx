import { useTranslation } from "react-i18next";
import { View } from "react-native";

import useStyles from "../../hooks/useStyles";
import IconButton from "./IconButton";
import Text from "./Text";

/**
 * Changes an integer by one. `label` names what is counted. With `onRemove`, the minus button
 * becomes a delete button at `min`.
 */
export default function Stepper({
	label,
	value,
	onChange,
	onRemove,
	min = 0,
	max = 999,
	disabled = false,
}) {
	const { t } = useTranslation("ui");
	const styles = useStyles(createStyles);
	const isAtMinimum = value <= min;

	return (
		<View style={styles.stepper}>
			{isAtMinimum && onRemove ? (
				<IconButton
					plain
					icon="trash-outline"
					label={t("stepper.remove", { label })}
					disabled={disabled}
					onPress={onRemove}
				/>
			) : (
				<IconButton
					plain
					icon="remove"
					label={t("stepper.decrease", { label })}
					disabled={disabled || isAtMinimum}
					onPress={() => onChange(value - 1)}
				/>
			)}
			<Text
				weight="semibold"
				size={16}
				align="center"
				tabular
				aria-live="polite"
				style={styles.value}
			>
				{value}
			</Text>
			<IconButton
				plain
				icon="add"
				label={t("stepper.increase", { label })}
				disabled={disabled || value >= max}
				onPress={() => onChange(value + 1)}
			/>
		</View>
	);
}

const createStyles = ({ colors, radius }) => ({
	stepper: {
		flexDirection: "row",
		alignItems: "center",
		borderRadius: radius.control,
		backgroundColor: colors.elevated,
	},
	value: { minWidth: 20 },
});
