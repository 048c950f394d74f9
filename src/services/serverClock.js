/** Samples differ by network latency; smaller changes are ignored so that timers do not jitter. */
const OFFSET_TOLERANCE_MS = 1000;

let offsetMs = 0;

/** Records the offset between the device clock and an ISO 8601 `serverTime`. */
export function recordServerTime(serverTime) {
	const sampleOffsetMs = Date.parse(serverTime) - Date.now();
	if (Math.abs(sampleOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) {
		offsetMs = sampleOffsetMs;
	}
}

/** Returns the server's current time in epoch milliseconds, whatever the device clock says. */
export function getServerNow() {
	return Date.now() + offsetMs;
}

/** Converts `deviceTime`, in epoch milliseconds, to the server's clock. */
export function toServerTime(deviceTime) {
	return deviceTime + offsetMs;
}
