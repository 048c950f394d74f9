import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import { spacing } from "../../styles/tokens";
import Card from "../ui/Card";
import FittedText from "../ui/FittedText";
import Row from "../ui/Row";
import Text from "../ui/Text";
import CartActions from "./CartActions";
import CartContents from "./CartContents";
import CartTotals from "./CartTotals";
import CheckoutButtons from "./CheckoutButtons";
import useCartFlow from "./useCartFlow";

/** The tablet's cart, beside the grid. In a short window, the total replaces its title. */
export default function CartPanel({ menu, width, onChooseTable, onChooseMember }) {
	const { t } = useTranslation("pos");
	const { formatMoney } = useFormatters();
	const { isShort } = useLayout();
	const flow = useCartFlow({ menu, onChooseTable });

	return (
		<Card style={[styles.panel, isShort && styles.shortPanel, { width }]}>
			<Row>
				{isShort ? (
					<FittedText style={styles.total}>{formatMoney(flow.quote.amountDue)}</FittedText>
				) : (
					<Text variant="title" role="heading" aria-level={2} style={styles.fill}>
						{t("cart.title")}
					</Text>
				)}
				<CartActions />
			</Row>
			<ScrollView style={styles.fill} contentContainerStyle={styles.contents}>
				<CartContents quote={flow.quote} onChooseMember={onChooseMember} />
				{isShort && <CartTotals quote={flow.quote} />}
			</ScrollView>
			{!isShort && <CartTotals quote={flow.quote} />}
			<CheckoutButtons flow={flow} />
		</Card>
	);
}

const styles = StyleSheet.create({
	panel: { marginBottom: spacing.sm },
	shortPanel: { gap: spacing.sm, paddingVertical: spacing.sm },
	total: { flex: 1, justifyContent: "center" },
	fill: { flex: 1 },
	contents: { gap: spacing.md },
});
