import { useRef } from "react";
import { Pressable } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

const DISABLED_STYLE = { opacity: 0.45 };
const PRESSED_STYLE = { opacity: 0.72 };
const PRESSED_MOTION_STYLE = { transform: [{ scale: 0.98 }] };

/**
 * The base of everything that can be pressed. While a promise returned by `onPress` is pending,
 * further presses are ignored. `onPress` receives no arguments.
 */
export default function Touchable({
	onPress,
	disabled = false,
	busy = false,
	role = "button",
	style,
	...pressableProps
}) {
	const isMotionReduced = useReducedMotion();
	const isPending = useRef(false);

	function handlePress() {
		if (isPending.current) {
			return;
		}
		const result = onPress?.();
		if (typeof result?.finally === "function") {
			isPending.current = true;
			result.finally(() => {
				isPending.current = false;
			});
		}
	}

	return (
		<Pressable
			role={role}
			aria-busy={busy}
			disabled={disabled || busy}
			onPress={handlePress}
			style={({ pressed }) => [
				style,
				disabled && DISABLED_STYLE,
				pressed && PRESSED_STYLE,
				pressed && !isMotionReduced && PRESSED_MOTION_STYLE,
			]}
			{...pressableProps}
		/>
	);
}
