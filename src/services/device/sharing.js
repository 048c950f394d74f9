import { shareAsync } from "expo-sharing";

const UNIFORM_TYPE_IDENTIFIERS = {
	"image/png": "public.png",
	"text/csv": "public.comma-separated-values-text",
};

export default {
	/** Opens the share sheet for the local file at `uri`. */
	shareFile: (uri, { mimeType, title }) =>
		shareAsync(uri, { mimeType, dialogTitle: title, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
};
