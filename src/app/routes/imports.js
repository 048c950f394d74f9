export default [
	{
		name: "Import",
		permission: "manage_brand",
		path: "import",
		more: { group: "business", labelKey: "imports:title", icon: "swap-vertical", tone: "info" },
		getComponent: () => require("../../components/screens/manager/ImportScreen").default,
	},
	{
		name: "ImportDetail",
		permission: "manage_brand",
		path: "import/:importId",
		getComponent: () => require("../../components/screens/manager/ImportDetailScreen").default,
	},
];
