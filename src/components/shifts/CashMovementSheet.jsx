import { useTranslation } from "react-i18next";
import { z } from "zod";

import useFormatters from "../../hooks/useFormatters";
import { useRecordCashMovement } from "../../hooks/useShifts";
import { showToast } from "../../stores/useToastStore";
import { reasonRule } from "../../utils/validation";
import ApiFormSheet from "../ui/ApiFormSheet";
import FormField from "../ui/FormField";
import MoneyField from "../ui/MoneyField";
import { createCashRule } from "./cashRule";

/** `kind` is "cash_in" or "cash_out". */
export default function CashMovementSheet({ shift, kind, onClose }) {
	const { t } = useTranslation("shifts");
	const { formatMoney } = useFormatters();
	const recording = useRecordCashMovement(shift.id);

	async function recordMovement(values) {
		await recording.mutateAsync({ kind, ...values });
		showToast(t(`movement.${kind}.done`));
		onClose();
	}

	return (
		<ApiFormSheet
			title={t(`movement.${kind}.title`)}
			subtitle={t(`movement.${kind}.subtitle`)}
			schema={z.object({ amount: createCashRule(formatMoney, 1), reason: reasonRule })}
			defaultValues={{ amount: null, reason: "" }}
			submitButton={{ label: t(`movement.${kind}.action`) }}
			onSubmit={recordMovement}
			onClose={onClose}
		>
			{({ control, setFocus }) => (
				<>
					<FormField
						as={MoneyField}
						control={control}
						name="amount"
						autoFocus
						label={t("movement.amount")}
						enterKeyHint="next"
						onSubmitEditing={() => setFocus("reason")}
					/>
					<FormField
						control={control}
						name="reason"
						label={t("movement.reason")}
						placeholder={t(`movement.${kind}.placeholder`)}
						enterKeyHint="done"
					/>
				</>
			)}
		</ApiFormSheet>
	);
}
