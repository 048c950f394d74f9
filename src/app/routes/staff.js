export default [
	{
		name: "Staff",
		path: "staff",
		permission: "manage_brand",
		more: { group: "business", labelKey: "staff:title", icon: "id-card-outline", tone: "info" },
		getComponent: () => require("../../components/screens/manager/StaffScreen").default,
	},
	{
		name: "AcceptInvitation",
		path: "invite",
		phases: ["signedOut", "noBrand", "noStore", "inStore"],
		getComponent: () => require("../../components/screens/AcceptInvitationScreen").default,
	},
];
