import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useCancelOrder } from "../../hooks/useOrders";
import useStoreFormat from "../../hooks/useStoreFormat";
import { showToast } from "../../stores/useToastStore";
import { buildRepaymentRows } from "../../utils/orderRows";
import { reasonRule } from "../../utils/validation";
import ApiFormSheet from "../ui/ApiFormSheet";
import Card from "../ui/Card";
import FormField from "../ui/FormField";
import Notice from "../ui/Notice";
import AmountRows from "./AmountRows";
import ReasonField from "./ReasonField";

const schema = z.object({ reason: reasonRule });
const SUGGESTED_REASONS = ["changedMind", "mistake", "soldOut"];

export default function CancelOrderSheet({ order, onClose }) {
	const { t } = useTranslation("orders");
	const { format } = useStoreFormat(order.storeId);
	const cancellation = useCancelOrder(order.id);
	const repaymentRows = buildRepaymentRows(order, format);

	async function cancelOrder(values) {
		await cancellation.mutateAsync(values);
		showToast(t("cancel.done"));
		onClose();
	}

	return (
		<ApiFormSheet
			title={t("cancel.title")}
			subtitle={t("orderNumber", { number: order.number })}
			schema={schema}
			defaultValues={{ reason: "" }}
			submitButton={{ label: t("cancel.confirm"), variant: "destructive" }}
			onSubmit={cancelOrder}
			onClose={onClose}
		>
			{({ control }) => (
				<>
					{repaymentRows.length > 0 && (
						<Card elevated title={t("cancel.giveBack")}>
							<AmountRows rows={repaymentRows.map((row) => ({ ...row, emphasis: true }))} />
						</Card>
					)}
					{order.couponIssueId && <Notice icon="ticket-outline" message={t("cancel.couponHint")} />}
					<FormField
						as={ReasonField}
						control={control}
						name="reason"
						suggestions={SUGGESTED_REASONS}
					/>
				</>
			)}
		</ApiFormSheet>
	);
}
