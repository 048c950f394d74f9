import { useTranslation } from "react-i18next";

import useApiForm from "../../hooks/useApiForm";
import useCurrentStore from "../../hooks/useCurrentStore";
import { useCurrencyOptions } from "../../hooks/useReferenceData";
import { useBrandSettings, useUpdateBrand } from "../../hooks/useStoreSettings";
import { confirmAction } from "../../stores/useDialogStore";
import { showToast } from "../../stores/useToastStore";
import { brandSchema } from "../../utils/storeForms";
import FormField from "../ui/FormField";
import FormSheet from "../ui/FormSheet";
import QueryListField from "../ui/QueryListField";

export default function BrandSheet({ onClose }) {
	const { t } = useTranslation("stores");
	const { brand } = useCurrentStore();
	const currencies = useCurrencyOptions();
	const isCurrencyLocked = useBrandSettings().data?.currencyLocked ?? false;
	const updateBrand = useUpdateBrand();

	function confirmCurrency(currency) {
		return confirmAction({
			title: t("brand.confirmTitle", { currency }),
			message: t("brand.confirmMessage", { currency }),
			confirmLabel: t("brand.confirm"),
		});
	}

	const apiForm = useApiForm({
		schema: brandSchema,
		defaultValues: { name: brand.name, currency: brand.currency },
		onSubmit: async (values) => {
			if (values.currency === brand.currency || (await confirmCurrency(values.currency))) {
				await updateBrand.mutateAsync(values);
				showToast(t("saved"));
				onClose();
			}
		},
	});

	return (
		<FormSheet title={t("brand.title")} apiForm={apiForm} onClose={onClose}>
			<FormField
				control={apiForm.control}
				name="name"
				label={t("brand.name")}
				autoCapitalize="words"
				enterKeyHint="done"
			/>
			<FormField
				as={QueryListField}
				query={currencies}
				control={apiForm.control}
				name="currency"
				label={t("brand.currency")}
				hint={t(isCurrencyLocked ? "errors:currency_locked" : "brand.currencyHint")}
				disabled={isCurrencyLocked}
			/>
		</FormSheet>
	);
}
