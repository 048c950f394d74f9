import { queryOptions, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { signIn, signUp } from "../services/authService";
import { acceptInvitation, previewInvitation } from "../services/staffService";
import useSessionStore from "../stores/useSessionStore";

function getInvitationOptions(token) {
	return queryOptions({ queryKey: ["invitation", token], queryFn: () => previewInvitation(token) });
}

export function useInvitation(token) {
	return useQuery(getInvitationOptions(token));
}

/** Returns `loadInvitation(token)`, which rejects with a field error for an invalid token. */
export function useLoadInvitation() {
	const queryClient = useQueryClient();
	return (token) => queryClient.fetchQuery({ ...getInvitationOptions(token), staleTime: 0 });
}

/** Accepts as the signed-in user, and enters the invitation's first store. */
export function useAcceptInvitation(token) {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn: () => acceptInvitation(token),
		onSuccess: async ({ storeIds }) => {
			await queryClient.invalidateQueries({ queryKey: ["me"] });
			useSessionStore.getState().selectStore(storeIds[0]);
		},
		// The invitation may have ended, or been accepted by a request whose response was lost.
		onError: () => {
			queryClient.invalidateQueries({ queryKey: ["invitation", token] });
			queryClient.invalidateQueries({ queryKey: ["me"] });
		},
	});
}

/**
 * Signs in or signs up, and accepts before the session starts, so that a new user never sees
 * Create brand. If only accepting fails, the invitation reopens for the signed-in user.
 */
export function useSignInAndAccept(token, { email, hasAccount }) {
	const queryClient = useQueryClient();

	async function signInAndAccept(credentials) {
		const { accessToken } = await (hasAccount ? signIn : signUp)({ ...credentials, email });
		const { selectStore, setPendingRoute, startSession } = useSessionStore.getState();
		try {
			const { storeIds } = await acceptInvitation(token, accessToken);
			selectStore(storeIds[0]);
		} catch (error) {
			setPendingRoute({ name: "AcceptInvitation", params: { token } });
			throw error;
		} finally {
			startSession(accessToken);
		}
	}

	return useMutation({
		mutationFn: signInAndAccept,
		// A sign-up whose response was lost has created the account, so the form must change.
		onError: () => {
			queryClient.invalidateQueries({ queryKey: ["invitation", token] });
		},
	});
}
