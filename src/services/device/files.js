import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";

export default {
	/** Streams `url` to `fileName` in the cache directory, and returns the file's URI. */
	async downloadFile({ url, headers, fileName }) {
		const destination = new File(Paths.cache, fileName);
		const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
		return file.uri;
	},

	/** Returns `{ uri, name, mimeType, size }`, or null when the user cancels. */
	async pickDocument({ mimeTypes } = {}) {
		const { canceled, assets } = await getDocumentAsync({ type: mimeTypes ?? "*/*" });
		return canceled ? null : assets[0];
	},

	/** Returns a `FormData` value that React Native's networking streams from `uri`. */
	async createFormPart({ uri, name, mimeType }) {
		return { uri, name, type: mimeType ?? "application/octet-stream" };
	},
};
