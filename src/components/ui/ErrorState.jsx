import { useTranslation } from "react-i18next";

import useErrorMessage from "../../hooks/useErrorMessage";
import EmptyState from "./EmptyState";

/** A failed load with Retry. Without an `error`, it says that the data needs a connection. */
export default function ErrorState({ error, onRetry, isRetrying = false, compact }) {
	const { t } = useTranslation("ui");
	const getErrorMessage = useErrorMessage();

	return (
		<EmptyState
			compact={compact}
			tone={error ? "danger" : "neutral"}
			icon={error ? "alert-circle-outline" : "cloud-offline-outline"}
			title={error ? t("loadFailed") : t("offline.title")}
			message={error ? getErrorMessage(error) : t("offline.message")}
			secondaryAction={
				onRetry && {
					label: t("common:actions.retry"),
					icon: "refresh",
					loading: isRetrying,
					onPress: () => {
						onRetry();
					},
				}
			}
		/>
	);
}
