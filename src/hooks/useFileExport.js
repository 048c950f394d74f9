import { getLocales } from "expo-localization";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { buildAuthorizedRequest } from "../services/apiClient";
import { showToast } from "../stores/useToastStore";
import useDeviceServices from "./useDeviceServices";

/** The spreadsheet that opens the file most likely has the same region as the phone. */
function getDecimalMark() {
	return getLocales()[0].decimalSeparator === "," ? "comma" : "point";
}

/**
 * `exportFile({ path, params, fileName })` downloads a CSV file from the API and opens the share
 * sheet. It resolves to whether it succeeded, and shows a toast when it did not.
 */
export default function useFileExport() {
	const { t } = useTranslation("reports");
	const { files, sharing } = useDeviceServices();
	const [isExporting, setIsExporting] = useState(false);

	async function exportFile({ path, params, fileName }) {
		setIsExporting(true);
		try {
			const request = buildAuthorizedRequest(path, { ...params, decimalMark: getDecimalMark() });
			const uri = await files.downloadFile({ ...request, fileName });
			await sharing.shareFile(uri, { mimeType: "text/csv", title: fileName });
			return true;
		} catch {
			showToast(t("export.failed"), { tone: "danger" });
			return false;
		} finally {
			setIsExporting(false);
		}
	}

	return { exportFile, isExporting };
}
