import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import useErrorMessage from "../../hooks/useErrorMessage";
import { spacing } from "../../styles/tokens";
import Notice from "./Notice";
import PullToRefresh from "./PullToRefresh";
import QueryView from "./QueryView";
import RefreshableList from "./RefreshableList";
import Skeleton from "./Skeleton";

function getItems(data) {
	return data?.pages?.flatMap((page) => page.items) ?? data?.items;
}

function Separator() {
	return <View style={styles.separator} />;
}

/**
 * A FlashList of a query, or an infinite query, whose pages are `{items}`. It loads the next page,
 * refreshes on pull, and shows the loading, error, offline and `empty` states. `items` replaces
 * the query's rows, for example to filter them or to add section headers.
 */
export default function PagedList({ query, items, header, empty, skeleton, ...listProps }) {
	const { t } = useTranslation("ui");
	const getErrorMessage = useErrorMessage();
	const rows = useMemo(() => items ?? getItems(query.data) ?? [], [items, query.data]);
	const headerElement = header ? <View style={styles.header}>{header}</View> : null;

	function loadNextPage() {
		if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
			query.fetchNextPage();
		}
	}

	function renderFooter() {
		if (query.isFetchingNextPage) {
			return <Skeleton style={styles.footer} />;
		}
		if (query.isFetchNextPageError) {
			return (
				<Notice
					tone="danger"
					message={getErrorMessage(query.error)}
					action={{ label: t("common:actions.retry"), onPress: query.fetchNextPage }}
					style={styles.footer}
				/>
			);
		}
		return null;
	}

	if (rows.length === 0) {
		return (
			<ScrollView
				tabIndex={0}
				refreshControl={<PullToRefresh onRefresh={query.refetch} />}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={styles.emptyContent}
			>
				{headerElement}
				<QueryView query={query} skeleton={skeleton}>
					{() => empty}
				</QueryView>
			</ScrollView>
		);
	}

	return (
		<RefreshableList
			tabIndex={0}
			data={rows}
			ItemSeparatorComponent={Separator}
			ListHeaderComponent={headerElement}
			ListFooterComponent={renderFooter()}
			onEndReached={loadNextPage}
			onRefresh={query.refetch}
			contentContainerStyle={styles.content}
			{...listProps}
		/>
	);
}

const styles = StyleSheet.create({
	content: { paddingBottom: spacing.lg },
	emptyContent: { flexGrow: 1 },
	header: { gap: spacing.md, paddingBottom: spacing.md },
	separator: { height: 10 },
	footer: { marginTop: 10 },
});
