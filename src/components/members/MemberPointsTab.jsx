import { useState } from "react";
import { useTranslation } from "react-i18next";

import useCurrentStore from "../../hooks/useCurrentStore";
import useFormatters from "../../hooks/useFormatters";
import { usePointsEntries } from "../../hooks/useMembers";
import { joinDetails } from "../../utils/text";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";
import Text from "../ui/Text";
import AdjustPointsSheet from "./AdjustPointsSheet";
import HistoryList from "./HistoryList";

// The note that a member import writes.
const OPENING_BALANCE_NOTE = "Opening balance";

const REASON_TILES = {
	earn: { icon: "sparkles-outline", tone: "success" },
	redeem: { icon: "gift-outline", tone: "accent" },
	adjust: { icon: "create-outline", tone: "info" },
	reversal: { icon: "arrow-undo-outline", tone: "danger" },
};

export default function MemberPointsTab({ member }) {
	const { t } = useTranslation("members");
	const { hasPermission } = useCurrentStore();
	const [isAdjusting, setIsAdjusting] = useState(false);
	const query = usePointsEntries(member.id);

	return (
		<>
			{hasPermission("manage_members") && !member.erasedAt && (
				<Button
					variant="secondary"
					icon="swap-vertical"
					label={t("adjust.title")}
					onPress={() => setIsAdjusting(true)}
				/>
			)}
			<HistoryList
				query={query}
				empty={
					<EmptyState
						compact
						icon="sparkles-outline"
						title={t("ledger.emptyTitle")}
						message={t("ledger.emptyMessage")}
					/>
				}
			>
				{(entries) => (
					<RowGroup>
						{entries.map((entry) => (
							<PointsEntryRow key={entry.id} entry={entry} />
						))}
					</RowGroup>
				)}
			</HistoryList>
			{isAdjusting && <AdjustPointsSheet member={member} onClose={() => setIsAdjusting(false)} />}
		</>
	);
}

function PointsEntryRow({ entry }) {
	const { t } = useTranslation("members");
	const { formatDateTime, formatNumber } = useFormatters();
	const reason = t(`ledger.reasons.${entry.reason}`);
	const note = entry.note === OPENING_BALANCE_NOTE ? t("ledger.openingBalance") : entry.note;
	const isCredit = entry.delta > 0;

	return (
		<ListRow
			{...REASON_TILES[entry.reason]}
			title={note || reason}
			subtitle={joinDetails(note && reason, formatDateTime(entry.at), entry.userName)}
			trailing={
				<Text weight="bold" tabular tone={isCredit ? "success" : "danger"}>
					{`${isCredit ? "+" : "−"}${formatNumber(Math.abs(entry.delta))}`}
				</Text>
			}
		/>
	);
}
