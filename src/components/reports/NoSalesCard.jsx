import { useTranslation } from "react-i18next";

import useRoutes from "../../hooks/useRoutes";
import Card from "../ui/Card";
import EmptyState from "../ui/EmptyState";

export default function NoSalesCard() {
	const { t } = useTranslation("reports");
	const { canOpen, openRoute } = useRoutes();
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
				action={{ label: t("empty.newOrder"), icon: "add", onPress: () => openRoute("Pos") }}
				secondaryAction={canOpen("Import") ? importAction : undefined}
			/>
		</Card>
	);
}
