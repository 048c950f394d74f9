import { StyleSheet } from "react-native";

import useLayout from "../../hooks/useLayout";
import useLoyaltyFormatters from "../../hooks/useLoyaltyFormatters";
import { joinDetails } from "../../utils/text";
import Avatar from "../ui/Avatar";
import Badge from "../ui/Badge";
import Column from "../ui/Column";
import ListRow from "../ui/ListRow";
import Text from "../ui/Text";

/** Level and points are at the right, or under the phone when space or `trailing` requires it. */
export default function MemberRow({ member, trailing, ...rowProps }) {
	const { formatPoints } = useLoyaltyFormatters();
	const { isCompact } = useLayout();
	const { name, phone, level } = member;
	const points = formatPoints(member.points);
	const isStacked = isCompact || Boolean(trailing);
	const levelAndPoints = (
		<Column gap="xs" align="flex-end" style={styles.levelAndPoints}>
			<Badge label={level.name} tone={level.minSpend > 0 ? "primary" : "neutral"} />
			<Text variant="caption" tone="secondary" tabular>
				{points}
			</Text>
		</Column>
	);

	return (
		<ListRow
			card
			leading={<Avatar name={name} />}
			title={name}
			subtitle={isStacked ? `${phone}\n${joinDetails(level.name, points)}` : phone}
			trailing={isStacked ? trailing : levelAndPoints}
			{...rowProps}
		/>
	);
}

const styles = StyleSheet.create({ levelAndPoints: { maxWidth: "38%" } });
