import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useCheckoutStatus } from "../../hooks/useCheckout";
import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import { spacing } from "../../styles/tokens";
import Button from "../ui/Button";
import Row from "../ui/Row";

/** Split, Add and Confirm, for the result of `useTenderEntry`. */
export default function PaymentActions({
	entry,
	isCollecting,
	isRefreshing,
	canConfirm,
	onAddTender,
	onConfirm,
}) {
	const { t } = useTranslation("payment");
	const { formatMoney } = useFormatters();
	const { isCompact } = useLayout();
	const { isSubmitting } = useCheckoutStatus();
	const isAddingTender = isCollecting && entry.isSplit && !entry.finalTenders;

	return (
		<Row align="stretch">
			{isCollecting && !entry.isSplit && (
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
					onPress={onAddTender}
					style={[styles.action, isCompact && styles.wideAction]}
				/>
			)}
			<Button
				label={t(isAddingTender && isCompact ? "confirmCompact" : "confirm")}
				loading={isSubmitting}
				disabled={!isSubmitting && !canConfirm}
				onPress={onConfirm}
				style={styles.action}
			/>
		</Row>
	);
}

const styles = StyleSheet.create({
	action: { flex: 1, paddingHorizontal: spacing.sm },
	wideAction: { flex: 1.3 },
});
