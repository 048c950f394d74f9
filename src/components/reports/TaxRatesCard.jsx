import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import useReport from "../../hooks/useReport";
import { joinDetails } from "../../utils/text";
import QueryView from "../ui/QueryView";
import FigureTable from "./FigureTable";

const RATE_DECIMALS = 3;

export default function TaxRatesCard({ scope }) {
	const { t } = useTranslation("reports");
	const { formatMoney, formatPercent } = useFormatters();
	const query = useReport("taxes", scope);

	function describeRate({ rate, taxableAmount, tax, refundedTaxableAmount, refundedTax }) {
		return {
			key: rate,
			label: formatPercent(rate / 100, RATE_DECIMALS),
			detail: joinDetails(
				t("overview.taxable", { amount: formatMoney(taxableAmount) }),
				refundedTaxableAmount > 0 &&
					t("overview.taxRefund", {
						tax: formatMoney(refundedTax),
						amount: formatMoney(refundedTaxableAmount),
					}),
			),
			value: formatMoney(tax),
		};
	}

	return (
		<QueryView compact query={query}>
			{({ items }) => (
				<FigureTable title={t("overview.taxRates")} records={items} describeRow={describeRate} />
			)}
		</QueryView>
	);
}
