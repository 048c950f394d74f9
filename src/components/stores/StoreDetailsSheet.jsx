import { useTranslation } from "react-i18next";

import { useTimeZoneOptions } from "../../hooks/useReferenceData";
import useStoreForm from "../../hooks/useStoreForm";
import { storeDetailsSchema } from "../../utils/storeForms";
import FormField from "../ui/FormField";
import FormSheet from "../ui/FormSheet";
import QueryListField from "../ui/QueryListField";

export default function StoreDetailsSheet({ store, onClose }) {
	const { t } = useTranslation("stores");
	const timeZones = useTimeZoneOptions();
	const { name, contactLine, timezone } = store;
	const apiForm = useStoreForm({
		schema: storeDetailsSchema,
		defaultValues: { name, contactLine, timezone },
		onSaved: onClose,
	});
	const { control, setFocus } = apiForm.form;

	return (
		<FormSheet title={t("details.title")} apiForm={apiForm} onClose={onClose}>
			<FormField
				control={control}
				name="name"
				label={t("details.name")}
				autoCapitalize="words"
				enterKeyHint="next"
				onSubmitEditing={() => setFocus("contactLine")}
			/>
			<FormField
				control={control}
				name="contactLine"
				label={t("details.contactLine")}
				hint={t("details.contactLineHint")}
				enterKeyHint="done"
			/>
			<FormField
				as={QueryListField}
				query={timeZones}
				control={control}
				name="timezone"
				label={t("details.timezone")}
				hint={t("details.timezoneHint")}
			/>
		</FormSheet>
	);
}
