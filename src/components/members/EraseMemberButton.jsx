import { useTranslation } from "react-i18next";

import useErrorMessage from "../../hooks/useErrorMessage";
import useIsOnline from "../../hooks/useIsOnline";
import { useEraseMember } from "../../hooks/useMembers";
import { confirmAction } from "../../stores/useDialogStore";
import { showToast } from "../../stores/useToastStore";
import Button from "../ui/Button";

export default function EraseMemberButton({ member, onErased }) {
	const { t } = useTranslation("members");
	const isOnline = useIsOnline();
	const getErrorMessage = useErrorMessage();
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
				onError: (error) => showToast(getErrorMessage(error), { tone: "danger" }),
			});
		}
	}

	return (
		<Button
			variant="danger"
			size="small"
			icon="trash-outline"
			label={t("erase.action")}
			loading={erase.isPending}
			disabled={!isOnline}
			onPress={confirmErasure}
		/>
	);
}
