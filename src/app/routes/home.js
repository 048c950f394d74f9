export default [
	{
		name: "Home",
		path: "",
		getComponent: () => require("../../components/screens/HomeScreen").default,
	},
	{
		name: "More",
		path: "more",
		getComponent: () => require("../../components/screens/MoreScreen").default,
	},
];
