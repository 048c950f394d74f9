import { useState } from "react";
import { RefreshControl } from "react-native";

import useTheme from "../../hooks/useTheme";

/** A `refreshControl` that spins until the promise of `onRefresh` settles. */
export default function PullToRefresh({ onRefresh, ...controlProps }) {
	const { colors } = useTheme();
	const [isRefreshing, setIsRefreshing] = useState(false);

	async function handleRefresh() {
		setIsRefreshing(true);
		try {
			await onRefresh();
		} finally {
			setIsRefreshing(false);
		}
	}

	return (
		<RefreshControl
			refreshing={isRefreshing}
			onRefresh={handleRefresh}
			tintColor={colors.primary}
			colors={[colors.primary]}
			progressBackgroundColor={colors.elevated}
			{...controlProps}
		/>
	);
}
