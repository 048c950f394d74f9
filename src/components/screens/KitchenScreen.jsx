import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import useActiveOrders from "../../hooks/useActiveOrders";
import useCancellationNotice from "../../hooks/useCancellationNotice";
import useKitchenActions from "../../hooks/useKitchenActions";
import useLayout from "../../hooks/useLayout";
import useNewOrderAlert from "../../hooks/useNewOrderAlert";
import useKitchenStore from "../../stores/useKitchenStore";
import { isOrderOpen } from "../../utils/orderFeed";
import CancellationNotice from "../kitchen/CancellationNotice";
import FeedView from "../kitchen/FeedView";
import KeepAwake from "../kitchen/KeepAwake";
import KitchenQueue, { KitchenQueueSkeleton } from "../kitchen/KitchenQueue";
import StaleNotice from "../kitchen/StaleNotice";
import EmptyState from "../ui/EmptyState";
import Header from "../ui/Header";
import IconButton from "../ui/IconButton";
import Screen from "../ui/Screen";
import SegmentedControl from "../ui/SegmentedControl";

const FILTERS = ["all", "pending", "in_progress"];
const FILTER_WIDTH = 360;

function filterOrders(orders, filter) {
	return filter === "all" ? orders : orders.filter(({ status }) => status === filter);
}

export default function KitchenScreen({ navigation }) {
	const { t } = useTranslation("kitchen");
	const feed = useActiveOrders();
	const actions = useKitchenActions();
	const { isSideBySide, textScale } = useLayout();
	const isFocused = useIsFocused();
	const { isMuted, toggleMuted } = useKitchenStore();
	const [filter, setFilter] = useState("all");
	const openOrders = useMemo(() => feed.orders.filter(isOrderOpen), [feed.orders]);
	const visibleOrders = filterOrders(openOrders, filter);
	const hasLoaded = !feed.isLoading && !feed.error;
	const { cancelledOrders, dismissNotice } = useCancellationNotice(feed.orders);
	useNewOrderAlert(hasLoaded ? openOrders : null);

	const filterControl = hasLoaded && (
		<SegmentedControl
			label={t("filter")}
			options={FILTERS.map((value) => ({
				value,
				label: t(`filters.${value}`, { orderCount: filterOrders(openOrders, value).length }),
			}))}
			value={filter}
			onChange={setFilter}
			style={isSideBySide && { width: FILTER_WIDTH * textScale, flexShrink: 1 }}
		/>
	);

	const header = (
		<>
			<Header
				icon="flame-outline"
				title={t("title")}
				subtitle={t(hasLoaded && !feed.isStale ? "live" : "connecting")}
				actions={
					<>
						{isSideBySide && filterControl}
						<IconButton
							icon={isMuted ? "volume-mute" : "volume-high-outline"}
							active={isMuted}
							label={t(isMuted ? "unmute" : "mute")}
							onPress={toggleMuted}
						/>
						<IconButton
							icon="tv-outline"
							label={t("board.title")}
							onPress={() => navigation.navigate("PickupBoard")}
						/>
					</>
				}
			/>
			<StaleNotice feed={feed} />
			<CancellationNotice orders={cancelledOrders} onDismiss={dismissNotice} />
			{!isSideBySide && filterControl}
		</>
	);

	return (
		<Screen wide scroll={visibleOrders.length === 0} header={header} onRefresh={feed.refetch}>
			{isFocused && <KeepAwake />}
			<FeedView feed={feed} skeleton={<KitchenQueueSkeleton />}>
				{visibleOrders.length > 0 ? (
					<KitchenQueue
						key={filter}
						orders={visibleOrders}
						actions={actions}
						onRefresh={feed.refetch}
					/>
				) : (
					<EmptyState
						icon="checkmark-done-outline"
						tone="success"
						title={t(`empty.${openOrders.length === 0 ? "all" : filter}`)}
						message={t("empty.message")}
						secondaryAction={
							openOrders.length > 0 && {
								label: t("empty.showAll"),
								onPress: () => setFilter("all"),
							}
						}
					/>
				)}
			</FeedView>
		</Screen>
	);
}
