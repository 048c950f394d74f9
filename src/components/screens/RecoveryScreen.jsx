import { useTranslation } from "react-i18next";

import EmptyState from "../ui/EmptyState";
import Screen from "../ui/Screen";

/** The error boundary's fallback. Resetting remounts navigation; the cart is in a store and stays. */
export default function RecoveryScreen({ resetErrorBoundary }) {
	const { t } = useTranslation();

	return (
		<Screen>
			<EmptyState
				icon="refresh-circle-outline"
				tone="primary"
				title={t("recovery.title")}
				message={t("recovery.message")}
				action={{ label: t("recovery.action"), onPress: resetErrorBoundary }}
			/>
		</Screen>
	);
}
