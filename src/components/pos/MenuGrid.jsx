import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useCartEditing from "../../hooks/useCartEditing";
import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import { spacing } from "../../styles/tokens";
import { createLine } from "../../utils/cart";
import { filterItems } from "../../utils/posMenu";
import SoldOutSheet from "../menu/SoldOutSheet";
import ChipStrip from "../ui/ChipStrip";
import EmptyState from "../ui/EmptyState";
import PullToRefresh from "../ui/PullToRefresh";
import ItemOptionsSheet from "./ItemOptionsSheet";
import MenuTile, { TILE_GAP } from "./MenuTile";

const MIN_TILE_WIDTH = { phone: 112, tablet: 136 };
const IMAGE_SIZE_RATIO = { regular: 0.68, short: 0.54 };
const VISIBLE_CONTENT_POSITION = { disabled: true };

/** The category strip and the items of `posMenu`. A `search` that is not null replaces the strip. */
export default function MenuGrid({ posMenu, search, width, onRefresh }) {
	const { t } = useTranslation("pos");
	const { formatMoney } = useFormatters();
	const { isShort, isTablet, textScale } = useLayout();
	const { addToCart } = useCartEditing();
	const [chosenCategoryId, setChosenCategoryId] = useState(null);
	const [optionsItem, setOptionsItem] = useState(null);
	const [soldOutItem, setSoldOutItem] = useState(null);

	const hasCategory =
		search === null && posMenu.categories.some(({ id }) => id === chosenCategoryId);
	const categoryId = hasCategory ? chosenCategoryId : null;
	const items = useMemo(
		() => filterItems(posMenu.items, { categoryId, search: search ?? "" }),
		[posMenu, categoryId, search],
	);
	const minTileWidth =
		(isTablet && !isShort ? MIN_TILE_WIDTH.tablet : MIN_TILE_WIDTH.phone) * textScale;
	const columnCount = Math.max(2, Math.floor((width + TILE_GAP) / minTileWidth));
	const imageSizeRatio = isShort ? IMAGE_SIZE_RATIO.short : IMAGE_SIZE_RATIO.regular;
	const imageSize = Math.round(((width + TILE_GAP) / columnCount) * imageSizeRatio);

	const handleItemPress = useCallback(
		(item) => {
			if (item.soldOut) {
				setSoldOutItem(item);
			} else if (item.options.length > 0) {
				setOptionsItem(item);
			} else {
				addToCart(createLine(item));
			}
		},
		[addToCart],
	);

	return (
		<>
			{search === null && (
				<ChipStrip
					label={t("categories")}
					options={[
						{ value: null, label: t("allCategories") },
						...posMenu.categories.map(({ id, name }) => ({ value: id, label: name })),
					]}
					value={categoryId}
					onChange={setChosenCategoryId}
					style={isTablet && styles.tabletStrip}
				/>
			)}
			<View style={styles.grid}>
				<FlashList
					key={`${categoryId}:${columnCount}`}
					data={items}
					numColumns={columnCount}
					keyExtractor={(item) => item.id}
					renderItem={({ item }) => (
						<MenuTile
							item={item}
							priceText={formatMoney(item.price)}
							imageSize={imageSize}
							onPress={handleItemPress}
							onLongPress={setSoldOutItem}
						/>
					)}
					ListEmptyComponent={
						<EmptyState
							compact
							tone="neutral"
							icon="search-outline"
							title={t("search.noMatches")}
							message={t("search.noMatchesHint")}
						/>
					}
					refreshControl={<PullToRefresh onRefresh={onRefresh} />}
					maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
					keyboardShouldPersistTaps="handled"
					keyboardDismissMode="on-drag"
					showsVerticalScrollIndicator={false}
					contentContainerStyle={styles.content}
				/>
			</View>
			{optionsItem && (
				<ItemOptionsSheet
					item={optionsItem}
					onSubmit={addToCart}
					onClose={() => setOptionsItem(null)}
				/>
			)}
			{soldOutItem && <SoldOutSheet item={soldOutItem} onClose={() => setSoldOutItem(null)} />}
		</>
	);
}

const styles = StyleSheet.create({
	tabletStrip: { marginRight: 0 },
	grid: { flex: 1, marginHorizontal: -TILE_GAP / 2, marginTop: -TILE_GAP / 2 },
	content: { paddingBottom: spacing.sm },
});
