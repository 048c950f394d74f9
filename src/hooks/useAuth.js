import { useMutation, useQuery } from "@tanstack/react-query";

import { fetchCurrentUser, signIn, signOut, signUp } from "../services/authService";
import useSessionStore from "../stores/useSessionStore";

export function useCurrentUser() {
	const isSignedIn = useSessionStore((state) => state.token !== null);
	return useQuery({ queryKey: ["me"], queryFn: fetchCurrentUser, enabled: isSignedIn });
}

function useSessionMutation(mutationFn) {
	const startSession = useSessionStore((state) => state.startSession);
	return useMutation({ mutationFn, onSuccess: ({ accessToken }) => startSession(accessToken) });
}

export function useSignIn() {
	return useSessionMutation(signIn);
}

export function useSignUp() {
	return useSessionMutation(signUp);
}

/** Signs the device out at once, connected or not, and asks the server to revoke the token. */
export function useSignOut() {
	return useMutation({
		mutationFn: () => {
			const { token, endSession } = useSessionStore.getState();
			endSession();
			return signOut(token);
		},
	});
}
