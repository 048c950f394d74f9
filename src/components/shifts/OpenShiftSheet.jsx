import { useTranslation } from "react-i18next";
import { z } from "zod";

import useCurrentStore from "../../hooks/useCurrentStore";
import useFormatters from "../../hooks/useFormatters";
import { useOpenShift } from "../../hooks/useShifts";
import { showToast } from "../../stores/useToastStore";
import ApiFormSheet from "../ui/ApiFormSheet";
import FormField from "../ui/FormField";
import MoneyField from "../ui/MoneyField";
import { createCashRule } from "./cashRule";

/** `previousOpeningCash` is offered again, since most stores keep a fixed float. */
export default function OpenShiftSheet({ previousOpeningCash = null, onClose }) {
	const { t } = useTranslation("shifts");
	const { store } = useCurrentStore();
	const { formatMoney } = useFormatters();
	const opening = useOpenShift(store.id);

	async function openShift(values) {
		const { number } = await opening.mutateAsync(values);
		showToast(t("open.done", { number }));
		onClose();
	}

	return (
		<ApiFormSheet
			title={t("open.action")}
			subtitle={store.name}
			schema={z.object({ openingCash: createCashRule(formatMoney) })}
			defaultValues={{ openingCash: previousOpeningCash }}
			submitButton={{ label: t("open.confirm") }}
			onSubmit={openShift}
			onClose={onClose}
		>
			{({ control }) => (
				<FormField
					as={MoneyField}
					control={control}
					name="openingCash"
					autoFocus={previousOpeningCash === null}
					label={t("report.openingCash")}
					hint={t("open.hint")}
				/>
			)}
		</ApiFormSheet>
	);
}
