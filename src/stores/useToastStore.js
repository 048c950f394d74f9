import { create } from "zustand";

const DEFAULT_DURATION_MS = 3500;

const useToastStore = create(() => ({ toast: null }));

let nextToastId = 1;

/**
 * Replaces the visible toast.
 * @param {string} message Translated text.
 * @param {{tone?: string, action?: {label: string, onPress: Function}, durationMs?: number}} [options]
 */
export function showToast(
	message,
	{ tone = "success", action, durationMs = DEFAULT_DURATION_MS } = {},
) {
	useToastStore.setState({ toast: { id: nextToastId++, message, tone, action, durationMs } });
}

export function hideToast() {
	useToastStore.setState({ toast: null });
}

export default useToastStore;
