import AsyncStorage from "@react-native-async-storage/async-storage";

import files from "../../src/services/device/files";
import DatePicker from "./DatePicker";

const TOKEN_KEY = "ambertill.token";

const tokenStorage = {
	getToken: async () => localStorage.getItem(TOKEN_KEY),
	setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
	clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const fileNamesByUri = new Map();

const browserFiles = {
	async downloadFile({ url, headers, fileName }) {
		const response = await fetch(url, { headers });
		if (!response.ok) {
			throw new Error(`Download of ${url} failed with status ${response.status}`);
		}
		const uri = URL.createObjectURL(await response.blob());
		fileNamesByUri.set(uri, fileName);
		return uri;
	},

	pickDocument: files.pickDocument,

	async createFormPart({ uri, name, mimeType }) {
		const response = await fetch(uri);
		return new File([await response.blob()], name, { type: mimeType });
	},
};

/** Saves the file as a browser download. */
const sharing = {
	async shareFile(uri, { title }) {
		const link = document.createElement("a");
		link.href = uri;
		link.download = fileNamesByUri.get(uri) ?? title ?? "";
		link.click();
	},
};

/** Prints from a hidden frame, which stays in the page until the next print. */
const printing = {
	async printHtml(html) {
		document.getElementById("print-frame")?.remove();
		const frame = document.createElement("iframe");
		frame.id = "print-frame";
		frame.hidden = true;
		frame.srcdoc = html;
		frame.onload = () => frame.contentWindow.print();
		document.body.append(frame);
	},
};

export default {
	tokenStorage,
	cacheStorage: AsyncStorage,
	files: browserFiles,
	sharing,
	printing,
	DatePicker,
};
