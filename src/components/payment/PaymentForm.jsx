import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCart, useCartActions } from "../../hooks/useCart";
import useCheckout, { useCheckoutStatus } from "../../hooks/useCheckout";
import useFormatters from "../../hooks/useFormatters";
import useIsOnline from "../../hooks/useIsOnline";
import useLayout from "../../hooks/useLayout";
import { spacing } from "../../styles/tokens";
import { getOrderDetails, isTableMissing } from "../../utils/cart";
import { describeOrderType } from "../../utils/orderRows";
import { createQuote } from "../../utils/quote";
import { joinDetails } from "../../utils/text";
import Button from "../ui/Button";
import Column from "../ui/Column";
import Header from "../ui/Header";
import IconButton from "../ui/IconButton";
import Notice from "../ui/Notice";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import AmountDue from "./AmountDue";
import MethodPicker from "./MethodPicker";
import OrderLinesCard from "./OrderLinesCard";
import PaymentNotice from "./PaymentNotice";
import TenderEntry from "./TenderEntry";
import TenderList from "./TenderList";
import TipPicker from "./TipPicker";
import useTenderEntry from "./useTenderEntry";

/** Takes the payment for the cart, priced against the `menu` and `store` of `usePaymentCatalog`. */
export default function PaymentForm({ menu, store, isRefreshing }) {
	const { t } = useTranslation("payment");
	const { formatMoney } = useFormatters();
	const { isCompact, hasTwoColumns } = useLayout();
	const isOnline = useIsOnline();
	const cart = useCart();
	const { editCart } = useCartActions();
	const { submit } = useCheckout();
	const { isSubmitting } = useCheckoutStatus();
	const quote = createQuote(cart, menu, store);
	const entry = useTenderEntry(quote.amountDue, store);

	const isReady = isOnline && !isRefreshing && !quote.problemLine && !isTableMissing(cart);
	const isCollecting = entry.remaining > 0 && !quote.problemLine;
	const isAddingTender = isCollecting && entry.isSplit && !entry.finalTenders;
	const canSplit = isCollecting && !entry.isSplit;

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
		<Row align="stretch">
			{canSplit && (
				<Button
					variant="secondary"
					icon={isCompact ? undefined : "git-branch-outline"}
					label={t("split.start")}
					disabled={isSubmitting}
					onPress={entry.toggleSplit}
				/>
			)}
			{isAddingTender && (
				<Button
					variant="success"
					label={t("split.add", { amount: formatMoney(entry.entered) })}
					disabled={!entry.canAddTender || isRefreshing}
					onPress={entry.addTender}
					style={styles.action}
				/>
			)}
			<Button
				label={t("confirm")}
				loading={isSubmitting}
				disabled={!isSubmitting && (!isReady || !entry.finalTenders)}
				onPress={() => submit.mutate({ quote, tenders: entry.finalTenders })}
				style={styles.action}
			/>
		</Row>
	);

	return (
		<Screen header={header} footer={footer} contentStyle={isSubmitting && styles.locked}>
			<PaymentNotice cart={cart} quote={quote} />
			<View style={[styles.columns, hasTwoColumns && styles.twoColumns]}>
				<Column fill={hasTwoColumns}>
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
							value={entry.method}
							onChange={entry.selectMethod}
						/>
					)}

					{quote.amountDue === 0 && entry.remaining === 0 && (
						<Notice tone="success" message={t("nothingToPay")} />
					)}
					{hasTwoColumns && <OrderLinesCard quote={quote} />}
				</Column>
				{isCollecting && (
					<Column fill={hasTwoColumns} style={styles.entry}>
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
	action: { flex: 1, paddingHorizontal: spacing.sm },
	locked: { pointerEvents: "none" },
});
