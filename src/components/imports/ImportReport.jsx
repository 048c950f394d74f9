import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import AmountRow from "../ui/AmountRow";
import Card from "../ui/Card";
import ProblemGroup from "./ProblemGroup";
import SummaryCard from "./SummaryCard";

/** What an import will do, or did: its figures, its skipped rows and its problems. */
export default function ImportReport({ record }) {
	const { t } = useTranslation("imports");
	const { formatNumber } = useFormatters();
	const skippedRowCounts = Object.entries(record.skippedRowCounts);

	return (
		<>
			<SummaryCard record={record} />
			{skippedRowCounts.length > 0 && (
				<Card title={t("skipped.title")}>
					{skippedRowCounts.map(([reason, count]) => (
						<AmountRow key={reason} label={t(`skipped.${reason}`)} value={formatNumber(count)} />
					))}
				</Card>
			)}
			<ProblemGroup
				title={t("problems.errors")}
				tone="danger"
				problems={record.rowErrors}
				totalCount={record.rowErrorCount}
			/>
			<ProblemGroup
				title={t("problems.warnings")}
				tone="primary"
				problems={record.rowWarnings}
				totalCount={record.rowWarningCount}
			/>
		</>
	);
}
