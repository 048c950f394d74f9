import { useTranslation } from "react-i18next";
import { z } from "zod";

import useApiForm from "../../hooks/useApiForm";
import { useLoadInvitation } from "../../hooks/useInvitation";
import { mailCodeRule } from "../../utils/mailCode";
import MailCodeField from "../auth/MailCodeField";
import EmptyState from "../ui/EmptyState";
import SubmitButton from "../ui/SubmitButton";
import InvitationScreenFrame from "./InvitationScreenFrame";

const schema = z.object({ token: mailCodeRule });

/** Takes a pasted code, and calls `onValidToken(token)` once the server recognises it. */
export default function InvitationCodeStep({ onValidToken }) {
	const { t } = useTranslation("staff");
	const loadInvitation = useLoadInvitation();
	const apiForm = useApiForm({
		schema,
		defaultValues: { token: "" },
		onSubmit: async ({ token }) => {
			await loadInvitation(token);
			onValidToken(token);
		},
	});

	return (
		<InvitationScreenFrame
			footer={<SubmitButton apiForm={apiForm} label={t("common:actions.continue")} />}
		>
			<EmptyState
				compact
				icon="mail-open-outline"
				title={t("accept.codeTitle")}
				message={t("accept.codeMessage")}
			/>
			<MailCodeField
				control={apiForm.control}
				label={t("accept.code")}
				enterKeyHint="go"
				onSubmitEditing={apiForm.submit}
			/>
		</InvitationScreenFrame>
	);
}
