export default [
	{
		name: "Menu",
		permission: "manage_store",
		path: "menu",
		more: { group: "store", labelKey: "menu:title", icon: "fast-food-outline", tone: "primary" },
		getComponent: () => require("../../components/screens/manager/MenuScreen").default,
	},
	{
		name: "Categories",
		permission: "manage_store",
		path: "menu/categories",
		getComponent: () => require("../../components/screens/manager/CategoriesScreen").default,
	},
	{
		name: "MenuItemEditor",
		permission: "manage_store",
		getComponent: () => require("../../components/screens/manager/MenuItemEditorScreen").default,
	},
	{
		name: "SoldOut",
		permission: "view_orders",
		path: "sold-out",
		more: { group: "service", labelKey: "menu:soldOut.title", icon: "ban-outline", tone: "danger" },
		getComponent: () => require("../../components/screens/SoldOutScreen").default,
	},
];
