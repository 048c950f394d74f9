import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useServerTime from "../../hooks/useServerTime";
import { spacing } from "../../styles/tokens";
import { isOrderOpen, READY_DURATION_MS } from "../../utils/orderFeed";
import Row from "../ui/Row";
import BoardColumn from "./BoardColumn";

const HIGHLIGHT_DURATION_MS = 60_000;

function countCompletedSince(orders, startTime) {
	return orders.filter(({ completedAt }) => Date.parse(completedAt) > startTime).length;
}

/** The Preparing and Ready columns. Ready numbers expire on time even while polls fail. */
export default function Board({ orders }) {
	const { t } = useTranslation("kitchen");
	const completedOrders = orders
		.filter(({ status }) => status === "completed")
		.sort((first, second) => Date.parse(second.completedAt) - Date.parse(first.completedAt));
	const readyCount = useServerTime((now) =>
		countCompletedSince(completedOrders, now - READY_DURATION_MS),
	);
	const highlightCount = useServerTime((now) =>
		countCompletedSince(completedOrders, now - HIGHLIGHT_DURATION_MS),
	);

	return (
		<Row gap="md" align="stretch" style={styles.board}>
			<BoardColumn
				title={t("board.preparing")}
				emptyMessage={t("board.nonePreparing")}
				tone="primary"
				orders={orders.filter(isOrderOpen)}
			/>
			<BoardColumn
				title={t("board.ready")}
				emptyMessage={t("board.noneReady")}
				tone="success"
				numberTone="success"
				orders={completedOrders.slice(0, readyCount)}
				highlightCount={highlightCount}
			/>
		</Row>
	);
}

const styles = StyleSheet.create({ board: { flex: 1, paddingBottom: spacing.lg } });
