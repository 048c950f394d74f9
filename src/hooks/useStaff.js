import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { invalidateResources } from "../services/queryClient";
import {
	fetchStaff,
	inviteStaffMember,
	resendInvitation,
	revokeStaffMember,
	updateStaffMember,
} from "../services/staffService";
import useCurrentStore from "./useCurrentStore";

export function useStaffList() {
	const { brand } = useCurrentStore();
	// An invitation can be accepted at any moment, and no poll reports it.
	return useQuery({
		queryKey: ["staff", brand.id],
		queryFn: () => fetchStaff(brand.id),
		staleTime: 0,
	});
}

function useStaffMutation(mutationFn) {
	const queryClient = useQueryClient();
	return useMutation({
		mutationFn,
		// Also after a failure, which may mean that the list is out of date.
		onSettled: () => {
			invalidateResources(queryClient, ["staff", "home"]);
		},
	});
}

export function useInviteStaffMember() {
	const { brand } = useCurrentStore();
	return useStaffMutation((values) => inviteStaffMember({ brandId: brand.id, ...values }));
}

export function useUpdateStaffMember(staffId) {
	return useStaffMutation((changes) => updateStaffMember(staffId, changes));
}

export function useResendInvitation(staffId) {
	return useStaffMutation(() => resendInvitation(staffId));
}

export function useRevokeStaffMember(staffId) {
	return useStaffMutation(() => revokeStaffMember(staffId));
}
