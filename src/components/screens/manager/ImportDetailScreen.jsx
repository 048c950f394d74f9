import { useTranslation } from "react-i18next";

import { useDiscardPreviewOnLeave, useImport } from "../../../hooks/useImports";
import ImportPreview from "../../imports/ImportPreview";
import ImportProgress from "../../imports/ImportProgress";
import ImportResult from "../../imports/ImportResult";
import Header from "../../ui/Header";
import QueryView from "../../ui/QueryView";
import Screen from "../../ui/Screen";
import Skeleton from "../../ui/Skeleton";

export default function ImportDetailScreen({ navigation, route }) {
	const { t } = useTranslation("imports");
	const { importId } = route.params;
	const query = useImport(importId);
	const record = query.data;
	useDiscardPreviewOnLeave(importId, navigation);

	if (!record) {
		return (
			<Screen header={<Header title={t("title")} />}>
				<QueryView query={query} skeleton={<Skeleton heights={[150, 200, 120]} />} />
			</Screen>
		);
	}
	if (record.status === "preview") {
		return <ImportPreview record={record} />;
	}
	if (record.status === "running") {
		return <ImportProgress record={record} />;
	}
	return <ImportResult record={record} />;
}
