import { FlashList } from "@shopify/flash-list";

import PullToRefresh from "./PullToRefresh";

// FlashList would otherwise hold the scroll offset and hide rows inserted at the top.
const VISIBLE_CONTENT_POSITION = { disabled: true };

const getRowId = (row) => row.id;

/** A FlashList of rows that have an `id`. Pulling it down calls `onRefresh`. */
export default function RefreshableList({ onRefresh, ...listProps }) {
	return (
		<FlashList
			keyExtractor={getRowId}
			refreshControl={<PullToRefresh onRefresh={onRefresh} />}
			maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			showsVerticalScrollIndicator={false}
			{...listProps}
		/>
	);
}
