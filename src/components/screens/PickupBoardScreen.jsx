import { useIsFocused } from "@react-navigation/native";
import { NavigationBar } from "expo-navigation-bar";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useActiveOrders from "../../hooks/useActiveOrders";
import useCurrentStore from "../../hooks/useCurrentStore";
import useLayout from "../../hooks/useLayout";
import { sizes } from "../../styles/tokens";
import Board from "../kitchen/Board";
import FeedView from "../kitchen/FeedView";
import KeepAwake from "../kitchen/KeepAwake";
import StaleNotice from "../kitchen/StaleNotice";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import Skeleton from "../ui/Skeleton";
import StoreName from "../ui/StoreName";

const SKELETON_HEIGHTS = [40, 96, 96, 96];

export default function PickupBoardScreen({ navigation }) {
	const { t } = useTranslation("kitchen");
	const { store } = useCurrentStore();
	const feed = useActiveOrders();
	const isFocused = useIsFocused();
	const { isCompact } = useLayout();

	const header = (
		<>
			<Row>
				<StoreName
					name={store.name}
					size={isCompact ? 18 : 28}
					align="center"
					role="heading"
					aria-level={1}
					style={styles.storeName}
				/>
				<IconButton
					plain
					tone="secondary"
					icon="close"
					label={t("board.close")}
					onPress={navigation.goBack}
				/>
			</Row>
			<StaleNotice feed={feed} />
		</>
	);

	return (
		<Screen wide scroll={false} showOfflineBanner={false} header={header}>
			{isFocused && (
				<>
					<KeepAwake />
					<StatusBar hidden />
					<NavigationBar hidden />
				</>
			)}
			<FeedView feed={feed} skeleton={<Skeleton heights={SKELETON_HEIGHTS} columnCount={2} />}>
				<Board orders={feed.orders} />
			</FeedView>
		</Screen>
	);
}

const styles = StyleSheet.create({
	// The margin balances the close button, so that the name is centred on the screen.
	storeName: { flex: 1, marginLeft: sizes.control },
});
