import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../styles/tokens";
import Button from "../ui/Button";
import Row from "../ui/Row";

/** Quick pay and Checkout, for the result of `useCartFlow`. */
export default function CheckoutButtons({ flow }) {
	const { t } = useTranslation("pos");
	const methodName = flow.quickPayMethod && t(`common:paymentMethod.${flow.quickPayMethod}`);

	return (
		<Row align="stretch">
			{methodName && (
				<Button
					variant="secondary"
					icon="flash"
					iconTone="primary"
					label={methodName}
					aria-label={t("quickPay", { method: methodName })}
					loading={flow.isSubmitting}
					disabled={!flow.canCheckOut}
					onPress={flow.quickPay}
					style={styles.quickPay}
				/>
			)}
			<Button
				label={t("checkout")}
				disabled={!flow.canCheckOut}
				onPress={flow.checkOut}
				style={styles.checkout}
			/>
		</Row>
	);
}

const styles = StyleSheet.create({
	quickPay: { flexShrink: 1, gap: spacing.xs, paddingHorizontal: spacing.md },
	checkout: { flexGrow: 1, paddingHorizontal: spacing.xl },
});
