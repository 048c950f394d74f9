import { useTranslation } from "react-i18next";

import useServerTime from "../../hooks/useServerTime";
import { formatElapsedTime, getElapsedSeconds, getTimerTone } from "../../utils/kitchenTimer";
import Badge from "../ui/Badge";

/** The time since `createdAt`. It is the only part of a card that renders every second. */
export default function OrderTimer({ createdAt }) {
	const { t } = useTranslation("kitchen");
	const elapsedSeconds = useServerTime((now) => getElapsedSeconds(createdAt, now));

	return (
		<Badge
			accessible
			role="timer"
			aria-label={t("waiting", { count: Math.floor(elapsedSeconds / 60) })}
			icon="timer-outline"
			tone={getTimerTone(elapsedSeconds)}
			label={formatElapsedTime(elapsedSeconds)}
		/>
	);
}
