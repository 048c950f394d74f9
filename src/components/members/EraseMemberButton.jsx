import { useTranslation } from "react-i18next";

import { useEraseMember } from "../../hooks/useMembers";
import DeleteButton from "../ui/DeleteButton";

export default function EraseMemberButton({ member, onErased }) {
	const { t } = useTranslation("members");

	return (
		<DeleteButton
			label={t("erase.action")}
			mutation={useEraseMember(member.id)}
			title={t("erase.title", { name: member.name })}
			message={t("erase.message")}
			confirmLabel={t("erase.confirm")}
			successMessage={t("erase.done")}
			onSuccess={onErased}
		/>
	);
}
