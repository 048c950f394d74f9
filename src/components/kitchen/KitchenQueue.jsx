import { StyleSheet, View } from "react-native";

import useLayout from "../../hooks/useLayout";
import { spacing } from "../../styles/tokens";
import RefreshableList from "../ui/RefreshableList";
import Skeleton from "../ui/Skeleton";
import KitchenCard from "./KitchenCard";

const MIN_COLUMN_WIDTH = 320;
const GAP = spacing.md;

function useColumnCount() {
	const { width, textScale, isTablet } = useLayout();
	const fittingColumnCount = Math.floor(width / (MIN_COLUMN_WIDTH * textScale));
	return isTablet ? Math.max(2, fittingColumnCount) : 1;
}

export function KitchenQueueSkeleton() {
	return <Skeleton count={3} height={168} columnCount={useColumnCount()} />;
}

/** The cards of `orders`, in columns from 600 points. `actions` is `useKitchenActions()`. */
export default function KitchenQueue({ orders, actions, onRefresh }) {
	const columnCount = useColumnCount();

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
			<RefreshableList
				data={orders}
				// FlashList keeps the row heights of the previous layout when numColumns changes.
				key={columnCount}
				numColumns={columnCount}
				renderItem={renderCard}
				onRefresh={onRefresh}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	list: { flex: 1, marginHorizontal: -GAP / 2 },
	cell: { flexGrow: 1, paddingHorizontal: GAP / 2, paddingBottom: GAP },
});
