const { version } = require("./package.json");

const BACKGROUND_COLOR = "#0C0F17";
const APPLICATION_ID = "com.ambertill.app";

module.exports = {
	name: "Ambertill",
	slug: "ambertill",
	scheme: "ambertill",
	version,
	platforms: ["ios", "android"],
	orientation: "default",
	userInterfaceStyle: "automatic",
	backgroundColor: BACKGROUND_COLOR,
	icon: "./assets/icon.png",
	ios: {
		bundleIdentifier: APPLICATION_ID,
		supportsTablet: true,
		infoPlist: {
			// "Save Image" in the share sheet needs this text.
			NSPhotoLibraryAddUsageDescription:
				"Ambertill saves the receipts that you choose to your photos.",
			NSLocalNetworkUsageDescription:
				"Ambertill connects to your store's server when it is on this network.",
		},
	},
	android: {
		package: APPLICATION_ID,
		// The offline cache holds orders and member names, which must stay out of cloud backups.
		allowBackup: false,
		blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
		adaptiveIcon: {
			foregroundImage: "./assets/adaptive-icon.png",
			backgroundColor: BACKGROUND_COLOR,
		},
	},
	locales: { es: "./src/locales/es/native.json" },
	plugins: [
		"@react-native-community/datetimepicker",
		"expo-asset",
		"expo-font",
		"expo-image",
		"expo-navigation-bar",
		"expo-sharing",
		[
			"expo-audio",
			{ microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
		],
		[
			"expo-image-picker",
			{
				cameraPermission: "Ambertill uses the camera to take photos of your menu items.",
				photosPermission: "Ambertill uses your photos to illustrate your menu items.",
				microphonePermission: false,
			},
		],
		["expo-localization", { supportedLocales: ["en", "es"] }],
		["expo-secure-store", { faceIDPermission: false }],
		[
			"expo-splash-screen",
			{ image: "./assets/splash-icon.png", imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
		],
	],
	extra: { apiUrl: process.env.API_URL },
};
