import { useTranslation } from "react-i18next";

import useApiForm from "../../hooks/useApiForm";
import useIsOnline from "../../hooks/useIsOnline";
import { useSaveMember } from "../../hooks/useMembers";
import { showToast } from "../../stores/useToastStore";
import { memberSchema } from "../../utils/memberRules";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import Notice from "../ui/Notice";
import Sheet from "../ui/Sheet";

/** Edits `member`, or enrols one from the values of `draft`. `children` follow the fields. */
export default function MemberFormSheet({ member, draft, onSaved, onClose, children }) {
	const { t } = useTranslation("members");
	const isOnline = useIsOnline();
	const { name, phone } = member ?? draft;
	const save = useSaveMember(member?.id);
	const { form, submit, isSubmitting, errorMessage } = useApiForm({
		schema: memberSchema,
		defaultValues: { name, phone },
		onSubmit: async (values) => {
			const savedMember = await save.mutateAsync(values);
			showToast(member ? t("form.saved") : t("form.enrolled", { name: savedMember.name }));
			onClose();
			onSaved?.(savedMember);
		},
	});

	return (
		<Sheet
			title={member ? t("editMember") : t("newMember")}
			isDirty={form.formState.isDirty}
			onClose={onClose}
			footer={
				<>
					{errorMessage && <Notice tone="danger" message={errorMessage} />}
					<Button
						label={member ? t("common:actions.save") : t("form.enrol")}
						loading={isSubmitting}
						disabled={!isOnline}
						onPress={submit}
					/>
				</>
			}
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
			{children}
		</Sheet>
	);
}
