import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import useCurrentStore from "../../hooks/useCurrentStore";
import useFileExport from "../../hooks/useFileExport";
import useIsOnline from "../../hooks/useIsOnline";
import useTheme from "../../hooks/useTheme";
import { buildExportRequest } from "../../services/importService";
import { IMPORT_KINDS } from "../../utils/importRules";
import Icon from "../ui/Icon";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

export default function ExportGroup() {
	const { t } = useTranslation("imports");
	return (
		<RowGroup title={t("export.title")}>
			<ExportRow kind="menu" />
			<ExportRow kind="members" />
		</RowGroup>
	);
}

function ExportRow({ kind }) {
	const { t } = useTranslation("imports");
	const { colors } = useTheme();
	const { brand } = useCurrentStore();
	const isOnline = useIsOnline();
	const { exportFile, isExporting } = useFileExport();

	return (
		<ListRow
			title={t(`export.${kind}`)}
			subtitle={t(`export.${kind}Detail`)}
			icon={IMPORT_KINDS[kind].icon}
			tone={IMPORT_KINDS[kind].tone}
			disabled={!isOnline}
			busy={isExporting}
			trailing={
				isExporting ? (
					<ActivityIndicator color={colors.primary} aria-hidden />
				) : (
					<Icon name="share-outline" tone="secondary" />
				)
			}
			onPress={() => exportFile(buildExportRequest(brand.id, kind))}
		/>
	);
}
