import account from "./account.json";
import auth from "./auth.json";
import common from "./common.json";
import coupons from "./coupons.json";
import home from "./home.json";
import imports from "./imports.json";
import insights from "./insights.json";
import kitchen from "./kitchen.json";
import members from "./members.json";
import menu from "./menu.json";
import orders from "./orders.json";
import payment from "./payment.json";
import pos from "./pos.json";
import reports from "./reports.json";
import shifts from "./shifts.json";
import staff from "./staff.json";
import stores from "./stores.json";
import tables from "./tables.json";
import ui from "./ui.json";

export default {
	account,
	auth,
	common,
	coupons,
	home,
	imports,
	insights,
	kitchen,
	members,
	menu,
	orders,
	payment,
	pos,
	reports,
	shifts,
	staff,
	stores,
	tables,
	ui,
};
