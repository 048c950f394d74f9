import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useFormatters from "../../hooks/useFormatters";
import useMenu from "../../hooks/useMenu";
import useStoreForm from "../../hooks/useStoreForm";
import { taxSchema } from "../../utils/storeForms";
import Column from "../ui/Column";
import Divider from "../ui/Divider";
import Field from "../ui/Field";
import FormField from "../ui/FormField";
import FormSheet from "../ui/FormSheet";
import Row from "../ui/Row";
import SectionLabel from "../ui/SectionLabel";
import SegmentedControl from "../ui/SegmentedControl";
import Text from "../ui/Text";

const TAX_MODES = ["none", "inclusive", "exclusive"];
const RATE_INPUT_PROPS = { keyboardType: "decimal-pad", suffix: "%", selectTextOnFocus: true };

function CategoryRateFields({ control, categories }) {
	const { t } = useTranslation("stores");
	const defaultRate = useWatch({ control, name: "taxRate" });

	return (
		<>
			<Divider />
			<Column gap="xs">
				<SectionLabel>{t("tax.categoryRates")}</SectionLabel>
				<Text variant="caption" tone="secondary">
					{t("tax.categoryRatesHint")}
				</Text>
			</Column>
			{categories.map(({ id, name }) => (
				<Row key={id}>
					<Text weight="semibold" style={styles.column}>
						{name}
					</Text>
					<FormField
						hideLabel
						control={control}
						name={`categoryTaxRates.${id}`}
						label={t("tax.categoryRate", { name })}
						placeholder={defaultRate}
						style={styles.column}
						{...RATE_INPUT_PROPS}
					/>
				</Row>
			))}
		</>
	);
}

export default function TaxSheet({ store, onClose }) {
	const { t } = useTranslation("stores");
	const { formatNumber } = useFormatters();
	const categories = useMenu().data?.categories ?? [];
	const { taxMode, taxRate, taxId, categoryTaxRates } = store;
	const apiForm = useStoreForm({
		schema: taxSchema,
		defaultValues: {
			taxMode,
			taxId,
			taxRate: taxMode === "none" && taxRate === "0" ? "" : formatNumber(taxRate),
			categoryTaxRates: Object.fromEntries([
				...categories.map(({ id }) => [id, ""]),
				...Object.entries(categoryTaxRates).map(([id, rate]) => [id, formatNumber(rate)]),
			]),
		},
		onSaved: onClose,
	});
	const { control } = apiForm;
	const selectedMode = useWatch({ control, name: "taxMode" });
	const isTaxed = selectedMode !== "none";

	return (
		<FormSheet
			title={t("tax.title")}
			subtitle={t("tax.subtitle")}
			apiForm={apiForm}
			onClose={onClose}
		>
			<Field hint={t(`tax.modeHint.${selectedMode}`)}>
				<FormField
					as={SegmentedControl}
					control={control}
					name="taxMode"
					label={t("tax.title")}
					options={TAX_MODES.map((mode) => ({ value: mode, label: t(`tax.mode.${mode}`) }))}
				/>
			</Field>
			{isTaxed && (
				<FormField control={control} name="taxRate" label={t("tax.rate")} {...RATE_INPUT_PROPS} />
			)}
			<FormField
				control={control}
				name="taxId"
				label={t("tax.id")}
				hint={t("tax.idHint")}
				autoCapitalize="characters"
				autoCorrect={false}
				enterKeyHint="done"
			/>
			{isTaxed && categories.length > 0 && (
				<CategoryRateFields control={control} categories={categories} />
			)}
		</FormSheet>
	);
}

const styles = StyleSheet.create({ column: { flex: 1 } });
