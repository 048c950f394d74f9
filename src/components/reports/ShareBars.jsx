import useFormatters from "../../hooks/useFormatters";
import useTheme from "../../hooks/useTheme";
import { calculateShare, sumField } from "../../utils/reportFigures";
import RankedBars from "../charts/RankedBars";

/** Amounts `[{ key, label, value }]` as bars with their shares, each in its colour or in `tone`. */
export default function ShareBars({ items, tone }) {
	const { chartColors } = useTheme();
	const { formatMoney, formatPercent } = useFormatters();
	const total = sumField(items, "value");

	return (
		<RankedBars
			tone={tone}
			items={items.map((item, index) => ({
				...item,
				valueText: formatMoney(item.value),
				detail: formatPercent(calculateShare(item.value, total)),
				color: tone ? undefined : chartColors[index % chartColors.length],
			}))}
		/>
	);
}
