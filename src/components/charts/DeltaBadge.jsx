import useFormatters from "../../hooks/useFormatters";
import Badge from "../ui/Badge";

const DIRECTIONS = {
	[1]: { sign: "+", icon: "trending-up" },
	[0]: { sign: "", icon: undefined },
	[-1]: { sign: "−", icon: "trending-down" },
};

/**
 * The relative change from `previous` to `current`; nothing when `previous` is zero or missing.
 * `suffix` follows the percentage. `inverted` is for figures where less is better.
 */
export default function DeltaBadge({
	current,
	previous,
	suffix,
	inverted = false,
	showIcon = true,
}) {
	const { formatPercent } = useFormatters();

	if (!previous || !Number.isFinite(current)) {
		return null;
	}
	const ratio = (current - previous) / Math.abs(previous);
	const direction = Math.sign(Math.round(ratio * 1000));
	const { sign, icon } = DIRECTIONS[direction];
	const percentText = sign + formatPercent(Math.abs(ratio), Math.abs(ratio) < 0.1 ? 1 : 0);
	const changeTone = direction > 0 !== inverted ? "success" : "danger";

	return (
		<Badge
			tone={direction === 0 ? "neutral" : changeTone}
			icon={showIcon ? icon : undefined}
			label={suffix ? `${percentText} ${suffix}` : percentText}
		/>
	);
}
