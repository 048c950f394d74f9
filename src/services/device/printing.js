import { printAsync } from "expo-print";

/** iOS rejects with this code when the user closes the print dialog. */
const CANCELLED_ERROR_CODE = "ERR_PRINT_INCOMPLETE";

export default {
	/** Opens the system print dialog. `options` may set the page's `width` and `height` in points. */
	async printHtml(html, options) {
		try {
			await printAsync({ html, ...options });
		} catch (error) {
			if (error.code !== CANCELLED_ERROR_CODE) {
				throw error;
			}
		}
	},
};
