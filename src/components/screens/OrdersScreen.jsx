import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useCurrentStore from "../../hooks/useCurrentStore";
import useDebouncedValue from "../../hooks/useDebouncedValue";
import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import { useOrderList } from "../../hooks/useOrders";
import useRoutes from "../../hooks/useRoutes";
import useScrollReset from "../../hooks/useScrollReset";
import { RECENT_ORDER_LIMIT } from "../../utils/orderFeed";
import { buildStatusOptions, insertDayHeadings, NO_FILTERS } from "../../utils/orderList";
import ActiveFilterChips from "../orders/ActiveFilterChips";
import OrderFilterSheet from "../orders/OrderFilterSheet";
import OrderRow from "../orders/OrderRow";
import ChipStrip from "../ui/ChipStrip";
import EmptyState from "../ui/EmptyState";
import Header from "../ui/Header";
import IconButton from "../ui/IconButton";
import Notice from "../ui/Notice";
import PagedList from "../ui/PagedList";
import Screen from "../ui/Screen";
import SearchField from "../ui/SearchField";
import SectionLabel from "../ui/SectionLabel";

const MAX_SEARCH_LENGTH = 100;

const getRowType = (row) => (row.order ? "order" : "day");

function EmptyOrders({ isFiltered, onClearFilters }) {
	const { t } = useTranslation("orders");
	const { canOpen, openRoute } = useRoutes();

	if (isFiltered) {
		return (
			<EmptyState
				icon="search-outline"
				title={t("list.noMatchTitle")}
				message={t("list.noMatchMessage")}
				action={{ label: t("list.showAll"), variant: "secondary", onPress: onClearFilters }}
			/>
		);
	}
	const newOrder = { label: t("list.newOrder"), icon: "add", onPress: () => openRoute("Pos") };
	return (
		<EmptyState
			icon="receipt-outline"
			title={t("list.emptyTitle")}
			message={t("list.emptyMessage")}
			action={canOpen("Pos") ? newOrder : undefined}
		/>
	);
}

export default function OrdersScreen({ navigation }) {
	const { t } = useTranslation("orders");
	const { store } = useCurrentStore();
	const { formatDay, formatTime, formatDateTime, getLocalDate, getToday } = useFormatters();
	const { isCompact, isShort, isSideBySide } = useLayout();
	const [searchText, setSearchText] = useState("");
	const [filters, setFilters] = useState(NO_FILTERS);
	const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
	const search = useDebouncedValue(searchText.trim()) || null;
	const criteria = useMemo(() => ({ ...filters, search }), [filters, search]);
	const { orders, query, isCachedOnly, savedAt } = useOrderList(criteria);
	const rows = useMemo(() => insertDayHeadings(orders), [orders]);
	const listRef = useScrollReset(JSON.stringify(criteria));
	const isFiltered = Object.values(criteria).some(Boolean);
	const sheetFilterCount = [filters.type, filters.from, filters.tableId].filter(Boolean).length;

	function describeSavedTime() {
		return getLocalDate(savedAt) === getToday()
			? t("list.savedAt", { time: formatTime(savedAt) })
			: t("list.savedOn", { time: formatDateTime(savedAt) });
	}

	function clearFilters() {
		setSearchText("");
		setFilters(NO_FILTERS);
	}

	// With a stable function, typing in the search field renders no row.
	const renderRow = useCallback(
		({ item: { date, order } }) =>
			order ? (
				<OrderRow
					order={order}
					onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
				/>
			) : (
				<SectionLabel>{formatDay(date)}</SectionLabel>
			),
		[navigation, formatDay],
	);

	const searchField = (
		<SearchField
			label={t(isCompact || isShort ? "list.searchCompact" : "list.search")}
			value={searchText}
			onChange={setSearchText}
			style={isSideBySide && styles.headerSearch}
			maxLength={MAX_SEARCH_LENGTH}
		/>
	);

	const header = (
		<>
			<Header
				icon="receipt-outline"
				title={t("title")}
				subtitle={savedAt ? describeSavedTime() : store.name}
				actions={
					<>
						{isSideBySide && searchField}
						<IconButton
							icon="options-outline"
							label={t("filters.title")}
							active={sheetFilterCount > 0}
							count={sheetFilterCount}
							onPress={() => setIsFilterSheetOpen(true)}
						/>
					</>
				}
			/>
			{!isSideBySide && searchField}
			<ChipStrip
				label={t("filters.status")}
				options={buildStatusOptions(t)}
				value={filters.status}
				onChange={(status) => setFilters({ ...filters, status })}
			/>
			{sheetFilterCount > 0 && <ActiveFilterChips filters={filters} onChange={setFilters} />}
		</>
	);

	return (
		<Screen scroll={false} header={header}>
			<PagedList
				ref={listRef}
				query={query}
				items={rows}
				renderItem={renderRow}
				getItemType={getRowType}
				header={
					isCachedOnly &&
					(isFiltered || !savedAt) && (
						<Notice message={t("list.cachedOnly", { limit: RECENT_ORDER_LIMIT })} />
					)
				}
				empty={<EmptyOrders isFiltered={isFiltered} onClearFilters={clearFilters} />}
			/>
			{isFilterSheetOpen && (
				<OrderFilterSheet
					filters={filters}
					onApply={setFilters}
					onClose={() => setIsFilterSheetOpen(false)}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({ headerSearch: { width: 360, flexShrink: 1 } });
