import { File, Paths } from "expo-file-system";

const getFile = (key) => new File(Paths.cache, `${key}.json`);

/**
 * Holds the offline cache in a file that no backup includes. AsyncStorage on Android cannot read
 * a value above 2 MB, and its total limit of 6 MB is shared with the cart.
 */
export default {
	async getItem(key) {
		const file = getFile(key);
		return file.exists ? file.text() : null;
	},

	setItem: (key, value) => getFile(key).write(value),

	async removeItem(key) {
		const file = getFile(key);
		if (file.exists) {
			file.delete();
		}
	},
};
