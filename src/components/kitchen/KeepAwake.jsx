import { useKeepAwake } from "expo-keep-awake";

/** Keeps the display on while mounted. */
export default function KeepAwake() {
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });
	return null;
}
