import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useLayout from "../../hooks/useLayout";
import useLoyaltyFormatters from "../../hooks/useLoyaltyFormatters";
import { COUPON_STATUS_TONES, isDistributable } from "../../utils/couponRules";
import { joinDetails } from "../../utils/text";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import Column from "../ui/Column";
import ProgressBar from "../ui/ProgressBar";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Perforation from "./Perforation";

export default function CouponCard({ coupon, onPress }) {
	const { t } = useTranslation("coupons");
	const { isCompact } = useLayout();
	const format = useLoyaltyFormatters();
	const { status, minSpend, pointsCost, issuedCount, usedCount } = coupon;
	const tone = isDistributable(coupon) ? "primary" : "neutral";
	const usage = t("usage", {
		used: format.formatNumber(usedCount),
		issued: format.formatNumber(issuedCount),
	});

	return (
		<Card onPress={onPress}>
			<Column gap="xs">
				<Row wrap={!isCompact} justify="space-between" style={isCompact && styles.stacked}>
					<Text variant="title" tone={tone} tabular style={styles.shrink}>
						{t("valueOff", { value: format.formatCouponValue(coupon) })}
					</Text>
					<Badge label={t(`status.${status}`)} tone={COUPON_STATUS_TONES[status]} />
				</Row>
				<Text variant="heading">{coupon.title}</Text>
				<Text variant="caption" tone="secondary">
					{joinDetails(
						format.formatDateRange(coupon.validFrom, coupon.validTo),
						minSpend > 0 && t("minSpendShort", { amount: format.formatMoney(minSpend) }),
					)}
				</Text>
			</Column>
			<Perforation />
			{issuedCount > 0 && <ProgressBar value={usedCount / issuedCount} tone={tone} />}
			<Row wrap justify="space-between">
				<Text variant="caption" weight="semibold" tone="secondary" tabular>
					{issuedCount > 0 ? usage : t("notIssued")}
				</Text>
				{pointsCost !== null && (
					<Badge icon="gift-outline" tone="accent" label={format.formatPoints(pointsCost)} />
				)}
			</Row>
		</Card>
	);
}

const styles = StyleSheet.create({
	stacked: { flexDirection: "column-reverse", alignItems: "flex-start" },
	shrink: { flexShrink: 1 },
});
