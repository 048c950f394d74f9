/**
 * Keeps a covered screen laid out, as a phone does. The navigators' browser versions hide it with
 * `display: none`, where FlashList measures every row as zero high and mounts all of them.
 */
export default function keepCoveredScreensLaidOut() {
	const style = document.createElement("style");
	style.textContent = `#root [aria-hidden="true"][style*="display: none"] {
		display: flex !important;
		visibility: hidden;
	}`;
	document.head.append(style);
}
