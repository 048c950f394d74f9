import { useTranslation } from "react-i18next";

import useCurrentStore from "../../hooks/useCurrentStore";
import { useInvitation } from "../../hooks/useInvitation";
import InvitationCodeStep from "../staff/InvitationCodeStep";
import InvitationConfirmStep from "../staff/InvitationConfirmStep";
import InvitationScreenFrame from "../staff/InvitationScreenFrame";
import InvitationSignInStep from "../staff/InvitationSignInStep";
import EmptyState from "../ui/EmptyState";
import ErrorState from "../ui/ErrorState";
import Skeleton from "../ui/Skeleton";

function Invitation({ token, onEnterCode }) {
	const { t } = useTranslation("staff");
	const { user } = useCurrentStore();
	const { data: invitation, error, refetch, isFetching } = useInvitation(token);

	if (error?.fields?.token) {
		return (
			<InvitationScreenFrame>
				<EmptyState
					icon="mail-unread-outline"
					tone="danger"
					title={t("accept.invalidTitle")}
					message={t("accept.invalidMessage")}
					action={{ label: t("accept.enterCode"), onPress: onEnterCode }}
				/>
			</InvitationScreenFrame>
		);
	}
	if (!invitation) {
		return (
			<InvitationScreenFrame>
				{error ? (
					<ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
				) : (
					<Skeleton heights={[210, 52, 52]} />
				)}
			</InvitationScreenFrame>
		);
	}
	return user ? (
		<InvitationConfirmStep token={token} invitation={invitation} user={user} />
	) : (
		<InvitationSignInStep token={token} invitation={invitation} />
	);
}

export default function AcceptInvitationScreen({ navigation, route }) {
	const token = route.params?.token;
	const setToken = (value) => navigation.setParams({ token: value });

	return token ? (
		<Invitation key={token} token={token} onEnterCode={() => setToken(undefined)} />
	) : (
		<InvitationCodeStep onValidToken={setToken} />
	);
}
