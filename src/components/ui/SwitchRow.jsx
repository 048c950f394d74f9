import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import useStyles from "../../hooks/useStyles";
import ListRow from "./ListRow";

const THUMB_TRAVEL = 20;

/** A ListRow that is one switch: the whole row toggles `value`. */
export default function SwitchRow({ label, hint, error, value, onChange, ...rowProps }) {
	const styles = useStyles(createStyles);
	const isOn = Boolean(value);
	const thumbStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 140 }) }],
	}));

	return (
		<ListRow
			role="switch"
			aria-label={label}
			aria-checked={isOn}
			title={label}
			subtitle={error ?? hint}
			onPress={() => onChange(!isOn)}
			trailing={
				<View style={[styles.track, isOn && styles.trackOn]}>
					<Animated.View style={[styles.thumb, isOn && styles.thumbOn, thumbStyle]} />
				</View>
			}
			{...rowProps}
		/>
	);
}

const createStyles = ({ colors, radius }) => ({
	track: {
		width: 50,
		padding: 3,
		borderRadius: radius.pill,
		borderWidth: 1,
		borderColor: colors.textSecondary,
		backgroundColor: colors.elevated,
	},
	trackOn: { borderColor: colors.primaryFill, backgroundColor: colors.primaryFill },
	thumb: {
		width: 22,
		height: 22,
		borderRadius: radius.pill,
		backgroundColor: colors.textSecondary,
	},
	thumbOn: { backgroundColor: colors.onPrimary },
});
