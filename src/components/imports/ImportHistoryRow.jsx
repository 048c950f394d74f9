import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import { IMPORT_KINDS, IMPORT_STATUS_TONES } from "../../utils/importRules";
import { joinDetails } from "../../utils/text";
import Badge from "../ui/Badge";
import ListRow from "../ui/ListRow";

export default function ImportHistoryRow({ record, onPress }) {
	const { t } = useTranslation("imports");
	const { formatDateTime } = useFormatters();
	const { isCompact } = useLayout();
	const { kind, status, summary } = record;
	const statusLabel = t(`status.${status}`);
	const count = summary.addedCount + summary.updatedCount;

	return (
		<ListRow
			card
			icon={isCompact ? undefined : IMPORT_KINDS[kind].icon}
			tone={IMPORT_KINDS[kind].tone}
			title={record.fileName || t(`kinds.${kind}`)}
			subtitle={joinDetails(
				isCompact ? statusLabel : null,
				status === "failed" ? null : t(`count.${kind}`, { count }),
				formatDateTime(record.createdAt),
			)}
			trailing={isCompact ? null : <Badge label={statusLabel} tone={IMPORT_STATUS_TONES[status]} />}
			onPress={onPress}
		/>
	);
}
