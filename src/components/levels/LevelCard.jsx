import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useLayout from "../../hooks/useLayout";
import useLoyaltyFormatters from "../../hooks/useLoyaltyFormatters";
import { sizes, spacing } from "../../styles/tokens";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import IconTile from "../ui/IconTile";
import ProgressBar from "../ui/ProgressBar";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** `share` is the part of all members who are at `level`, from 0 to 1. */
export default function LevelCard({ level, share, tone, onEdit, onShowMembers }) {
	const { t } = useTranslation("members");
	const { isCompact } = useLayout();
	const format = useLoyaltyFormatters();
	const threshold =
		level.minSpend === 0
			? t("levels.baseThreshold")
			: t("levels.threshold", { amount: format.formatMoney(level.minSpend) });

	return (
		<Card>
			<Row gap="md">
				{!isCompact && <IconTile icon="ribbon-outline" tone={tone} />}
				<Column fill gap="none">
					<Text variant="heading">{level.name}</Text>
					<Text variant="caption" tone="secondary">
						{threshold}
					</Text>
					<Text variant="caption" weight="semibold" tone={tone}>
						{t("levels.earns", { multiplier: format.formatMultiplier(level) })}
					</Text>
				</Column>
				<IconButton
					icon="create-outline"
					label={t("levels.editNamed", { name: level.name })}
					onPress={onEdit}
				/>
			</Row>
			<Touchable onPress={onShowMembers} style={styles.members}>
				<Row gap="xs">
					<Text weight="semibold" tabular style={styles.count}>
						{format.formatMemberCount(level.memberCount)}
					</Text>
					<Text variant="caption" tone="secondary" tabular>
						{format.formatPercent(share)}
					</Text>
					<Icon name="chevron-forward" size={16} tone="secondary" />
				</Row>
				<ProgressBar value={share} tone={tone} />
			</Touchable>
		</Card>
	);
}

const styles = StyleSheet.create({
	members: { minHeight: sizes.touchTarget, justifyContent: "center", gap: spacing.sm },
	count: { flex: 1 },
});
