import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import useDestructiveAction from "../../hooks/useDestructiveAction";
import { useUndoImport } from "../../hooks/useImports";
import useIsOnline from "../../hooks/useIsOnline";
import useRoutes from "../../hooks/useRoutes";
import { buildReportParams, IMPORT_KINDS } from "../../utils/importRules";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Header from "../ui/Header";
import Screen from "../ui/Screen";
import Text from "../ui/Text";
import ImportReport from "./ImportReport";

/** An import that has ended: completed, failed or undone. */
export default function ImportResult({ record }) {
	const { t } = useTranslation("imports");
	const navigation = useNavigation();
	const { openRoute } = useRoutes();
	const { kind, status, summary } = record;
	const header = <Header title={t(`result.title.${kind}`)} subtitle={record.fileName} />;

	if (status !== "completed") {
		const hasFailed = status === "failed";
		return (
			<Screen header={header}>
				<EmptyState
					icon={hasFailed ? "alert-circle-outline" : "arrow-undo-outline"}
					tone={hasFailed ? "danger" : "neutral"}
					title={t(`result.${status}`)}
					message={
						hasFailed
							? t([`failures.${record.failureCode}`, "failures.interrupted"])
							: t("result.undoneMessage", { count: summary.addedCount })
					}
					action={{
						label: t("result.startAgain"),
						onPress: () => navigation.popTo("Import", { kind }),
					}}
				/>
			</Screen>
		);
	}

	return (
		<Screen
			header={header}
			footer={
				<Button
					label={t(`result.open.${kind}`)}
					trailingIcon="arrow-forward"
					onPress={() => openRoute(IMPORT_KINDS[kind].routeName, buildReportParams(record))}
				/>
			}
		>
			<EmptyState compact icon="checkmark-circle" tone="success" title={t("result.completed")} />
			<ImportReport record={record} />
			{kind === "sales" && <UndoControl record={record} />}
		</Screen>
	);
}

function UndoControl({ record }) {
	const { t } = useTranslation("imports");
	const isOnline = useIsOnline();
	const undo = useUndoImport(record.id);
	const confirmUndo = useDestructiveAction(undo, {
		title: t("undo.title"),
		message: t("undo.message", { count: record.summary.addedCount }),
		confirmLabel: t("undo.confirm"),
	});

	if (!record.canUndo) {
		return (
			<Text variant="caption" tone="secondary" align="center">
				{t("errors:newer_import_exists")}
			</Text>
		);
	}
	return (
		<Button
			variant="danger"
			icon="arrow-undo-outline"
			label={t("undo.action")}
			loading={undo.isPending}
			disabled={!isOnline}
			onPress={confirmUndo}
		/>
	);
}
