import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { captureRef } from "react-native-view-shot";

import { showToast } from "../stores/useToastStore";
import useDeviceServices from "./useDeviceServices";

/** `shareImage(title)` opens the share sheet with a PNG of the view that holds `viewRef`. */
export default function useImageShare() {
	const { t } = useTranslation("ui");
	const { sharing } = useDeviceServices();
	const viewRef = useRef(null);
	const [isSharing, setIsSharing] = useState(false);

	async function shareImage(title) {
		setIsSharing(true);
		try {
			const uri = await captureRef(viewRef, { format: "png" });
			await sharing.shareFile(uri, { mimeType: "image/png", title });
		} catch {
			showToast(t("shareFailed"), { tone: "danger" });
		} finally {
			setIsSharing(false);
		}
	}

	return { viewRef, shareImage, isSharing };
}
