import { useTranslation } from "react-i18next";

import useImportErrorMessage from "../../hooks/useImportErrorMessage";
import { useCommitImport } from "../../hooks/useImports";
import useIsOnline from "../../hooks/useIsOnline";
import { confirmAction } from "../../stores/useDialogStore";
import { countChanges, SETTING_ANSWERS } from "../../utils/importRules";
import Button from "../ui/Button";
import Header from "../ui/Header";
import ListField from "../ui/ListField";
import ListRow from "../ui/ListRow";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import ImportReport from "./ImportReport";

export default function ReviewStep({
	record,
	isSaving,
	errorMessage,
	onEditColumns,
	onChangeSettings,
}) {
	const { t } = useTranslation("imports");
	const isOnline = useIsOnline();
	const getErrorMessage = useImportErrorMessage();
	const commit = useCommitImport(record.id);
	const { kind, summary, rowErrorCount } = record;
	const hasChanges = countChanges(summary) > 0;
	const count = summary.addedCount + summary.updatedCount;
	const failureMessage = commit.error ? getErrorMessage(commit.error) : errorMessage;
	const answeredSettings = Object.keys(SETTING_ANSWERS).filter((name) => record[name]);

	async function confirmImport() {
		const isConfirmed =
			rowErrorCount === 0 ||
			(await confirmAction({
				title: t("review.skipTitle", { count: rowErrorCount }),
				message: t("review.skipMessage"),
				confirmLabel: t("review.skipConfirm"),
			}));
		if (isConfirmed) {
			commit.mutate();
		}
	}

	return (
		<Screen
			header={<Header title={t("review.title")} subtitle={record.fileName} />}
			footer={
				<>
					{failureMessage && <Notice tone="danger" message={failureMessage} />}
					<Button
						label={hasChanges ? t(`review.confirm.${kind}`, { count }) : t("review.nothing")}
						loading={commit.isPending || isSaving}
						disabled={!hasChanges || !isOnline}
						onPress={confirmImport}
					/>
				</>
			}
		>
			{!hasChanges && summary.unchangedCount > 0 && (
				<Notice tone="success" message={t("review.upToDate")} />
			)}
			<ImportReport record={record} />
			<ListRow
				card
				icon={record.format ? "sparkles-outline" : "git-compare-outline"}
				tone="info"
				title={t("review.columns")}
				subtitle={
					record.format
						? t(`formats.${record.format}`)
						: t("review.columnCount", { count: Object.keys(record.columnMapping).length })
				}
				disabled={isSaving}
				onPress={onEditColumns}
			/>
			{answeredSettings.map((name) => (
				<ListField
					key={name}
					label={t(`question.${name}.label`)}
					options={SETTING_ANSWERS[name].map((value) => ({ value, label: t(`answers.${value}`) }))}
					value={record[name]}
					disabled={isSaving || !isOnline}
					onChange={(value) => onChangeSettings({ [name]: value })}
				/>
			))}
		</Screen>
	);
}
