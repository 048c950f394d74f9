export default [
	{
		name: "Pos",
		permission: "check_out",
		getComponent: () => require("../../components/screens/PosScreen").default,
	},
	{
		name: "Payment",
		permission: "check_out",
		getComponent: () => require("../../components/screens/PaymentScreen").default,
	},
	{
		name: "Receipt",
		permission: "check_out",
		getComponent: () => require("../../components/screens/ReceiptScreen").default,
	},
];
