import { useTranslation } from "react-i18next";

import { useSignOut } from "../../hooks/useAuth";
import useErrorToast from "../../hooks/useErrorToast";
import { useAcceptInvitation } from "../../hooks/useInvitation";
import useSessionStore from "../../stores/useSessionStore";
import { showToast } from "../../stores/useToastStore";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import InvitationScreenFrame from "./InvitationScreenFrame";

/** For the signed-in `user`: accepts, or offers to switch to the invited address. */
export default function InvitationConfirmStep({ token, invitation, user }) {
	const { t } = useTranslation("staff");
	const showErrorToast = useErrorToast();
	const accept = useAcceptInvitation(token);
	const signOut = useSignOut();
	const setPendingRoute = useSessionStore((state) => state.setPendingRoute);

	function acceptInvitation() {
		return accept
			.mutateAsync()
			.then(
				() => showToast(t("accept.joined", { brandName: invitation.brandName })),
				showErrorToast,
			);
	}

	function switchAccount() {
		setPendingRoute({ name: "AcceptInvitation", params: { token } });
		signOut.mutate();
	}

	if (user.email !== invitation.email) {
		return (
			<InvitationScreenFrame
				invitation={invitation}
				footer={<Button label={t("accept.switchAccount")} onPress={switchAccount} />}
			>
				<Notice
					tone="primary"
					message={t("accept.otherAccount", { invited: invitation.email, current: user.email })}
				/>
			</InvitationScreenFrame>
		);
	}
	return (
		<InvitationScreenFrame
			invitation={invitation}
			footer={
				<Button label={t("accept.submit")} loading={accept.isPending} onPress={acceptInvitation} />
			}
		/>
	);
}
