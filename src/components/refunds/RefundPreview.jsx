import { useTranslation } from "react-i18next";

import useStoreFormat from "../../hooks/useStoreFormat";
import { buildRefundAmountRows, buildRefundLineRows } from "../../utils/orderRows";
import AmountRows from "../orders/AmountRows";
import Card from "../ui/Card";
import QueryView from "../ui/QueryView";
import Skeleton from "../ui/Skeleton";
import Text from "../ui/Text";

/** The amounts that the server computed for the selection. `query` is from `useRefundPreview`. */
export default function RefundPreview({ order, query }) {
	const { t } = useTranslation("orders");
	const { format } = useStoreFormat(order.storeId);

	return (
		<QueryView compact query={query} skeleton={<Skeleton height={96} />}>
			{(preview) => (
				<Card tone="primary" aria-busy={query.isPlaceholderData}>
					<AmountRows rows={buildRefundLineRows(order, preview, format)} />
					<AmountRows rows={buildRefundAmountRows(order, preview, format)} />
					{preview.pointsReversed > 0 && (
						<Text variant="caption" tone="secondary">
							{t("refund.pointsReversed", { count: preview.pointsReversed })}
						</Text>
					)}
				</Card>
			)}
		</QueryView>
	);
}
