import { useTranslation } from "react-i18next";

import useApiForm from "../../hooks/useApiForm";
import useErrorToast from "../../hooks/useErrorToast";
import useFormatters from "../../hooks/useFormatters";
import useIsOnline from "../../hooks/useIsOnline";
import {
	useResendInvitation,
	useRevokeStaffMember,
	useUpdateStaffMember,
} from "../../hooks/useStaff";
import useServerTime from "../../hooks/useServerTime";
import { confirmAction } from "../../stores/useDialogStore";
import { showToast } from "../../stores/useToastStore";
import { getStaffName, isInvitationExpired, staffAccessSchema } from "../../utils/staff";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import FormSheet from "../ui/FormSheet";
import Notice from "../ui/Notice";
import AccessFields from "./AccessFields";

function InvitationNotice({ staffMember }) {
	const { t } = useTranslation("staff");
	const { formatDateTime } = useFormatters();
	const isExpired = useServerTime((now) => isInvitationExpired(staffMember, now));
	const time = formatDateTime(staffMember.invitationExpiresAt);

	return (
		<Notice
			tone={isExpired ? "primary" : "info"}
			icon="mail-outline"
			message={t(isExpired ? "member.expired" : "member.pending", { time })}
		/>
	);
}

/** Changes, resends to or revokes a staff member who is active or invited. */
export default function StaffMemberSheet({ staffMember, onClose }) {
	const { t } = useTranslation("staff");
	const isOnline = useIsOnline();
	const showError = useErrorToast();
	const { id, email, status, role, storeIds, canSeeProfit } = staffMember;
	const name = getStaffName(staffMember);
	const update = useUpdateStaffMember(id);
	const resend = useResendInvitation(id);
	const revoke = useRevokeStaffMember(id);
	const apiForm = useApiForm({
		schema: staffAccessSchema,
		defaultValues: { role, storeIds, canSeeProfit },
		onSubmit: async (values) => {
			await update.mutateAsync(values);
			showToast(t("member.saved"));
			onClose();
		},
	});

	function handleResend() {
		return resend.mutateAsync().then(() => showToast(t("invite.sent", { email })), showError);
	}

	async function handleRevoke() {
		const isConfirmed = await confirmAction({
			title: t(`revoke.${status}.title`, { name }),
			message: t(`revoke.${status}.message`),
			confirmLabel: t(`revoke.${status}.action`),
			destructive: true,
		});
		if (isConfirmed) {
			await revoke.mutateAsync().then(() => {
				showToast(t(`revoke.${status}.done`));
				onClose();
			}, showError);
		}
	}

	return (
		<FormSheet
			title={staffMember.name ?? t("accept.title")}
			subtitle={email}
			leading={<Avatar name={staffMember.name} />}
			apiForm={apiForm}
			onClose={onClose}
		>
			{status === "invited" && (
				<>
					<InvitationNotice staffMember={staffMember} />
					<Button
						variant="secondary"
						icon="paper-plane-outline"
						label={t("member.resend")}
						loading={resend.isPending}
						disabled={!isOnline}
						onPress={handleResend}
					/>
				</>
			)}
			<AccessFields control={apiForm.control} />
			<Button
				variant="danger"
				icon="person-remove-outline"
				label={t(`revoke.${status}.action`)}
				loading={revoke.isPending}
				disabled={!isOnline}
				onPress={handleRevoke}
			/>
		</FormSheet>
	);
}
