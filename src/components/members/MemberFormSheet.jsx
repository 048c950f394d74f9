import { useTranslation } from "react-i18next";

import useApiForm from "../../hooks/useApiForm";
import { useSaveMember } from "../../hooks/useMembers";
import { showToast } from "../../stores/useToastStore";
import { memberSchema } from "../../utils/memberRules";
import FormField from "../ui/FormField";
import FormSheet from "../ui/FormSheet";

/** Edits `member`, or enrols one from the values of `draft`. `actions` go in the header. */
export default function MemberFormSheet({ member, draft, onSaved, onClose, actions }) {
	const { t } = useTranslation("members");
	const { name, phone } = member ?? draft;
	const save = useSaveMember(member?.id);
	const apiForm = useApiForm({
		schema: memberSchema,
		defaultValues: { name, phone },
		onSubmit: async (values) => {
			const savedMember = await save.mutateAsync(values);
			showToast(member ? t("form.saved") : t("form.enrolled", { name: savedMember.name }));
			onClose();
			onSaved?.(savedMember);
		},
	});
	const { form, submit } = apiForm;

	return (
		<FormSheet
			apiForm={apiForm}
			actions={actions}
			title={member ? t("editMember") : t("newMember")}
			onClose={onClose}
		>
			<FormField
				control={form.control}
				name="name"
				label={t("form.name")}
				autoFocus={!member}
				autoCapitalize="words"
				autoComplete="off"
				autoCorrect={false}
				enterKeyHint="next"
				submitBehavior="submit"
				onSubmitEditing={() => form.setFocus("phone")}
			/>
			<FormField
				control={form.control}
				name="phone"
				label={t("form.phone")}
				hint={t("form.phoneHint")}
				keyboardType="phone-pad"
				autoComplete="off"
				enterKeyHint="done"
				onSubmitEditing={submit}
			/>
		</FormSheet>
	);
}
