import { useTranslation } from "react-i18next";
import { z } from "zod";

import useActiveOrders from "../../hooks/useActiveOrders";
import useFormatters from "../../hooks/useFormatters";
import { useCloseShift } from "../../hooks/useShifts";
import useCartStore, { selectUnsavedAmount } from "../../stores/useCartStore";
import { confirmAction } from "../../stores/useDialogStore";
import { isOrderOpen } from "../../utils/orderFeed";
import { noteRule } from "../../utils/validation";
import ApiFormSheet from "../ui/ApiFormSheet";
import FormField from "../ui/FormField";
import MoneyField from "../ui/MoneyField";
import Notice from "../ui/Notice";
import { createCashRule } from "./cashRule";

/** Takes the count. The server reveals the expected cash only in its answer. */
export default function CloseShiftSheet({ shift, onShiftClosed, onClose }) {
	const { t } = useTranslation("shifts");
	const { formatMoney } = useFormatters();
	const closing = useCloseShift(shift.id);
	const openOrderCount = useActiveOrders().orders.filter(isOrderOpen).length;
	const unsavedAmount = useCartStore((state) => selectUnsavedAmount(state, shift.storeId));

	async function closeShift(values) {
		const isConfirmed = await confirmAction({
			title: t("close.confirmTitle", { amount: formatMoney(values.countedCash) }),
			message: t("close.confirmMessage"),
			confirmLabel: t("close.confirm"),
			cancelLabel: t("close.recount"),
		});
		if (isConfirmed) {
			await closing.mutateAsync(values);
			onClose();
			onShiftClosed(shift);
		}
	}

	return (
		<ApiFormSheet
			title={t("close.action")}
			subtitle={t("current.blindHint")}
			schema={z.object({ countedCash: createCashRule(formatMoney), note: noteRule })}
			defaultValues={{ countedCash: null, note: "" }}
			submitButton={{ label: t("close.submit") }}
			onSubmit={closeShift}
			onClose={onClose}
		>
			{({ control, setFocus }) => (
				<>
					{unsavedAmount > 0 && (
						<Notice
							tone="primary"
							message={t("close.unsavedPayments", { amount: formatMoney(unsavedAmount) })}
						/>
					)}
					{openOrderCount > 0 && (
						<Notice message={t("close.openOrders", { count: openOrderCount })} />
					)}
					<FormField
						as={MoneyField}
						control={control}
						name="countedCash"
						autoFocus
						label={t("report.countedCash")}
						hint={t("close.hint")}
						enterKeyHint="next"
						onSubmitEditing={() => setFocus("note")}
					/>
					<FormField control={control} name="note" label={t("close.note")} enterKeyHint="done" />
				</>
			)}
		</ApiFormSheet>
	);
}
