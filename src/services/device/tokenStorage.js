import * as SecureStore from "expo-secure-store";

const TOKEN_KEY = "ambertill.token";
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export default {
	getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
	setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
	clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
