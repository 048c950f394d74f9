import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import useCurrentStore from "../../hooks/useCurrentStore";
import { ASSIGNABLE_ROLES } from "../../utils/staff";
import Chip from "../ui/Chip";
import Field from "../ui/Field";
import FormField from "../ui/FormField";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import SelectField from "../ui/SelectField";
import SwitchRow from "../ui/SwitchRow";

function StoresField({ label, stores, value, onChange, error }) {
	function toggleStore(storeId) {
		onChange(value.includes(storeId) ? value.filter((id) => id !== storeId) : [...value, storeId]);
	}

	return (
		<Field label={label} error={error}>
			<Row wrap role="group" aria-label={label}>
				{stores.map(({ id, name }) => (
					<Chip
						key={id}
						role="checkbox"
						label={name}
						icon={value.includes(id) ? "checkmark" : "add"}
						selected={value.includes(id)}
						onPress={() => toggleStore(id)}
					/>
				))}
			</Row>
		</Field>
	);
}

/** The `role`, `storeIds` and `canSeeProfit` values of a form. */
export default function AccessFields({ control }) {
	const { t } = useTranslation("staff");
	const { stores } = useCurrentStore();
	const role = useWatch({ control, name: "role" });

	return (
		<>
			<FormField
				as={SelectField}
				control={control}
				name="role"
				label={t("role")}
				hint={t(`roleDescriptions.${role}`)}
				options={ASSIGNABLE_ROLES.map((value) => ({ value, label: t(`common:role.${value}`) }))}
			/>
			{role === "manager" && (
				<RowGroup elevated>
					<FormField
						as={SwitchRow}
						control={control}
						name="canSeeProfit"
						label={t("canSeeProfit")}
						hint={t("canSeeProfitHint")}
					/>
				</RowGroup>
			)}
			{stores.length > 1 && (
				<FormField
					as={StoresField}
					control={control}
					name="storeIds"
					label={t("stores")}
					stores={stores}
				/>
			)}
		</>
	);
}
