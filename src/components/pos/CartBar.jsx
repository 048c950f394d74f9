import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import useStyles from "../../hooks/useStyles";
import { getOrderDetails } from "../../utils/cart";
import { describeOrderType } from "../../utils/orderRows";
import { joinDetails } from "../../utils/text";
import Button from "../ui/Button";
import FittedText from "../ui/FittedText";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import CartActions from "./CartActions";
import CartContents from "./CartContents";
import CartTotals from "./CartTotals";
import CheckoutButtons from "./CheckoutButtons";
import useCartFlow from "./useCartFlow";

/** The phone's cart: a bar with the total, which opens the whole cart in a sheet. */
export default function CartBar({ menu, onChooseTable, onChooseMember }) {
	const { t } = useTranslation("pos");
	const styles = useStyles(createStyles);
	const { formatMoney } = useFormatters();
	const { isCompact } = useLayout();
	const [isOpen, setIsOpen] = useState(false);
	const open = () => setIsOpen(true);
	const close = () => setIsOpen(false);
	const flow = useCartFlow({ menu, onChooseTable, onProblemLine: open });
	const { cart, quote } = flow;
	const summary = joinDetails(t("cart.itemCount", { count: quote.itemCount }), cart.member?.name);
	const total = formatMoney(quote.amountDue);

	function checkOutFromSheet() {
		if (!quote.problemLine) {
			close();
		}
		flow.checkOut();
	}

	return (
		<>
			{(cart.lines.length > 0 || cart.member) && (
				<View style={[styles.bar, isCompact && styles.stackedBar]}>
					<Touchable
						aria-label={t("cart.open", { summary, total })}
						disabled={flow.isSubmitting}
						onPress={open}
						style={[styles.summary, isCompact ? styles.stackedSummary : styles.fill]}
					>
						<Row gap="xs" style={styles.shrink}>
							{quote.problemLine && <Icon name="alert-circle" size={15} tone="danger" />}
							<Text
								variant="caption"
								tone={quote.problemLine ? "danger" : "secondary"}
								numberOfLines={1}
								style={styles.shrink}
							>
								{summary}
							</Text>
							<Icon name="chevron-up" size={14} tone="secondary" />
						</Row>
						{isCompact ? (
							<Text variant="heading" weight="bold">
								{total}
							</Text>
						) : (
							<FittedText size={20}>{total}</FittedText>
						)}
					</Touchable>
					<CheckoutButtons flow={flow} />
				</View>
			)}
			<Sheet
				visible={isOpen}
				title={t("cart.title")}
				subtitle={describeOrderType(getOrderDetails(cart), t)}
				actions={<CartActions onEmptied={close} />}
				onClose={close}
				footer={
					<>
						<CartTotals quote={quote} />
						<Button
							label={t("checkout")}
							disabled={!flow.canCheckOut}
							onPress={checkOutFromSheet}
						/>
					</>
				}
			>
				<CartContents quote={quote} onEmptied={close} onChooseMember={onChooseMember} />
			</Sheet>
		</>
	);
}

const createStyles = ({ colors, radius, sizes, spacing }) => ({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm,
		marginTop: -spacing.xs,
		marginBottom: spacing.xs,
		marginHorizontal: -spacing.xs,
		padding: spacing.sm,
		borderRadius: radius.card + 2,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	stackedBar: { flexDirection: "column", alignItems: "stretch", gap: 0, paddingTop: 0 },
	summary: { minHeight: sizes.touchTarget, justifyContent: "center", paddingLeft: 6 },
	stackedSummary: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		gap: spacing.sm,
		paddingRight: 6,
	},
	fill: { flex: 1 },
	shrink: { flexShrink: 1 },
});
