import { useTranslation } from "react-i18next";

import DeltaBadge from "../charts/DeltaBadge";
import Card from "../ui/Card";
import Column from "../ui/Column";
import FittedText from "../ui/FittedText";
import Text from "../ui/Text";
import usePreviousRangeName from "./usePreviousRangeName";

/** A report's main figure, with its difference from `previousValue` in words, above `children`. */
export default function HeadlineCard({
	title,
	value,
	previousValue,
	previousRange,
	formatValue,
	children,
}) {
	const { t } = useTranslation("reports");
	const range = usePreviousRangeName(previousRange);

	function describeDifference() {
		if (!previousValue) {
			return t("comparison.none", { range });
		}
		if (value === null || value === previousValue) {
			return t("comparison.plain", { amount: formatValue(previousValue), range });
		}
		const amount = formatValue(Math.abs(value - previousValue));
		return t(value > previousValue ? "comparison.more" : "comparison.less", { amount, range });
	}

	return (
		<Card
			testID="report-headline"
			title={title}
			accessory={<DeltaBadge current={value} previous={previousValue} />}
		>
			<Column gap="xs">
				<FittedText variant="headline">{formatValue(value)}</FittedText>
				<Text variant="caption" tone="secondary">
					{describeDifference()}
				</Text>
			</Column>
			{children}
		</Card>
	);
}
