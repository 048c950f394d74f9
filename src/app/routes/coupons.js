export default [
	{
		name: "Coupons",
		path: "coupons",
		permission: "manage_store",
		getComponent: () => require("../../components/screens/manager/CouponsScreen").default,
		more: { group: "loyalty", labelKey: "coupons:title", icon: "ticket-outline", tone: "success" },
	},
	{
		name: "CouponDetail",
		path: "coupons/:couponId",
		permission: "manage_store",
		getComponent: () => require("../../components/screens/manager/CouponDetailScreen").default,
	},
	{
		name: "CouponEditor",
		permission: "manage_store",
		getComponent: () => require("../../components/screens/manager/CouponEditorScreen").default,
	},
];
