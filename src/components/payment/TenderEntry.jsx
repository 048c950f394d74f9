import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useFormatters from "../../hooks/useFormatters";
import { suggestCashAmounts } from "../../utils/tenders";
import Card from "../ui/Card";
import Chip from "../ui/Chip";
import Column from "../ui/Column";
import EmptyState from "../ui/EmptyState";
import FittedText from "../ui/FittedText";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Keypad from "./Keypad";
import { PAYMENT_METHOD_ICONS } from "./paymentMethods";

const SPLIT_SHARE_COUNTS = [2, 3, 4];

function describeBalance({ method, entered, remaining, isSplit, isOverpaid }) {
	if (isOverpaid) {
		return { key: "tooMuch", tone: "danger" };
	}
	if (entered < remaining) {
		return isSplit ? { key: "leftAfter" } : { key: "short", tone: "danger" };
	}
	return method === "cash" ? { key: "change", tone: "success" } : { key: "leftAfter" };
}

function Figure({ label, value, tone, align }) {
	return (
		<Column accessible fill gap="none" role="status" aria-label={`${label} ${value}`}>
			<Text variant="caption" tone="secondary" align={align}>
				{label}
			</Text>
			<FittedText size={26} tone={tone} align={align}>
				{value}
			</FittedText>
		</Column>
	);
}

/** The amount of the next payment, for the result of `useTenderEntry`. */
export default function TenderEntry({ entry }) {
	const { t } = useTranslation("payment");
	const { exponent, formatMoney, formatWholeMoney } = useFormatters();
	const { method, entered, remaining, isSplit } = entry;

	if (method !== "cash" && !isSplit) {
		return (
			<EmptyState
				tone="info"
				icon={PAYMENT_METHOD_ICONS[method]}
				title={t(`instruction.${method}`, { amount: formatMoney(remaining) })}
				message={t("instruction.thenConfirm")}
			/>
		);
	}

	const balance = describeBalance(entry);
	const suggestions = isSplit
		? SPLIT_SHARE_COUNTS.map((count) => ({
				label: `1/${count}`,
				amount: Math.ceil(remaining / count),
			}))
		: suggestCashAmounts(remaining, exponent).map((amount) => ({
				label: formatWholeMoney(amount),
				amount,
			}));

	return (
		<>
			<Card>
				<Row align="flex-start">
					<Figure
						label={
							method === "cash" && !entry.isAwaitingMethod
								? t("entry.cashReceived")
								: t("entry.amount")
						}
						value={formatMoney(entered)}
					/>
					<Figure
						align="right"
						label={t(`entry.${balance.key}`)}
						tone={balance.tone}
						value={formatMoney(Math.abs(entered - remaining))}
					/>
				</Row>
			</Card>
			<Row wrap role="radiogroup" aria-label={t("entry.suggestions")} style={styles.suggestions}>
				{[
					{ label: isSplit ? t("entry.rest") : t("entry.exact"), amount: remaining },
					...suggestions,
				].map(({ label, amount }) => (
					<Chip
						key={label}
						label={label}
						selected={amount === entered}
						onPress={() => entry.selectAmount(amount)}
						fill
					/>
				))}
			</Row>
			<Keypad onPressKey={entry.pressKey} />
		</>
	);
}

const styles = StyleSheet.create({
	suggestions: { rowGap: 0, marginVertical: -2 },
});
