import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import useStoreForm from "../../hooks/useStoreForm";
import { MAX_TIP_PERCENTAGE_COUNT, tipsSchema } from "../../utils/storeForms";
import Chip from "../ui/Chip";
import Field from "../ui/Field";
import FormField from "../ui/FormField";
import FormSheet from "../ui/FormSheet";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import SwitchRow from "../ui/SwitchRow";

const COMMON_PERCENTAGES = [5, 8, 10, 12, 15, 18, 20, 22, 25, 30];

function sortDistinct(numbers) {
	return [...new Set(numbers)].sort((first, second) => first - second);
}

function PercentagesField({ value: selected, savedPercentages, error, onChange }) {
	const { t } = useTranslation("stores");
	const { formatPercent } = useFormatters();

	return (
		<Field
			label={t("tips.percentages")}
			hint={t("tips.percentagesHint", { limit: MAX_TIP_PERCENTAGE_COUNT })}
			error={error}
		>
			<Row wrap>
				{sortDistinct([...COMMON_PERCENTAGES, ...savedPercentages]).map((percentage) => {
					const isSelected = selected.includes(percentage);
					const others = selected.filter((other) => other !== percentage);
					return (
						<Chip
							key={percentage}
							role="checkbox"
							label={formatPercent(percentage / 100)}
							selected={isSelected}
							disabled={others.length >= MAX_TIP_PERCENTAGE_COUNT}
							onPress={() => onChange(isSelected ? others : sortDistinct([...others, percentage]))}
						/>
					);
				})}
			</Row>
		</Field>
	);
}

export default function TipsSheet({ store, onClose }) {
	const { t } = useTranslation("stores");
	const { tipsEnabled, tipPercentages } = store;
	const apiForm = useStoreForm({
		schema: tipsSchema,
		defaultValues: { tipsEnabled, tipPercentages },
		onSaved: onClose,
	});
	const { control } = apiForm;
	const isEnabled = useWatch({ control, name: "tipsEnabled" });

	return (
		<FormSheet title={t("tips.title")} apiForm={apiForm} onClose={onClose}>
			<RowGroup elevated>
				<FormField
					as={SwitchRow}
					control={control}
					name="tipsEnabled"
					label={t("tips.enabled")}
					hint={t("tips.enabledHint")}
				/>
			</RowGroup>
			{isEnabled && (
				<FormField
					as={PercentagesField}
					control={control}
					name="tipPercentages"
					savedPercentages={tipPercentages}
				/>
			)}
		</FormSheet>
	);
}
