export default [
	{
		name: "Tables",
		permission: "view_orders",
		path: "tables",
		more: { group: "store", labelKey: "tables:title", icon: "restaurant-outline", tone: "success" },
		getComponent: () => require("../../components/screens/TablesScreen").default,
	},
];
