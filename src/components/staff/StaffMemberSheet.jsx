import { useTranslation } from "react-i18next";

import useApiForm from "../../hooks/useApiForm";
import useDestructiveAction from "../../hooks/useDestructiveAction";
import useErrorToast from "../../hooks/useErrorToast";
import useFormatters from "../../hooks/useFormatters";
import useIsOnline from "../../hooks/useIsOnline";
import useLayout from "../../hooks/useLayout";
import {
	useResendInvitation,
	useRevokeStaffMember,
	useUpdateStaffMember,
} from "../../hooks/useStaff";
import useServerTime from "../../hooks/useServerTime";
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
	const { isCompact } = useLayout();
	const showErrorToast = useErrorToast();
	const { id, email, status, role, storeIds, canSeeProfit } = staffMember;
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
	const confirmRevoke = useDestructiveAction(revoke, {
		title: t(`revoke.${status}.title`, { name: getStaffName(staffMember) }),
		message: t(`revoke.${status}.message`),
		confirmLabel: t(`revoke.${status}.action`),
		successMessage: t(`revoke.${status}.done`),
		onSuccess: onClose,
	});

	function resendInvitation() {
		resend.mutate(undefined, {
			onSuccess: () => showToast(t("invite.sent", { email })),
			onError: showErrorToast,
		});
	}

	return (
		<FormSheet
			title={staffMember.name ?? t("accept.title")}
			subtitle={email}
			leading={!isCompact && <Avatar name={staffMember.name} />}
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
						onPress={resendInvitation}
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
				onPress={confirmRevoke}
			/>
		</FormSheet>
	);
}
