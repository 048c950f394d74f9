import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import useTables from "../../hooks/useTables";
import { addDays } from "../../utils/dates";
import { buildStatusOptions, buildTypeOptions, NO_FILTERS } from "../../utils/orderList";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import Column from "../ui/Column";
import DateField from "../ui/DateField";
import Field from "../ui/Field";
import ListField from "../ui/ListField";
import Row from "../ui/Row";
import SelectField from "../ui/SelectField";
import Sheet from "../ui/Sheet";

function buildDatePresets(today) {
	return {
		anyDate: { from: null, to: null },
		today: { from: today, to: today },
		yesterday: { from: addDays(today, -1), to: addDays(today, -1) },
		week: { from: addDays(today, -6), to: today },
		month: { from: addDays(today, -29), to: today },
	};
}

function DateRangeFields({ from, to, onChange }) {
	const { t } = useTranslation("orders");
	const { isCompact } = useLayout();
	const today = useFormatters().getToday();
	const Container = isCompact ? Column : Row;
	const fieldProps = { maximum: today, style: !isCompact && styles.fill };

	return (
		<>
			<Field label={t("filters.dates")}>
				<Row wrap role="radiogroup" aria-label={t("filters.dates")} style={styles.chips}>
					{Object.entries(buildDatePresets(today)).map(([name, range]) => (
						<Chip
							key={name}
							fill={!isCompact}
							label={t(`filters.${name}`)}
							selected={range.from === from && range.to === to}
							onPress={() => onChange(range)}
						/>
					))}
				</Row>
			</Field>
			{/* Choosing one end past the other moves both, so the range is never reversed. */}
			<Container gap="md">
				<DateField
					{...fieldProps}
					label={t("filters.from")}
					value={from}
					onChange={(date) => onChange({ from: date, to: to && to >= date ? to : today })}
				/>
				<DateField
					{...fieldProps}
					label={t("filters.to")}
					value={to}
					onChange={(date) => onChange({ from: from && from <= date ? from : date, to: date })}
				/>
			</Container>
		</>
	);
}

export default function OrderFilterSheet({ filters, onApply, onClose }) {
	const { t } = useTranslation("orders");
	const { data: tables = [] } = useTables();
	const [draft, setDraft] = useState(filters);
	const updateDraft = (changes) => setDraft({ ...draft, ...changes });
	const tableOptions = [
		{ value: null, label: t("filters.anyTable") },
		...tables.map(({ id, label, area }) => ({ value: id, label, detail: area })),
	];

	function applyFilters(nextFilters) {
		onApply(nextFilters);
		onClose();
	}

	const footer = (
		<Row gap="md">
			<Button
				variant="secondary"
				label={t("common:actions.clear")}
				onPress={() => applyFilters(NO_FILTERS)}
			/>
			<Button label={t("filters.apply")} onPress={() => applyFilters(draft)} style={styles.fill} />
		</Row>
	);

	return (
		<Sheet title={t("filters.title")} footer={footer} onClose={onClose}>
			<Field label={t("filters.type")}>
				<Row wrap role="radiogroup" aria-label={t("filters.type")} style={styles.chips}>
					{buildTypeOptions(t).map(({ value, label }) => (
						<Chip
							key={label}
							label={label}
							selected={value === draft.type}
							onPress={() => updateDraft({ type: value })}
						/>
					))}
				</Row>
			</Field>
			<DateRangeFields from={draft.from} to={draft.to} onChange={updateDraft} />
			<SelectField
				label={t("filters.status")}
				options={buildStatusOptions(t).map(({ value, label }) => ({
					value: value ?? "all",
					label,
				}))}
				value={draft.status ?? "all"}
				onChange={(value) => updateDraft({ status: value === "all" ? null : value })}
			/>
			{tables.length > 0 && (
				<ListField
					label={t("filters.table")}
					options={tableOptions}
					value={draft.tableId}
					onChange={(tableId) => updateDraft({ tableId })}
				/>
			)}
		</Sheet>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 }, chips: { rowGap: 0 } });
