export default [
	{
		name: "StoreSettings",
		permission: "manage_store",
		path: "store-settings",
		more: { group: "store", labelKey: "stores:title", icon: "storefront-outline", tone: "info" },
		getComponent: () => require("../../components/screens/manager/StoreSettingsScreen").default,
	},
	{
		name: "AddStore",
		permission: "manage_brand",
		getComponent: () => require("../../components/screens/manager/AddStoreScreen").default,
	},
];
