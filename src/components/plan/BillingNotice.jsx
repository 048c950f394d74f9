import { useTranslation } from "react-i18next";

import useServerTime from "../../hooks/useServerTime";
import { toServerTime } from "../../services/serverClock";
import Notice from "../ui/Notice";

const SLOW_THRESHOLD_MS = 5000;
const RESULT_TONES = { purchased: "success", restored: "success" };

/** Reports on `action`, the mutation of `useBillingAction`: slow, failed, or its result. */
export default function BillingNotice({ action }) {
	const { t } = useTranslation("account");
	const isSlow = useServerTime(
		(now) => action.isPending && now - toServerTime(action.submittedAt) >= SLOW_THRESHOLD_MS,
	);

	if (isSlow) {
		return <Notice icon="hourglass-outline" message={t("plan.slow")} />;
	}
	if (action.isError) {
		return (
			<Notice
				tone="danger"
				message={t(`plan.failed.${action.variables.type}`)}
				action={{
					label: t("common:actions.retry"),
					onPress: () => action.mutate(action.variables),
				}}
			/>
		);
	}
	return action.isSuccess ? (
		<Notice tone={RESULT_TONES[action.data]} message={t(`plan.results.${action.data}`)} />
	) : null;
}
