import { createMoneyRule } from "../../utils/numberRules";

const MAX_CASH_AMOUNT = 999_999_999_999;

/** An amount of cash in the drawer, which may be far above the largest price. */
export function createCashRule(formatMoney, min = 0) {
	return createMoneyRule({ formatMoney, min, max: MAX_CASH_AMOUNT });
}
