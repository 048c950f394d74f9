import { useTranslation } from "react-i18next";

import { joinDetails } from "../utils/text";
import useCountFormatter from "./useCountFormatter";
import useFormatters from "./useFormatters";

/** `useFormatters`, plus the texts that describe points, levels and coupons. */
export default function useLoyaltyFormatters() {
	const { t } = useTranslation("coupons");
	const formatters = useFormatters();
	const { formatDay, formatMoney, formatNumber, formatPercent } = formatters;
	const formatCount = useCountFormatter("coupons");

	const formatCouponValue = ({ kind, value }) =>
		kind === "percent" ? formatPercent(value / 100) : formatMoney(value);
	const describeOffer = (coupon) =>
		joinDetails(
			t("valueOff", { value: formatCouponValue(coupon) }),
			coupon.minSpend > 0 ? t("minSpendShort", { amount: formatMoney(coupon.minSpend) }) : null,
		);

	return {
		...formatters,
		formatCount,
		formatCouponValue,
		describeOffer,
		formatPoints: (points) => formatCount("members:pointCount", points),
		formatMemberCount: (count) => formatCount("members:memberCount", count),
		formatMultiplier: (level) => `×${formatNumber(level.pointsMultiplier)}`,
		formatLastDay: (coupon) => t("lastDay", { date: formatDay(coupon.validTo) }),
	};
}
