import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import useLayout from "../../hooks/useLayout";
import { spacing } from "../../styles/tokens";
import PullToRefresh from "../ui/PullToRefresh";
import KitchenCard from "./KitchenCard";

const MIN_COLUMN_WIDTH = 320;
const GAP = spacing.md;
// FlashList would otherwise hold the scroll offset and hide an older order that a filter reveals.
const VISIBLE_CONTENT_POSITION = { disabled: true };

/** The cards of `orders`, in columns from 600 points. `actions` is `useKitchenActions()`. */
export default function KitchenQueue({ orders, actions, onRefresh }) {
	const { width, textScale, isTablet } = useLayout();
	const fittingColumnCount = Math.floor(width / (MIN_COLUMN_WIDTH * textScale));
	const columnCount = isTablet ? Math.max(2, fittingColumnCount) : 1;

	const renderCard = ({ item: order }) => (
		<View style={styles.cell}>
			<KitchenCard
				order={order}
				actionState={actions.actionStates[order.id]}
				onStart={actions.startOrder}
				onFinish={actions.finishOrder}
				onUndo={actions.undoFinish}
			/>
		</View>
	);

	return (
		<View style={styles.list}>
			<FlashList
				data={orders}
				// FlashList keeps the row heights of the previous layout when numColumns changes.
				key={columnCount}
				numColumns={columnCount}
				keyExtractor={(order) => order.id}
				renderItem={renderCard}
				refreshControl={<PullToRefresh onRefresh={onRefresh} />}
				maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
				showsVerticalScrollIndicator={false}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1, marginHorizontal: -GAP / 2 },
	cell: { flexGrow: 1, paddingHorizontal: GAP / 2, paddingBottom: GAP },
});
