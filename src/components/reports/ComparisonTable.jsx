import { useTranslation } from "react-i18next";

import DeltaBadge from "../charts/DeltaBadge";
import FigureTable from "./FigureTable";
import usePreviousRangeName from "./usePreviousRangeName";

/** A FigureTable whose rows also have the numbers `current` and `previous`, shown as a change. */
export default function ComparisonTable({ previousRange, describeRow, ...tableProps }) {
	const { t } = useTranslation("reports");
	const range = usePreviousRangeName(previousRange);

	function describeComparedRow(record, index) {
		const { current, previous, ...row } = describeRow(record, index);
		return { ...row, badge: <DeltaBadge current={current} previous={previous} showIcon={false} /> };
	}

	return (
		<FigureTable
			{...tableProps}
			caption={t("comparison.caption", { range })}
			describeRow={describeComparedRow}
		/>
	);
}
