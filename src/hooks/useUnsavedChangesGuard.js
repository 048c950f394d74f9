import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";

import { confirmDiscard } from "../stores/useDialogStore";

/**
 * Asks before the screen is removed while `isDirty` is true.
 * @returns {() => void} `allowLeave`: call it after a successful save, before navigating away.
 */
export default function useUnsavedChangesGuard(isDirty) {
	const { t } = useTranslation("ui");
	const navigation = useNavigation();
	const isLeaveAllowed = useRef(false);

	usePreventRemove(isDirty, async ({ data }) => {
		if (isLeaveAllowed.current || (await confirmDiscard(t))) {
			navigation.dispatch(data.action);
		}
	});

	return useCallback(() => {
		isLeaveAllowed.current = true;
	}, []);
}
