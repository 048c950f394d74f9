import { useState } from "react";
import { useTranslation } from "react-i18next";

import useDeviceServices from "../../hooks/useDeviceServices";
import useFormatters from "../../hooks/useFormatters";
import FieldButton from "./FieldButton";

const DEFAULT_TIME = "12:00";

/** A time of day, chosen with the system picker. `value` is HH:mm. */
export default function TimeField({ value, onChange, placeholder, ...fieldProps }) {
	const { t } = useTranslation("ui");
	const { DatePicker } = useDeviceServices();
	const { formatClockTime } = useFormatters();
	const [isOpen, setIsOpen] = useState(false);

	function handleSelect(clockTime) {
		setIsOpen(false);
		onChange(clockTime);
	}

	return (
		<>
			<FieldButton
				{...fieldProps}
				icon="time-outline"
				text={value && formatClockTime(value)}
				placeholder={placeholder ?? t("choose")}
				onPress={() => setIsOpen(true)}
			/>
			{isOpen && (
				<DatePicker
					mode="time"
					label={fieldProps.label}
					value={value || DEFAULT_TIME}
					onSelect={handleSelect}
					onDismiss={() => setIsOpen(false)}
				/>
			)}
		</>
	);
}
