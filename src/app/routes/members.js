const getMembersScreen = () => require("../../components/screens/MembersScreen").default;

export default [
	{
		name: "Members",
		path: "members",
		permission: "look_up_members",
		getComponent: getMembersScreen,
		more: { group: "loyalty", labelKey: "members:title", icon: "people-outline", tone: "accent" },
	},
	// The same list, pushed with a `segment` or `levelId` filter.
	{ name: "MemberList", permission: "look_up_members", getComponent: getMembersScreen },
	{
		name: "MemberProfile",
		path: "members/:memberId",
		permission: "look_up_members",
		getComponent: () => require("../../components/screens/MemberProfileScreen").default,
	},
	{
		name: "Levels",
		path: "levels",
		permission: "manage_brand",
		getComponent: () => require("../../components/screens/manager/LevelsScreen").default,
		more: {
			group: "loyalty",
			labelKey: "members:levels.title",
			icon: "ribbon-outline",
			tone: "primary",
		},
	},
];
