import { useMutation, useQuery } from "@tanstack/react-query";

import useDeviceServices from "./useDeviceServices";

/** `status` is "on", "off", "denied" or "failed". Call only when a push service exists. */
export default function usePushPermission() {
	const { push } = useDeviceServices();
	// Refetched on return to the foreground, since the system's settings can change it.
	const tokenQuery = useQuery({
		queryKey: ["push-token"],
		queryFn: () => push.getToken(),
		staleTime: 0,
	});
	const request = useMutation({
		mutationFn: () => push.requestPermission(),
		onSuccess: () => tokenQuery.refetch(),
	});

	function getStatus() {
		if (tokenQuery.data) {
			return "on";
		}
		if (request.isError || tokenQuery.isError) {
			return "failed";
		}
		return request.data === "denied" ? "denied" : "off";
	}

	return {
		status: getStatus(),
		isRequesting: request.isPending,
		requestPermission: request.mutate,
	};
}
