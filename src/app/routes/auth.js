export default [
	{
		name: "SignIn",
		phases: ["signedOut"],
		path: "",
		getComponent: () => require("../../components/screens/SignInScreen").default,
	},
	{
		name: "SignUp",
		phases: ["signedOut"],
		path: "sign-up",
		getComponent: () => require("../../components/screens/SignUpScreen").default,
	},
	{
		name: "CreateBrand",
		phases: ["noBrand"],
		getComponent: () => require("../../components/screens/CreateBrandScreen").default,
	},
	{
		name: "StorePicker",
		phases: ["noStore", "inStore"],
		path: "stores",
		getComponent: () => require("../../components/screens/StorePickerScreen").default,
	},
];
