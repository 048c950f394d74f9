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
import EmptyState from "../ui/EmptyState";
import RefreshableList from "../ui/RefreshableList";
import ItemOptionsSheet from "./ItemOptionsSheet";
import MenuTile, { TILE_GAP } from "./MenuTile";

const MIN_TILE_WIDTH = { phone: 112, tablet: 136 };
const IMAGE_SIZE_RATIO = { regular: 0.68, dense: 0.54 };

/** The tiles of the `menuItems` that match `search`, or else belong to `categoryId`. */
export default function MenuGrid({ menuItems, categoryId, search, width, onRefresh }) {
	const { t } = useTranslation("pos");
	const { formatMoney } = useFormatters();
	const { isCompact, isShort, isTablet, textScale } = useLayout();
	const { addToCart } = useCartEditing();
	const [optionsItem, setOptionsItem] = useState(null);
	const [soldOutItem, setSoldOutItem] = useState(null);

	const items = useMemo(
		() => filterItems(menuItems, { categoryId, search }),
		[menuItems, categoryId, search],
	);
	const minTileWidth =
		(isTablet && !isShort ? MIN_TILE_WIDTH.tablet : MIN_TILE_WIDTH.phone) * textScale;
	const columnCount = Math.max(2, Math.floor((width + TILE_GAP) / minTileWidth));
	const imageSizeRatio = isShort || isCompact ? IMAGE_SIZE_RATIO.dense : IMAGE_SIZE_RATIO.regular;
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
			<View style={styles.grid}>
				<RefreshableList
					key={`${categoryId}:${columnCount}`}
					data={items}
					numColumns={columnCount}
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
					onRefresh={onRefresh}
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
	grid: { flex: 1, marginHorizontal: -TILE_GAP / 2, marginTop: -TILE_GAP / 2 },
	content: { paddingBottom: spacing.sm },
});
