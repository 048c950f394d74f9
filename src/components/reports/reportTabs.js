import CategoriesTab from "./tabs/CategoriesTab";
import MembersTab from "./tabs/MembersTab";
import MenuRankingTab from "./tabs/MenuRankingTab";
import OverviewTab from "./tabs/OverviewTab";
import ProfitTab from "./tabs/ProfitTab";
import TimePeriodsTab from "./tabs/TimePeriodsTab";
import TrendsTab from "./tabs/TrendsTab";

/** `name` is also the report's and the export's name in the API, and the route's `tab`. */
export default [
	{ name: "overview", Component: OverviewTab },
	{ name: "time-periods", Component: TimePeriodsTab },
	{ name: "categories", Component: CategoriesTab },
	{ name: "menu-ranking", Component: MenuRankingTab },
	{ name: "members", Component: MembersTab },
	{ name: "profit", Component: ProfitTab, permission: "view_profit" },
	{ name: "trends", Component: TrendsTab },
];
