import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../styles/tokens";
import Card from "../ui/Card";
import Row from "../ui/Row";
import Text from "../ui/Text";
import CartActions from "./CartActions";
import CartContents from "./CartContents";
import CartTotals from "./CartTotals";
import CheckoutButtons from "./CheckoutButtons";
import useCartFlow from "./useCartFlow";

/** The tablet's cart, beside the grid. */
export default function CartPanel({ menu, width, onChooseTable, onChooseMember }) {
	const { t } = useTranslation("pos");
	const flow = useCartFlow({ menu, onChooseTable });

	return (
		<Card style={[styles.panel, { width }]}>
			<Row>
				<Text variant="title" role="heading" aria-level={2} style={styles.fill}>
					{t("cart.title")}
				</Text>
				<CartActions />
			</Row>
			<ScrollView style={styles.fill} contentContainerStyle={styles.contents}>
				<CartContents quote={flow.quote} onChooseMember={onChooseMember} />
			</ScrollView>
			<CartTotals quote={flow.quote} />
			<CheckoutButtons flow={flow} />
		</Card>
	);
}

const styles = StyleSheet.create({
	panel: { marginBottom: spacing.sm },
	fill: { flex: 1 },
	contents: { gap: spacing.md },
});
