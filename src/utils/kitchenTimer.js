const WARNING_SECONDS = 5 * 60;
const OVERDUE_SECONDS = 10 * 60;

export function getElapsedSeconds(instant, now) {
	return Math.max(0, Math.floor((now - Date.parse(instant)) / 1000));
}

export function getTimerTone(elapsedSeconds) {
	if (elapsedSeconds >= OVERDUE_SECONDS) {
		return "danger";
	}
	return elapsedSeconds >= WARNING_SECONDS ? "primary" : "success";
}

/** Returns "6:05", or "1:06:05" from one hour. */
export function formatElapsedTime(elapsedSeconds) {
	const hours = Math.floor(elapsedSeconds / 3600);
	const minutes = Math.floor(elapsedSeconds / 60) % 60;
	const seconds = String(elapsedSeconds % 60).padStart(2, "0");
	return hours > 0
		? `${hours}:${String(minutes).padStart(2, "0")}:${seconds}`
		: `${minutes}:${seconds}`;
}
