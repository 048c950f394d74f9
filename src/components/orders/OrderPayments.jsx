import { useState } from "react";
import { useTranslation } from "react-i18next";

import useCurrentStore from "../../hooks/useCurrentStore";
import useFormatters from "../../hooks/useFormatters";
import useIsOnline from "../../hooks/useIsOnline";
import { useCurrentShift } from "../../hooks/useShifts";
import { isTenderCorrectable } from "../../utils/orderRules";
import { joinDetails } from "../../utils/text";
import { PAYMENT_METHOD_ICONS } from "../payment/paymentMethods";
import IconButton from "../ui/IconButton";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";
import CorrectTenderSheet from "./CorrectTenderSheet";

/** The order's tenders. A manager can correct the method of those that are not final yet. */
export default function OrderPayments({ order }) {
	const { t } = useTranslation("orders");
	const { hasPermission } = useCurrentStore();
	const { formatMoney, getToday } = useFormatters(order.storeId);
	const isOnline = useIsOnline();
	const [correctedTender, setCorrectedTender] = useState(null);
	const canCorrect = hasPermission("correct_orders");
	const { data: openShift } = useCurrentShift(order.storeId, {
		enabled: canCorrect && order.tenders.some((tender) => tender.shiftId),
	});
	const period = { openShiftId: openShift?.id, today: getToday() };

	function renderTender(tender) {
		const method = t(`common:paymentMethod.${tender.method}`);
		const cash = { tendered: formatMoney(tender.tendered), change: formatMoney(tender.change) };
		return (
			<ListRow
				key={tender.id}
				icon={PAYMENT_METHOD_ICONS[tender.method]}
				tone={tender.repaidAt ? "neutral" : "success"}
				title={joinDetails(method, formatMoney(tender.amount))}
				subtitle={joinDetails(
					tender.change > 0 && t("detail.cashDetails", cash),
					tender.repaidAt && t("detail.repaid"),
				)}
				action={
					canCorrect &&
					isTenderCorrectable(order, tender, period) && (
						<IconButton
							icon="create-outline"
							label={t("correction.action", { method })}
							disabled={!isOnline}
							onPress={() => setCorrectedTender(tender)}
						/>
					)
				}
			/>
		);
	}

	return (
		<>
			<RowGroup title={t("detail.payments")}>{order.tenders.map(renderTender)}</RowGroup>
			{correctedTender && (
				<CorrectTenderSheet
					order={order}
					tender={correctedTender}
					onClose={() => setCorrectedTender(null)}
				/>
			)}
		</>
	);
}
