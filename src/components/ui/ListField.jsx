import { useState } from "react";
import { useTranslation } from "react-i18next";

import FieldButton from "./FieldButton";
import ListSheet from "./ListSheet";

/** A field whose `options` open in a ListSheet, for lists too long for SelectField. */
export default function ListField({ label, options, value, onChange, placeholder, ...fieldProps }) {
	const { t } = useTranslation("ui");
	const [isOpen, setIsOpen] = useState(false);
	const text = options.find((option) => option.value === value)?.label ?? value;

	return (
		<>
			<FieldButton
				{...fieldProps}
				label={label}
				text={text}
				placeholder={placeholder ?? t("choose")}
				onPress={() => setIsOpen(true)}
			/>
			<ListSheet
				visible={isOpen}
				title={label}
				options={options}
				value={value}
				onSelect={onChange}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}
