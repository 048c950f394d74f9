const ALL_PHASES = ["signedOut", "noBrand", "noStore", "inStore"];

export default [
	{
		name: "Account",
		path: "account",
		more: {
			group: "account",
			labelKey: "account:title",
			icon: "person-circle-outline",
			tone: "accent",
		},
		getComponent: () => require("../../components/screens/AccountScreen").default,
	},
	{
		name: "Plan",
		path: "plan",
		permission: "manage_brand",
		requiredService: "billing",
		more: {
			group: "account",
			labelKey: "account:plan.title",
			icon: "card-outline",
			tone: "primary",
		},
		getComponent: () => require("../../components/screens/manager/PlanScreen").default,
	},
	{
		name: "ForgotPassword",
		path: "forgot-password",
		phases: ALL_PHASES,
		getComponent: () => require("../../components/screens/ForgotPasswordScreen").default,
	},
	{
		name: "ResetPassword",
		path: "reset-password",
		phases: ALL_PHASES,
		getComponent: () => require("../../components/screens/ResetPasswordScreen").default,
	},
];
