import { useTranslation } from "react-i18next";

import useActiveOrders from "../../hooks/useActiveOrders";
import useRoutes from "../../hooks/useRoutes";
import { isOrderOpen } from "../../utils/orderFeed";
import Card from "../ui/Card";
import EmptyState from "../ui/EmptyState";

export default function NoSalesCard() {
	const { t } = useTranslation("reports");
	const { canOpen, openRoute } = useRoutes();
	const { orders } = useActiveOrders();
	// An open order is not revenue yet, so finishing it is the next step.
	const action = orders.some(isOrderOpen)
		? { label: t("home:kitchen.open"), icon: "flame-outline", onPress: () => openRoute("Kitchen") }
		: { label: t("empty.newOrder"), icon: "add", onPress: () => openRoute("Pos") };
	const importAction = {
		label: t("empty.importSales"),
		onPress: () => openRoute("Import", { kind: "sales" }),
	};

	return (
		<Card>
			<EmptyState
				compact
				icon="stats-chart-outline"
				title={t("empty.title")}
				message={t("empty.message")}
				action={action}
				secondaryAction={canOpen("Import") ? importAction : undefined}
			/>
		</Card>
	);
}
