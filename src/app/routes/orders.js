export default [
	{
		name: "Orders",
		path: "orders",
		getComponent: () => require("../../components/screens/OrdersScreen").default,
		permission: "view_orders",
	},
	{
		name: "OrderDetail",
		path: "orders/:orderId",
		getComponent: () => require("../../components/screens/OrderDetailScreen").default,
		permission: "view_orders",
	},
	{
		name: "Refund",
		getComponent: () => require("../../components/screens/RefundScreen").default,
		permission: "correct_orders",
	},
];
