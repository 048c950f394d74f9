import { useState } from "react";
import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import { buildRefundLineRows } from "../../utils/orderRows";
import { joinDetails } from "../../utils/text";
import ReceiptSheet from "../orders/ReceiptSheet";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

/** The order's refunds. Each opens its receipt. */
export default function RefundList({ order }) {
	const { t } = useTranslation("orders");
	const formatters = useFormatters(order.storeId);
	const [openRefund, setOpenRefund] = useState(null);

	function describeContents(refund) {
		const lineLabels = buildRefundLineRows(order, refund, formatters).map(({ label }) => label);
		return joinDetails(...lineLabels, refund.tip > 0 && t("amounts.tip"));
	}

	return (
		<>
			<RowGroup title={t("detail.refunds")}>
				{order.refunds.map((refund) => (
					<ListRow
						key={refund.id}
						icon="arrow-undo-outline"
						tone="accent"
						title={joinDetails(
							t(`common:paymentMethod.${refund.method}`),
							formatters.formatMoney(-refund.amount),
						)}
						subtitle={describeContents(refund)}
						onPress={() => setOpenRefund(refund)}
					/>
				))}
			</RowGroup>
			{openRefund && (
				<ReceiptSheet order={order} refund={openRefund} onClose={() => setOpenRefund(null)} />
			)}
		</>
	);
}
