export default [
	{
		name: "Reports",
		permission: "view_reports",
		path: "reports",
		getComponent: () => require("../../components/screens/manager/ReportsScreen").default,
	},
];
