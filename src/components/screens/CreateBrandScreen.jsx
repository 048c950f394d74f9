import { getCalendars, getLocales } from "expo-localization";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import useApiForm from "../../hooks/useApiForm";
import useCreateBrand from "../../hooks/useCreateBrand";
import useCurrentStore from "../../hooks/useCurrentStore";
import { useCurrencyOptions, useTimeZoneOptions } from "../../hooks/useReferenceData";
import useRoutes from "../../hooks/useRoutes";
import { nameRule } from "../../utils/validation";
import SignOutButton from "../auth/SignOutButton";
import Button from "../ui/Button";
import Card from "../ui/Card";
import FormField from "../ui/FormField";
import Header from "../ui/Header";
import QueryListField from "../ui/QueryListField";
import Screen from "../ui/Screen";
import SubmitButton from "../ui/SubmitButton";

const FALLBACK_CURRENCY = "USD";

const schema = z.object({
	name: nameRule,
	currency: z.string().min(1),
	store: z.object({ name: nameRule, timezone: z.string().min(1) }),
});

function getDefaultValues() {
	return {
		name: "",
		currency: getLocales()[0].currencyCode ?? FALLBACK_CURRENCY,
		store: { name: "", timezone: getCalendars()[0].timeZone ?? "" },
	};
}

export default function CreateBrandScreen() {
	const { t } = useTranslation("auth");
	const { user } = useCurrentStore();
	const { openRoute } = useRoutes();
	const currencies = useCurrencyOptions();
	const timeZones = useTimeZoneOptions();
	const createBrand = useCreateBrand();
	const apiForm = useApiForm({
		schema,
		defaultValues: getDefaultValues(),
		onSubmit: createBrand.mutateAsync,
	});
	const { form, control } = apiForm;

	return (
		<Screen
			narrow
			header={
				<Header icon="storefront-outline" title={t("createBrand.title")} subtitle={user.email} />
			}
			footer={<SubmitButton apiForm={apiForm} label={t("createBrand.submit")} />}
		>
			<Card title={t("createBrand.brandSection")}>
				<FormField
					control={control}
					name="name"
					label={t("createBrand.brandName")}
					autoCapitalize="words"
					enterKeyHint="next"
					submitBehavior="submit"
					onSubmitEditing={() => form.setFocus("store.name")}
				/>
				<FormField
					as={QueryListField}
					query={currencies}
					control={control}
					name="currency"
					label={t("createBrand.currency")}
					hint={t("createBrand.currencyHint")}
				/>
			</Card>
			<Card title={t("createBrand.storeSection")}>
				<FormField
					control={control}
					name="store.name"
					label={t("createBrand.storeName")}
					autoCapitalize="words"
					enterKeyHint="done"
				/>
				<FormField
					as={QueryListField}
					query={timeZones}
					control={control}
					name="store.timezone"
					label={t("createBrand.timeZone")}
					hint={t("createBrand.timeZoneHint")}
				/>
			</Card>
			<Button
				variant="secondary"
				icon="mail-open-outline"
				label={t("haveInvitation")}
				onPress={() => openRoute("AcceptInvitation")}
			/>
			<SignOutButton />
		</Screen>
	);
}
