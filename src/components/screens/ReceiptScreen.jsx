import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import useFormatters from "../../hooks/useFormatters";
import useImageShare from "../../hooks/useImageShare";
import usePrinting from "../../hooks/usePrinting";
import useRoutes from "../../hooks/useRoutes";
import { spacing } from "../../styles/tokens";
import { sumChange } from "../../utils/tenders";
import ReceiptTicket from "../receipt/ReceiptTicket";
import Button from "../ui/Button";
import Column from "../ui/Column";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import Text from "../ui/Text";

export default function ReceiptScreen({ route }) {
	const { order } = route.params;
	const { t } = useTranslation("payment");
	const { formatMoney } = useFormatters();
	const { openRoute } = useRoutes();
	const { printReceipt, printKitchenTicket } = usePrinting();
	const { viewRef, shareImage, isSharing } = useImageShare();
	const change = sumChange(order.tenders);

	return (
		<Screen
			contentStyle={styles.content}
			footer={<Button label={t("receipt.newOrder")} onPress={() => openRoute("Pos")} />}
		>
			<Column gap="xs" align="center" role="status">
				<Animated.View entering={ZoomIn.duration(240)}>
					<IconTile round icon="checkmark" tone="success" size={60} />
				</Animated.View>
				<Text variant="title" align="center" role="heading" aria-level={1}>
					{change > 0
						? t("receipt.changeDue", { amount: formatMoney(change) })
						: t("receipt.complete")}
				</Text>
				<Text variant="caption" tone="secondary" align="center">
					{t("receipt.sent")}
				</Text>
			</Column>
			<ReceiptTicket ref={viewRef} order={order} />
			<Row wrap>
				<Button
					variant="secondary"
					icon="share-outline"
					label={t("common:actions.share")}
					loading={isSharing}
					onPress={() => shareImage(t("receipt.order", { number: order.number }))}
					style={styles.action}
				/>
				<Button
					variant="secondary"
					icon="print-outline"
					label={t("common:actions.print")}
					onPress={() => printReceipt(order)}
					style={styles.action}
				/>
			</Row>
			<Button
				variant="ghost"
				size="small"
				label={t("receipt.printKitchenTicket")}
				onPress={() => printKitchenTicket(order)}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { maxWidth: 464, paddingHorizontal: spacing.xl + 2, paddingTop: spacing.sm },
	action: { flexGrow: 1, flexBasis: 150 },
});
