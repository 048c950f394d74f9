import { useTranslation } from "react-i18next";

import useErrorToast from "../../hooks/useErrorToast";
import useIsOnline from "../../hooks/useIsOnline";
import { useEraseMember } from "../../hooks/useMembers";
import { confirmAction } from "../../stores/useDialogStore";
import { showToast } from "../../stores/useToastStore";
import IconButton from "../ui/IconButton";

export default function EraseMemberButton({ member, onErased }) {
	const { t } = useTranslation("members");
	const isOnline = useIsOnline();
	const showErrorToast = useErrorToast();
	const erase = useEraseMember(member.id);

	async function confirmErasure() {
		const isConfirmed = await confirmAction({
			title: t("erase.title", { name: member.name }),
			message: t("erase.message"),
			confirmLabel: t("erase.confirm"),
			destructive: true,
		});
		if (isConfirmed) {
			erase.mutate(undefined, {
				onSuccess: () => {
					showToast(t("erase.done"));
					onErased();
				},
				onError: showErrorToast,
			});
		}
	}

	return (
		<IconButton
			tone="danger"
			icon="trash-outline"
			label={t("erase.action")}
			loading={erase.isPending}
			disabled={!isOnline}
			onPress={confirmErasure}
		/>
	);
}
