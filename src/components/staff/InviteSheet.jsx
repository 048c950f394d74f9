import { useTranslation } from "react-i18next";

import useApiForm from "../../hooks/useApiForm";
import useCurrentStore from "../../hooks/useCurrentStore";
import { useInviteStaffMember } from "../../hooks/useStaff";
import { LANGUAGE_OPTIONS } from "../../locales/languages";
import { showToast } from "../../stores/useToastStore";
import { invitationSchema } from "../../utils/staff";
import EmailField from "../auth/EmailField";
import Field from "../ui/Field";
import FormField from "../ui/FormField";
import FormSheet from "../ui/FormSheet";
import SegmentedControl from "../ui/SegmentedControl";
import AccessFields from "./AccessFields";

/** Invites a new person, or `revokedMember` again with their earlier access filled in. */
export default function InviteSheet({ revokedMember, onClose }) {
	const { t, i18n } = useTranslation("staff");
	const { store } = useCurrentStore();
	const invite = useInviteStaffMember();
	const {
		email = "",
		role = "cashier",
		storeIds = [store.id],
		canSeeProfit = false,
	} = revokedMember ?? {};
	const apiForm = useApiForm({
		schema: invitationSchema,
		defaultValues: { email, role, storeIds, canSeeProfit, language: i18n.language },
		onSubmit: async (values) => {
			const staffMember = await invite.mutateAsync(values);
			showToast(t("invite.sent", { email: staffMember.email }));
			onClose();
		},
	});
	const { control } = apiForm;

	return (
		<FormSheet
			title={t(revokedMember ? "invite.againTitle" : "invite.title")}
			subtitle={t("invite.subtitle")}
			apiForm={apiForm}
			onClose={onClose}
			submitButton={{ icon: "paper-plane-outline", label: t("invite.submit") }}
		>
			<EmailField
				control={control}
				autoFocus={!revokedMember}
				autoComplete="off"
				enterKeyHint="done"
			/>
			<AccessFields control={control} />
			<Field label={t("invite.language")}>
				<FormField
					as={SegmentedControl}
					control={control}
					name="language"
					label={t("invite.language")}
					options={LANGUAGE_OPTIONS}
				/>
			</Field>
		</FormSheet>
	);
}
