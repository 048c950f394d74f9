/**
 * A stand-in for a push vendor. `emit(message)` delivers a test message once permission is
 * granted. `configure({ permission })` sets the user's answer: "granted" or "denied".
 * @returns {import("../src/hooks/usePushMessages").Push & { configure: Function, emit: Function }}
 */
export default function createFakePush(initialOptions) {
	const options = { permission: "granted", ...initialOptions };
	const handlers = new Set();
	let isGranted = false;

	return {
		configure: (changes) => Object.assign(options, changes),

		emit(message = { type: "orders_changed" }) {
			if (isGranted) {
				handlers.forEach((handler) => handler(message));
			}
		},

		async requestPermission() {
			isGranted = options.permission === "granted";
			return options.permission;
		},

		async getToken() {
			return isGranted ? "fake-push-token" : null;
		},

		onMessage(handler) {
			handlers.add(handler);
			return () => handlers.delete(handler);
		},
	};
}
