import { useState } from "react";
import { useTranslation } from "react-i18next";

import SelectField from "../ui/SelectField";
import TextField from "../ui/TextField";

const NEW_AREA = null;

/** Selects one of the store's `areas` or none, or takes the name of a new one. */
export default function AreaField({ areas, value, error, onChange, ...inputProps }) {
	const { t } = useTranslation("tables");
	const [isNewArea, setIsNewArea] = useState(areas.length === 0);

	function selectArea(area) {
		setIsNewArea(area === NEW_AREA);
		onChange(area ?? "");
	}

	return (
		<>
			{areas.length > 0 && (
				<SelectField
					label={t("form.area")}
					options={[
						...areas.map((area) => ({ value: area, label: area })),
						{ value: "", label: t("noArea") },
						{ value: NEW_AREA, label: t("form.newArea") },
					]}
					value={isNewArea ? NEW_AREA : value}
					onChange={selectArea}
				/>
			)}
			{isNewArea && (
				<TextField
					label={t("form.areaName")}
					placeholder={t("form.areaPlaceholder")}
					value={value}
					error={error}
					onChange={onChange}
					{...inputProps}
				/>
			)}
		</>
	);
}
