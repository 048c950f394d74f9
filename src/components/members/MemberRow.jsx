import { StyleSheet } from "react-native";

import useLayout from "../../hooks/useLayout";
import useLoyaltyFormatters from "../../hooks/useLoyaltyFormatters";
import { joinDetails } from "../../utils/text";
import { getLevelTone } from "../levels/levelTones";
import Avatar from "../ui/Avatar";
import Badge from "../ui/Badge";
import Column from "../ui/Column";
import ListRow from "../ui/ListRow";
import Text from "../ui/Text";

/** Level and points are at the right, or under the phone when space or `trailing` requires it. */
export default function MemberRow({ member, levels, trailing, ...rowProps }) {
	const { formatPoints } = useLoyaltyFormatters();
	const { isCompact } = useLayout();
	const { name, phone, level } = member;
	const points = formatPoints(member.points);
	const isStacked = isCompact || Boolean(trailing);
	const levelAndPoints = (
		<Column gap="xs" align="flex-end" style={styles.levelAndPoints}>
			<Badge label={level.name} tone={getLevelTone(level, levels)} />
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
			subtitle={isStacked ? `${phone}\n${joinDetails(points, level.name)}` : phone}
			trailing={isStacked ? trailing : levelAndPoints}
			chevron={false}
			{...rowProps}
		/>
	);
}

const styles = StyleSheet.create({ levelAndPoints: { maxWidth: "32%" } });
