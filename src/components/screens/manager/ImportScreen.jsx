import { useTranslation } from "react-i18next";

import useImportUpload from "../../../hooks/useImportUpload";
import { useImportHistory } from "../../../hooks/useImports";
import ExportGroup from "../../imports/ExportGroup";
import ImportHistoryRow from "../../imports/ImportHistoryRow";
import UploadCard from "../../imports/UploadCard";
import UploadFooter from "../../imports/UploadFooter";
import EmptyState from "../../ui/EmptyState";
import Header from "../../ui/Header";
import PagedList from "../../ui/PagedList";
import Screen from "../../ui/Screen";
import SectionLabel from "../../ui/SectionLabel";
import Skeleton from "../../ui/Skeleton";

export default function ImportScreen({ navigation, route }) {
	const { t } = useTranslation("imports");
	const history = useImportHistory();
	const upload = useImportUpload(route.params?.kind, openImport);

	function openImport(record) {
		navigation.navigate("ImportDetail", { importId: record.id });
	}

	return (
		<Screen
			scroll={false}
			header={<Header title={t("title")} subtitle={t("subtitle")} />}
			footer={<UploadFooter upload={upload} />}
		>
			<PagedList
				query={history}
				header={
					<>
						<UploadCard upload={upload} />
						<ExportGroup />
						<SectionLabel>{t("history.title")}</SectionLabel>
					</>
				}
				skeleton={<Skeleton count={2} />}
				empty={
					<EmptyState
						compact
						icon="time-outline"
						tone="neutral"
						title={t("history.emptyTitle")}
						message={t("history.emptyMessage")}
					/>
				}
				renderItem={({ item }) => (
					<ImportHistoryRow record={item} onPress={() => openImport(item)} />
				)}
			/>
		</Screen>
	);
}
