import { useState } from "react";
import { useTranslation } from "react-i18next";

import useIsOnline from "../../hooks/useIsOnline";
import { MAIN_FIELDS, setMappedColumn } from "../../utils/importRules";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Header from "../ui/Header";
import ListField from "../ui/ListField";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import Text from "../ui/Text";

const UNMAPPED = "";

export default function MappingStep({ record, isSaving, errorMessage, onSave, onBack }) {
	const { t } = useTranslation("imports");
	const isOnline = useIsOnline();
	const [mapping, setMapping] = useState(record.columnMapping);
	const [isShowingAll, setIsShowingAll] = useState(false);
	const [wasSubmitted, setWasSubmitted] = useState(false);

	const allFields = [...new Set([...MAIN_FIELDS[record.kind], ...record.mappableFields])];
	const fields = allFields.filter(
		(field) =>
			isShowingAll || MAIN_FIELDS[record.kind].includes(field) || field in record.columnMapping,
	);
	const missingFields = record.requiredFields
		.filter((group) => !group.some((field) => field in mapping))
		.map(([field]) => field);
	const options = [
		{ value: UNMAPPED, label: t("mapping.unmapped") },
		...record.columns.map((column) => ({
			value: column,
			label: column,
			detail: record.sampleValues[column],
		})),
	];
	const getLabel = (field) => t(`fields.${record.kind}.${field}`);
	const missingMessage =
		wasSubmitted &&
		missingFields.length > 0 &&
		t("mapping.missing", { fields: missingFields.map(getLabel).join(", ") });

	function submitMapping() {
		setWasSubmitted(true);
		if (missingFields.length === 0) {
			onSave(mapping);
		}
	}

	function renderField(field) {
		const sample = record.sampleValues[mapping[field]];
		return (
			<ListField
				key={field}
				label={getLabel(field)}
				options={options}
				value={mapping[field]}
				placeholder={t("mapping.unmapped")}
				hint={sample && t("mapping.sample", { value: sample })}
				error={wasSubmitted && missingFields.includes(field) ? t("mapping.required") : undefined}
				disabled={isSaving}
				onChange={(column) => setMapping(setMappedColumn(mapping, field, column))}
			/>
		);
	}

	return (
		<Screen
			header={<Header title={t("mapping.title")} subtitle={record.fileName} onBack={onBack} />}
			footer={
				<>
					{(missingMessage || errorMessage) && (
						<Notice tone="danger" message={missingMessage || errorMessage} />
					)}
					<Button
						label={t("common:actions.continue")}
						loading={isSaving}
						disabled={!isOnline}
						onPress={submitMapping}
					/>
				</>
			}
		>
			<Text tone="secondary">{t(`mapping.intro.${record.kind}`)}</Text>
			<Card>{fields.map(renderField)}</Card>
			{fields.length < allFields.length && (
				<Button
					variant="secondary"
					label={t("mapping.showAll")}
					icon="add"
					onPress={() => setIsShowingAll(true)}
				/>
			)}
		</Screen>
	);
}
