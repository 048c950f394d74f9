import { useTranslation } from "react-i18next";

import useApiForm from "../../../hooks/useApiForm";
import useCurrentStore from "../../../hooks/useCurrentStore";
import useIsOnline from "../../../hooks/useIsOnline";
import { useTimeZoneOptions } from "../../../hooks/useReferenceData";
import { useCreateStore } from "../../../hooks/useStoreSettings";
import useUnsavedChangesGuard from "../../../hooks/useUnsavedChangesGuard";
import useSessionStore from "../../../stores/useSessionStore";
import { showToast } from "../../../stores/useToastStore";
import { newStoreSchema } from "../../../utils/storeForms";
import FormField from "../../ui/FormField";
import Header from "../../ui/Header";
import Notice from "../../ui/Notice";
import QueryListField from "../../ui/QueryListField";
import Screen from "../../ui/Screen";
import SubmitButton from "../../ui/SubmitButton";

export default function AddStoreScreen({ navigation }) {
	const { t } = useTranslation("stores");
	const { brand, store } = useCurrentStore();
	const isOnline = useIsOnline();
	const selectStore = useSessionStore((state) => state.selectStore);
	const timeZones = useTimeZoneOptions();
	const createStore = useCreateStore();
	const apiForm = useApiForm({
		schema: newStoreSchema,
		defaultValues: { name: "", timezone: store.timezone },
		onSubmit: addStore,
	});
	const { form, control } = apiForm;
	const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);

	async function addStore(values) {
		const { id, name } = await createStore.mutateAsync(values);
		showToast(t("add.done", { name }), {
			action: { label: t("add.switch"), onPress: () => selectStore(id) },
		});
		allowLeave();
		navigation.goBack();
	}

	return (
		<Screen
			header={<Header title={t("add.title")} subtitle={brand.name} />}
			footer={<SubmitButton apiForm={apiForm} label={t("add.submit")} disabled={!isOnline} />}
		>
			<FormField
				control={control}
				name="name"
				label={t("details.name")}
				autoFocus
				autoCapitalize="words"
				enterKeyHint="done"
			/>
			<FormField
				as={QueryListField}
				query={timeZones}
				control={control}
				name="timezone"
				label={t("details.timezone")}
			/>
			<Notice message={t("add.message")} />
		</Screen>
	);
}
