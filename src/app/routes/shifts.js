export default [
	{
		name: "Shift",
		path: "shifts",
		getComponent: () => require("../../components/screens/ShiftScreen").default,
		permission: "check_out",
		more: { group: "service", labelKey: "shifts:title", icon: "cash-outline", tone: "success" },
	},
	{
		name: "ShiftSummary",
		path: "shifts/:shiftId",
		getComponent: () => require("../../components/screens/ShiftSummaryScreen").default,
		permission: "check_out",
	},
];
