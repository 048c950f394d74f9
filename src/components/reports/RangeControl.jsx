import { useState } from "react";
import { useTranslation } from "react-i18next";

import SegmentedControl from "../ui/SegmentedControl";
import CustomRangeSheet from "./CustomRangeSheet";

const PRESETS = ["today", "week", "month", "custom"];

/** `onChange` receives `{ preset }`, or `{ from, to }` for a custom range. */
export default function RangeControl({ preset, range, onChange, style }) {
	const { t } = useTranslation("reports");
	const [isCustomOpen, setIsCustomOpen] = useState(false);

	return (
		<>
			<SegmentedControl
				label={t("range.label")}
				options={PRESETS.map((value) => ({ value, label: t(`range.${value}`) }))}
				value={preset}
				style={style}
				onChange={(value) =>
					value === "custom" ? setIsCustomOpen(true) : onChange({ preset: value })
				}
			/>
			{isCustomOpen && (
				<CustomRangeSheet
					range={range}
					onSelect={onChange}
					onClose={() => setIsCustomOpen(false)}
				/>
			)}
		</>
	);
}
