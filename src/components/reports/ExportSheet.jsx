import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import useCurrentStore from "../../hooks/useCurrentStore";
import useFileExport from "../../hooks/useFileExport";
import useFormatters from "../../hooks/useFormatters";
import useIsOnline from "../../hooks/useIsOnline";
import useTheme from "../../hooks/useTheme";
import { describeExport } from "../../services/reportService";
import { joinDetails } from "../../utils/text";
import ListRow from "../ui/ListRow";
import Notice from "../ui/Notice";
import RowGroup from "../ui/RowGroup";
import Sheet from "../ui/Sheet";

const RECORD_EXPORTS = [
	{ name: "orders", icon: "receipt-outline", tone: "info" },
	{ name: "lines", icon: "list-outline", tone: "accent" },
	{ name: "tenders", icon: "card-outline", tone: "success" },
	{ name: "refunds", icon: "arrow-undo-outline", tone: "danger" },
];

/** Offers the summary of the tab `tabName` and the range's records as CSV files. */
export default function ExportSheet({ tabName, params, onClose }) {
	const { t } = useTranslation("reports");
	const { colors } = useTheme();
	const { stores } = useCurrentStore();
	const { formatDateRange } = useFormatters();
	const isOnline = useIsOnline();
	const { exportFile, isExporting } = useFileExport();
	const [selectedName, setSelectedName] = useState(null);
	const store = stores.length === 1 ? stores[0] : stores.find(({ id }) => id === params.storeId);

	async function shareExport(name) {
		setSelectedName(name);
		if (await exportFile(describeExport(name, params))) {
			onClose();
		}
	}

	function renderRow({ name, ...rowProps }) {
		const isBusy = isExporting && name === selectedName;
		return (
			<ListRow
				key={name}
				{...rowProps}
				trailing={isBusy && <ActivityIndicator color={colors.primary} aria-hidden />}
				busy={isBusy}
				disabled={!isOnline || (isExporting && !isBusy)}
				onPress={() => shareExport(name)}
			/>
		);
	}

	return (
		<Sheet
			title={t("export.title")}
			subtitle={joinDetails(formatDateRange(params.from, params.to), store?.name ?? t("allStores"))}
			onClose={onClose}
		>
			{!isOnline && (
				<Notice tone="danger" icon="cloud-offline-outline" message={t("export.offline")} />
			)}
			<RowGroup elevated>
				{renderRow({
					name: tabName,
					icon: "stats-chart-outline",
					title: t(`tabs.${tabName}`),
					subtitle: t("export.summary"),
				})}
				{RECORD_EXPORTS.map((record) =>
					renderRow({
						...record,
						title: t(`export.${record.name}.title`),
						subtitle: t(`export.${record.name}.detail`),
					}),
				)}
			</RowGroup>
		</Sheet>
	);
}
