import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import { spacing } from "../../styles/tokens";
import Card from "../ui/Card";
import Divider from "../ui/Divider";
import FittedText from "../ui/FittedText";
import Row from "../ui/Row";
import Text from "../ui/Text";
import CartActions from "./CartActions";
import CartContents from "./CartContents";
import CartTotals from "./CartTotals";
import CheckoutButtons from "./CheckoutButtons";
import OrderTypeBar from "./OrderTypeBar";
import useCartFlow from "./useCartFlow";

/**
 * The cart beside the grid. A short window has no room for its title, and only the total and the
 * buttons stay in view.
 */
export default function CartPanel({ menu, width, onChooseTable, onChooseMember }) {
	const { t } = useTranslation("pos");
	const { formatMoney } = useFormatters();
	const { isShort } = useLayout();
	const flow = useCartFlow({ menu, onChooseTable });

	const contents = <CartContents quote={flow.quote} onChooseMember={onChooseMember} />;

	if (isShort) {
		return (
			<Card style={[styles.panel, styles.shortPanel, { width }]}>
				<ScrollView
					keyboardShouldPersistTaps="handled"
					style={styles.fill}
					contentContainerStyle={styles.contents}
				>
					<OrderTypeBar onChooseTable={onChooseTable} />
					{contents}
					<CartTotals quote={flow.quote} />
				</ScrollView>
				<Divider />
				<Row>
					<FittedText style={styles.total}>{formatMoney(flow.quote.amountDue)}</FittedText>
					<CartActions />
				</Row>
				<CheckoutButtons flow={flow} />
			</Card>
		);
	}
	return (
		<Card style={[styles.panel, { width }]}>
			<Row>
				<Text variant="title" role="heading" aria-level={2} style={styles.fill}>
					{t("cart.title")}
				</Text>
				<CartActions />
			</Row>
			<ScrollView style={styles.fill} contentContainerStyle={styles.contents}>
				{contents}
			</ScrollView>
			<CartTotals quote={flow.quote} />
			<CheckoutButtons flow={flow} />
		</Card>
	);
}

const styles = StyleSheet.create({
	panel: { marginBottom: spacing.sm },
	shortPanel: { gap: spacing.xs, padding: spacing.sm },
	total: { flex: 1, justifyContent: "center", paddingLeft: spacing.xs },
	fill: { flex: 1 },
	contents: { gap: spacing.md },
});
