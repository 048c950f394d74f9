import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import { joinDetails } from "../../utils/text";
import Card from "../ui/Card";
import Column from "../ui/Column";
import FittedText from "../ui/FittedText";
import Skeleton from "../ui/Skeleton";
import Text from "../ui/Text";

const FIGURE_SIZE = { regular: 44, short: 32 };

function getHeadline(amountDue, remaining) {
	if (remaining === amountDue) {
		return { key: "due", amount: amountDue };
	}
	if (remaining === 0) {
		return { key: "paid", amount: amountDue, tone: "success" };
	}
	return remaining > 0
		? { key: "collect", amount: remaining }
		: { key: "giveBack", amount: -remaining, tone: "danger" };
}

/** What to collect or give back. It is hidden while prices refresh, so that none is charged stale. */
export default function AmountDue({ quote, remaining, isRefreshing, children }) {
	const { t } = useTranslation("payment");
	const { formatMoney } = useFormatters();
	const { isShort } = useLayout();
	const figureSize = isShort ? FIGURE_SIZE.short : FIGURE_SIZE.regular;
	const { key, amount, tone } = getHeadline(quote.amountDue, remaining);
	const label = t(`headline.${key}`);
	const details = joinDetails(
		amount !== quote.amountDue && t("headline.total", { amount: formatMoney(quote.amountDue) }),
		quote.taxTotal > 0 && t("headline.tax", { amount: formatMoney(quote.taxTotal) }),
		quote.tip > 0 && t("headline.tip", { amount: formatMoney(quote.tip) }),
	);

	return (
		<Card tone={tone ?? "primary"} style={[styles.card, isShort && styles.shortCard]}>
			<Column
				accessible
				gap="none"
				role="status"
				aria-label={isRefreshing ? label : `${label} ${formatMoney(amount)}`}
			>
				<Text variant="label" tone="secondary" align="center">
					{label}
				</Text>
				{isRefreshing ? (
					<Skeleton height={figureSize + 1} style={styles.skeleton} />
				) : (
					<FittedText variant="headline" size={figureSize} tone={tone} align="center">
						{formatMoney(amount)}
					</FittedText>
				)}
			</Column>
			{details ? (
				<Text variant="caption" tone="secondary" align="center">
					{details}
				</Text>
			) : null}
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 4 },
	shortCard: { paddingVertical: 4 },
	skeleton: { width: 160, alignSelf: "center", marginVertical: 4 },
});
