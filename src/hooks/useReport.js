import { useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";

import { fetchReport } from "../services/reportService";

/** The report `name` for `params`. It is refetched each time its screen comes into view. */
export default function useReport(name, params) {
	return useQuery({
		queryKey: ["reports", name, params],
		queryFn: () => fetchReport(name, params),
		enabled: useIsFocused(),
		staleTime: 0,
	});
}

/** Returns a function that refetches the reports on screen. */
export function useRefreshReports() {
	const queryClient = useQueryClient();
	return () => queryClient.invalidateQueries({ queryKey: ["reports"] });
}
