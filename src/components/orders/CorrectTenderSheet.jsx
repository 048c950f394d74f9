import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useCorrectTender } from "../../hooks/useOrders";
import useStoreFormat from "../../hooks/useStoreFormat";
import { showToast } from "../../stores/useToastStore";
import ApiFormSheet from "../ui/ApiFormSheet";
import FormField from "../ui/FormField";
import MethodField from "./MethodField";

const schema = z.object({ method: z.string() });

export default function CorrectTenderSheet({ order, tender, onClose }) {
	const { t } = useTranslation("orders");
	const { store, format } = useStoreFormat(order.storeId);
	const correction = useCorrectTender(order.id, tender.id);

	async function saveMethod({ method }) {
		if (method !== tender.method) {
			await correction.mutateAsync(method);
			showToast(t("correction.done"));
		}
		onClose();
	}

	return (
		<ApiFormSheet
			title={t("correction.title")}
			subtitle={t("correction.subtitle", {
				amount: format.formatMoney(tender.amount),
				method: t(`common:paymentMethod.${tender.method}`),
			})}
			schema={schema}
			defaultValues={{ method: tender.method }}
			submitButton={{ label: t("common:actions.save") }}
			onSubmit={saveMethod}
			onClose={onClose}
		>
			{({ control }) => (
				<FormField
					as={MethodField}
					control={control}
					name="method"
					label={t("correction.method")}
					methods={store.paymentMethods}
				/>
			)}
		</ApiFormSheet>
	);
}
