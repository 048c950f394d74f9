export default [
	{
		name: "Kitchen",
		path: "kitchen",
		permission: "view_orders",
		more: { group: "service", labelKey: "kitchen:title", icon: "flame-outline", tone: "primary" },
		getComponent: () => require("../../components/screens/KitchenScreen").default,
	},
	{
		name: "PickupBoard",
		path: "pickup-board",
		permission: "view_orders",
		// Customers stand at this screen: a stray swipe must not reveal the staff's screens.
		options: { animation: "fade", gestureEnabled: false, autoHideHomeIndicator: true },
		more: { group: "service", labelKey: "kitchen:board.title", icon: "tv-outline", tone: "info" },
		getComponent: () => require("../../components/screens/PickupBoardScreen").default,
	},
];
