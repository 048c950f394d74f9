import { useTranslation } from "react-i18next";
import { z } from "zod";

import useApiForm from "../../hooks/useApiForm";
import { useDeleteTable, useSaveTable } from "../../hooks/useTableMutations";
import { showToast } from "../../stores/useToastStore";
import { suggestNextTable } from "../../utils/tables";
import { createTextRule, nameRule } from "../../utils/validation";
import DeleteButton from "../ui/DeleteButton";
import FormField from "../ui/FormField";
import FormSheet from "../ui/FormSheet";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import Stepper from "../ui/Stepper";
import Text from "../ui/Text";
import AreaField from "./AreaField";

const MAX_SEAT_COUNT = 99;
const MAX_AREA_LENGTH = 60;

const schema = z.object({
	label: nameRule,
	seats: z.number(),
	area: createTextRule(MAX_AREA_LENGTH),
});

/** Edits or deletes `table`, or adds one to the store's `tables`. */
export default function TableSheet({ table, tables, onClose }) {
	const { t } = useTranslation("tables");
	const saveTable = useSaveTable();
	const deleteTable = useDeleteTable();
	const { label, seats, area } = table ?? suggestNextTable(tables);
	const apiForm = useApiForm({
		schema,
		defaultValues: { label, seats, area },
		onSubmit: async (values) => {
			await saveTable.mutateAsync({ tableId: table?.id, values });
			showToast(t("saved", { label: values.label }));
			onClose();
		},
	});
	const { control } = apiForm;
	const isOccupied = Boolean(table?.occupiedOrderId);
	const areas = [...new Set(tables.map((other) => other.area).filter(Boolean))];

	const deleteButton = table && (
		<DeleteButton
			label={t("delete")}
			disabled={isOccupied}
			mutation={deleteTable}
			variables={table.id}
			title={t("deleteTitle", { label })}
			message={t("deleteMessage")}
			successMessage={t("deleted", { label })}
			onSuccess={onClose}
		/>
	);

	return (
		<FormSheet
			title={t(table ? "edit" : "new")}
			apiForm={apiForm}
			actions={deleteButton}
			onClose={onClose}
		>
			{isOccupied && <Notice message={t("errors:table_has_open_order")} />}
			<FormField
				control={control}
				name="label"
				label={t("form.label")}
				autoCorrect={false}
				enterKeyHint="done"
			/>
			<FormField as={AreaField} control={control} name="area" areas={areas} enterKeyHint="done" />
			<Row justify="space-between">
				<Text weight="semibold">{t("form.seats")}</Text>
				<FormField
					as={Stepper}
					control={control}
					name="seats"
					label={t("form.seats")}
					min={1}
					max={MAX_SEAT_COUNT}
				/>
			</Row>
		</FormSheet>
	);
}
