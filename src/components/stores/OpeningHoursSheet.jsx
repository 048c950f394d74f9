import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import useStoreForm from "../../hooks/useStoreForm";
import { getDayIntervals, setDayIntervals, WEEKDAYS } from "../../utils/openingHours";
import { openingHoursSchema } from "../../utils/storeForms";
import FormField from "../ui/FormField";
import FormSheet from "../ui/FormSheet";
import OpeningDayCard from "./OpeningDayCard";

function OpeningHoursField({ value: openingHours, onChange }) {
	const { formatWeekday } = useFormatters();
	const firstOpenDay = WEEKDAYS.find((day) => getDayIntervals(openingHours, day).length > 0);

	return WEEKDAYS.map((day, dayIndex) => {
		const intervals = getDayIntervals(openingHours, day);
		const copyToAllDays = () => onChange(setDayIntervals(openingHours, WEEKDAYS, intervals));
		return (
			<OpeningDayCard
				key={day}
				dayName={formatWeekday(dayIndex, "weekday")}
				intervals={intervals}
				onChange={(changed) => onChange(setDayIntervals(openingHours, [day], changed))}
				onCopy={day === firstOpenDay ? copyToAllDays : undefined}
			/>
		);
	});
}

export default function OpeningHoursSheet({ store, onClose }) {
	const { t } = useTranslation("stores");
	const apiForm = useStoreForm({
		schema: openingHoursSchema,
		defaultValues: { openingHours: store.openingHours },
		onSaved: onClose,
	});

	return (
		<FormSheet
			title={t("hours.title")}
			subtitle={t("hours.subtitle")}
			apiForm={apiForm}
			onClose={onClose}
		>
			<FormField as={OpeningHoursField} control={apiForm.control} name="openingHours" />
		</FormSheet>
	);
}
