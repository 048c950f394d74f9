import { useTranslation } from "react-i18next";

import useCurrentStore from "../../hooks/useCurrentStore";
import useFormatters from "../../hooks/useFormatters";
import { joinDetails } from "../../utils/text";
import AmountRow from "../ui/AmountRow";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Divider from "../ui/Divider";
import FittedText from "../ui/FittedText";
import Text from "../ui/Text";

const DETAIL_COUNTS = [
	"updatedCount",
	"unchangedCount",
	"newCategoryCount",
	"newItemCount",
	"newMemberCount",
];

export default function SummaryCard({ record }) {
	const { t } = useTranslation("imports");
	const { stores } = useCurrentStore();
	const { formatDate, formatMoney, formatNumber } = useFormatters();
	const { kind, summary } = record;
	const isSales = kind === "sales";
	const storeName = stores.find((store) => store.id === record.storeId)?.name;
	const dates = [...new Set([summary.firstDate, summary.lastDate])].filter(Boolean);

	return (
		<Card title={t(`summary.title.${kind}`)}>
			<Column gap="xs">
				<FittedText variant="headline">
					{isSales ? formatMoney(summary.revenue) : formatNumber(summary.addedCount)}
				</FittedText>
				{isSales && (
					<Text tone="secondary">
						{joinDetails(storeName, dates.map((date) => formatDate(date, "medium")).join(" – "))}
					</Text>
				)}
			</Column>
			<Divider />
			{isSales && (
				<AmountRow label={t("summary.orders")} value={formatNumber(summary.addedCount)} />
			)}
			{DETAIL_COUNTS.filter((name) => summary[name] > 0).map((name) => (
				<AmountRow key={name} label={t(`summary.${name}`)} value={formatNumber(summary[name])} />
			))}
			<AmountRow label={t("summary.rowCount")} value={formatNumber(record.rowCount)} />
		</Card>
	);
}
