import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCart, useCartActions } from "../../hooks/useCart";
import useCheckout, { useCheckoutStatus } from "../../hooks/useCheckout";
import useIsOnline from "../../hooks/useIsOnline";
import useLayout from "../../hooks/useLayout";
import { spacing } from "../../styles/tokens";
import { getOrderDetails, isTableMissing } from "../../utils/cart";
import { describeOrderType } from "../../utils/orderRows";
import { convertQuoteToOrder, createQuote } from "../../utils/quote";
import { joinDetails } from "../../utils/text";
import OrderLinesCard from "../orders/OrderLinesCard";
import Column from "../ui/Column";
import Header from "../ui/Header";
import IconButton from "../ui/IconButton";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import AmountDue from "./AmountDue";
import MethodPicker from "./MethodPicker";
import PaymentActions from "./PaymentActions";
import PaymentNotice from "./PaymentNotice";
import TenderEntry from "./TenderEntry";
import TenderList from "./TenderList";
import TipPicker from "./TipPicker";
import useTenderEntry from "./useTenderEntry";

/** Takes the payment for the cart, priced against the `menu` and `store` of `usePaymentCatalog`. */
export default function PaymentForm({ menu, store, isRefreshing }) {
	const { t } = useTranslation("payment");
	const { hasTwoColumns, isSideBySide } = useLayout();
	const scrollRef = useRef(null);
	const isOnline = useIsOnline();
	const cart = useCart();
	const { editCart } = useCartActions();
	const { submit } = useCheckout();
	const { isSubmitting } = useCheckoutStatus();
	const quote = createQuote(cart, menu, store);
	const entry = useTenderEntry(quote.amountDue, store);

	const isReady = isOnline && !isRefreshing && !quote.problemLine && !isTableMissing(cart);
	const isCollecting = entry.remaining > 0 && !quote.problemLine;

	// A small screen has scrolled to the keypad, past the remaining amount and the methods.
	function addTender() {
		entry.addTender();
		scrollRef.current.scrollTo({ y: 0, animated: false });
	}

	const header = (
		<Header
			title={t("title")}
			subtitle={joinDetails(
				describeOrderType(getOrderDetails(cart), t),
				t("pos:cart.itemCount", { count: quote.itemCount }),
			)}
			actions={
				entry.isSplit &&
				entry.tenders.length === 0 && (
					<IconButton
						active
						icon="git-branch-outline"
						label={t("split.cancel")}
						onPress={entry.toggleSplit}
					/>
				)
			}
		/>
	);

	const footer = (
		<PaymentActions
			entry={entry}
			isCollecting={isCollecting}
			isRefreshing={isRefreshing}
			canConfirm={isReady && entry.finalTenders !== null}
			onAddTender={addTender}
			onConfirm={() => submit.mutate({ quote, tenders: entry.finalTenders })}
		/>
	);

	return (
		<Screen
			scrollRef={scrollRef}
			header={header}
			footer={footer}
			contentStyle={isSubmitting && styles.locked}
		>
			<PaymentNotice cart={cart} quote={quote} />
			<View style={[styles.columns, isSideBySide && styles.twoColumns]}>
				<Column fill={isSideBySide}>
					<AmountDue quote={quote} remaining={entry.remaining} isRefreshing={isRefreshing}>
						{store.tipsEnabled && (
							<TipPicker
								total={quote.total}
								percentages={store.tipPercentages}
								tip={cart.tip}
								onChange={(tip) => editCart((current) => ({ ...current, tip }))}
							/>
						)}
					</AmountDue>
					<TenderList tenders={entry.tenders} onRemove={entry.removeTender} />
					{isCollecting && (
						<MethodPicker
							methods={store.paymentMethods}
							value={entry.isAwaitingMethod ? null : entry.method}
							onChange={entry.selectMethod}
						/>
					)}
					{quote.amountDue === 0 && entry.remaining === 0 && (
						<Notice tone="success" message={t("nothingToPay")} />
					)}
					{hasTwoColumns && <OrderLinesCard order={convertQuoteToOrder(quote)} />}
				</Column>
				{isCollecting && (
					<Column fill={isSideBySide} style={styles.entry}>
						<TenderEntry entry={entry} />
					</Column>
				)}
			</View>
		</Screen>
	);
}

const styles = StyleSheet.create({
	columns: { flexGrow: 1, gap: spacing.md },
	twoColumns: { flexDirection: "row" },
	entry: { flexGrow: 1 },
	locked: { pointerEvents: "none" },
});
