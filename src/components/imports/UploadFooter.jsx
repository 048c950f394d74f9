import { useTranslation } from "react-i18next";

import useIsOnline from "../../hooks/useIsOnline";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import ProgressBar from "../ui/ProgressBar";
import Text from "../ui/Text";

/** Picks and uploads the file. `upload` is the result of `useImportUpload`. */
export default function UploadFooter({ upload }) {
	const { t } = useTranslation("imports");
	const isOnline = useIsOnline();
	const status = t(upload.uploadedFraction < 1 ? "upload.uploading" : "upload.reading");

	return (
		<>
			{upload.errorMessage && <Notice tone="danger" message={upload.errorMessage} />}
			{upload.isUploading && (
				<>
					<Text variant="caption" tone="secondary" align="center" aria-live="polite">
						{status}
					</Text>
					<ProgressBar value={upload.uploadedFraction} label={status} />
				</>
			)}
			<Button
				label={t("upload.chooseFile")}
				icon="document-attach-outline"
				loading={upload.isUploading}
				disabled={!isOnline}
				onPress={() => {
					upload.chooseFile();
				}}
			/>
		</>
	);
}
