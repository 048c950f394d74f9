import { showToast } from "../stores/useToastStore";
import useErrorMessage from "./useErrorMessage";

/** Returns `showErrorToast(error)`, which shows the translated text of an `ApiError`. */
export default function useErrorToast() {
	const getErrorMessage = useErrorMessage();
	return (error) => showToast(getErrorMessage(error), { tone: "danger" });
}
