import { useMemo, useState } from "react";
import useLayout from "../../../hooks/useLayout";
import useScrollReset from "../../../hooks/useScrollReset";
import SuggestionsSheet from "../../insights/SuggestionsSheet";
import { useTranslation } from "react-i18next";

import { useFeaturedSuggestions } from "../../../hooks/useInsights";
import useIsOnline from "../../../hooks/useIsOnline";
import useMenu from "../../../hooks/useMenu";
import useRoutes from "../../../hooks/useRoutes";
import { buildMenuRows } from "../../../utils/menuRows";
import { joinDetails } from "../../../utils/text";
import CategorySheet from "../../menu/CategorySheet";
import MenuEmptyState from "../../menu/MenuEmptyState";
import MenuItemRow from "../../menu/MenuItemRow";
import MenuList from "../../menu/MenuList";
import SoldOutSheet from "../../menu/SoldOutSheet";
import Button from "../../ui/Button";
import ChipStrip from "../../ui/ChipStrip";
import Header from "../../ui/Header";
import IconButton from "../../ui/IconButton";
import ListRow from "../../ui/ListRow";
import Screen from "../../ui/Screen";
import SearchField from "../../ui/SearchField";

const ALL_CATEGORIES = "all";
const EMPTY_MENU = { categories: [], items: [] };

/** The `addCategory` parameter opens the screen with the sheet for a new category. */
export default function MenuScreen({ route }) {
	const { t } = useTranslation("menu");
	const { openRoute } = useRoutes();
	const isOnline = useIsOnline();
	const { isCompact } = useLayout();
	const query = useMenu();
	const suggestions = useFeaturedSuggestions().data?.items ?? [];
	const [search, setSearch] = useState("");
	const [categoryId, setCategoryId] = useState(ALL_CATEGORIES);
	const [soldOutItem, setSoldOutItem] = useState(null);
	const [isSuggesting, setIsSuggesting] = useState(false);
	const [isAddingCategory, setIsAddingCategory] = useState(Boolean(route.params?.addCategory));
	const { categories, items } = query.data ?? EMPTY_MENU;
	const hasCategories = categories.length > 0;
	// A search covers the whole menu, whichever category is selected.
	const category = search ? undefined : categories.find(({ id }) => id === categoryId);
	const listRef = useScrollReset(`${category?.id}:${search}`);
	const rows = useMemo(
		() =>
			buildMenuRows(
				{ categories: category ? [category] : categories, items },
				{ search, includeEmptyCategories: !category && items.length > 0 },
			),
		[categories, category, items, search],
	);

	function selectCategory(id) {
		setSearch("");
		setCategoryId(id);
	}

	function addItem() {
		// A search that found nothing is the name of the missing item.
		const name = rows.length === 0 ? search.trim() : "";
		openRoute("MenuItemEditor", { categoryId: category?.id, name });
	}

	const header = hasCategories ? (
		<>
			<Header
				title={t("title")}
				subtitle={joinDetails(
					t("itemCount", { count: items.length }),
					!isCompact && t("categoryCount", { count: categories.length }),
				)}
				actions={
					<IconButton
						icon="list-outline"
						label={t("category.title")}
						onPress={() => openRoute("Categories")}
					/>
				}
			/>
			<SearchField label={t("search")} value={search} onChange={setSearch} />
			<ChipStrip
				label={t("item.category")}
				options={[
					{ value: ALL_CATEGORIES, label: t("all") },
					...categories.map(({ id, name }) => ({ value: id, label: name })),
				]}
				value={category?.id ?? ALL_CATEGORIES}
				onChange={selectCategory}
			/>
		</>
	) : (
		<Header title={t("title")} />
	);

	return (
		<Screen
			scroll={false}
			header={header}
			footer={
				hasCategories && (
					<Button icon="add" label={t("item.add")} disabled={!isOnline} onPress={addItem} />
				)
			}
		>
			<MenuList
				ref={listRef}
				query={query}
				rows={rows}
				header={
					hasCategories &&
					suggestions.length > 0 &&
					!search &&
					!category && (
						<ListRow
							card
							icon="sparkles-outline"
							title={t("insights:suggestions.title")}
							subtitle={t("insights:suggestions.entry", { count: suggestions.length })}
							onPress={() => setIsSuggesting(true)}
						/>
					)
				}
				empty={
					<MenuEmptyState
						menu={{ categories, items }}
						search={search}
						onAddCategory={() => setIsAddingCategory(true)}
					/>
				}
				renderItem={(item) => (
					<MenuItemRow
						item={item}
						onPress={() => openRoute("MenuItemEditor", { itemId: item.id })}
						onSoldOutPress={() => setSoldOutItem(item)}
					/>
				)}
			/>
			{isAddingCategory && <CategorySheet onClose={() => setIsAddingCategory(false)} />}
			{isSuggesting && (
				<SuggestionsSheet suggestions={suggestions} onClose={() => setIsSuggesting(false)} />
			)}
			{soldOutItem && <SoldOutSheet item={soldOutItem} onClose={() => setSoldOutItem(null)} />}
		</Screen>
	);
}
