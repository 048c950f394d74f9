import { useState } from "react";
import { useTranslation } from "react-i18next";

import useDeviceServices from "../../hooks/useDeviceServices";
import useFormatters from "../../hooks/useFormatters";
import FieldButton from "./FieldButton";

/** A date, chosen with the system picker. `value`, `minimum` and `maximum` are YYYY-MM-DD. */
export default function DateField({
	value,
	onChange,
	minimum,
	maximum,
	placeholder,
	...fieldProps
}) {
	const { t } = useTranslation("ui");
	const { DatePicker } = useDeviceServices();
	const { formatDate, getToday } = useFormatters();
	const [isOpen, setIsOpen] = useState(false);

	function handleSelect(date) {
		setIsOpen(false);
		onChange(date);
	}

	return (
		<>
			<FieldButton
				{...fieldProps}
				icon="calendar-outline"
				text={value && formatDate(value, "medium")}
				placeholder={placeholder ?? t("choose")}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<DatePicker
					mode="date"
					label={fieldProps.label}
					value={value || getToday()}
					minimum={minimum}
					maximum={maximum}
					onSelect={handleSelect}
					onDismiss={() => setIsOpen(false)}
				/>
			)}
		</>
	);
}
