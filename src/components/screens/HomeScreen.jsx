import { useTranslation } from "react-i18next";

import useCurrentStore from "../../hooks/useCurrentStore";
import useHome from "../../hooks/useHome";
import { useFindings } from "../../hooks/useInsights";
import useLayout from "../../hooks/useLayout";
import useRoutes from "../../hooks/useRoutes";
import HomeHeader from "../home/HomeHeader";
import KitchenSummary from "../home/KitchenSummary";
import OldestOrders from "../home/OldestOrders";
import SalesSummary from "../home/SalesSummary";
import SetupChecklist from "../home/SetupChecklist";
import Shortcuts from "../home/Shortcuts";
import TopSellers from "../home/TopSellers";
import Findings from "../insights/Findings";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import QueryView from "../ui/QueryView";
import Screen from "../ui/Screen";
import Skeleton from "../ui/Skeleton";
import SplitColumns from "../ui/SplitColumns";

const SKELETON_HEIGHTS = [206, 74];

function Summary({ home }) {
	const { t } = useTranslation("home");
	const { openRoute } = useRoutes();
	const { earlierOpenOrderCount, sales, setup } = home;

	return (
		<>
			{earlierOpenOrderCount > 0 && (
				<Notice
					tone="primary"
					message={t("earlierOrders", { count: earlierOpenOrderCount })}
					action={{ label: t("review"), onPress: () => openRoute("Kitchen") }}
				/>
			)}
			{setup && <SetupChecklist setup={setup} />}
			{sales ? <SalesSummary home={home} /> : <KitchenSummary home={home} />}
		</>
	);
}

function MainAction() {
	const { t } = useTranslation("home");
	const { canOpen, openRoute } = useRoutes();

	if (canOpen("Pos")) {
		return <Button icon="add" label={t("newOrder")} onPress={() => openRoute("Pos")} />;
	}
	return (
		<Button icon="flame-outline" label={t("kitchen.open")} onPress={() => openRoute("Kitchen")} />
	);
}

export default function HomeScreen() {
	const query = useHome();
	const { hasTwoColumns } = useLayout();
	const isKitchenSummary = Boolean(query.data) && !query.data.sales;
	const topSellers = query.data?.sales?.topSellers ?? [];
	// Until an order is finished, the open ones are all that a phone has to show of the day.
	const hasOrdersAfterShortcuts =
		isKitchenSummary || (!hasTwoColumns && Boolean(query.data) && topSellers.length === 0);
	const { hasPermission } = useCurrentStore();
	const loadsFindings = hasPermission("view_reports") && Boolean(query.data);
	const findingsQuery = useFindings({ enabled: loadsFindings });
	// During set-up, only imported sales can give a finding.
	const showsFindings =
		loadsFindings && (!query.data.setup || findingsQuery.data?.items.length > 0);
	const refresh = () => Promise.all([query.refetch(), loadsFindings && findingsQuery.refetch()]);

	return (
		<Screen wide header={<HomeHeader localDate={query.data?.localDate} />} onRefresh={refresh}>
			<SplitColumns
				secondary={
					<>
						<MainAction />
						<Shortcuts />
						{hasOrdersAfterShortcuts && <OldestOrders />}
						{showsFindings && <Findings query={findingsQuery} />}
						{topSellers.length > 0 && <TopSellers topSellers={topSellers} />}
					</>
				}
			>
				<QueryView compact query={query} skeleton={<Skeleton heights={SKELETON_HEIGHTS} />}>
					{(home) => <Summary home={home} />}
				</QueryView>
				{hasTwoColumns && !isKitchenSummary && <OldestOrders />}
			</SplitColumns>
		</Screen>
	);
}
