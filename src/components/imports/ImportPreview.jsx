import { useState } from "react";

import useImportErrorMessage from "../../hooks/useImportErrorMessage";
import { useUpdateImport } from "../../hooks/useImports";
import { areMappingsEqual } from "../../utils/importRules";
import MappingStep from "./MappingStep";
import QuestionStep from "./QuestionStep";
import ReviewStep from "./ReviewStep";

/** Leads through the columns, any question about an ambiguous file, and the review. */
export default function ImportPreview({ record }) {
	const update = useUpdateImport(record.id);
	const getErrorMessage = useImportErrorMessage();
	const [isEditingColumns, setIsEditingColumns] = useState(record.format === null);
	const [hasConfirmedColumns, setHasConfirmedColumns] = useState(record.format !== null);
	const saveState = {
		isSaving: update.isPending,
		errorMessage: update.error && getErrorMessage(update.error),
	};

	function closeColumns() {
		setIsEditingColumns(false);
		setHasConfirmedColumns(true);
	}

	function saveColumns(columnMapping) {
		if (areMappingsEqual(columnMapping, record.columnMapping)) {
			closeColumns();
		} else {
			update.mutate({ columnMapping }, { onSuccess: closeColumns });
		}
	}

	const isMappingIncomplete = record.missingFields.length > 0;
	if (isEditingColumns || isMappingIncomplete) {
		return (
			<MappingStep
				record={record}
				{...saveState}
				onSave={saveColumns}
				onBack={hasConfirmedColumns && !isMappingIncomplete ? closeColumns : undefined}
			/>
		);
	}
	if (record.question) {
		return (
			<QuestionStep
				key={record.question.name}
				record={record}
				{...saveState}
				onAnswer={(answer) => update.mutate({ [record.question.name]: answer })}
			/>
		);
	}
	return (
		<ReviewStep
			record={record}
			{...saveState}
			onEditColumns={() => setIsEditingColumns(true)}
			onChangeSettings={update.mutate}
		/>
	);
}
