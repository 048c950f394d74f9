import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import useLoyaltyFormatters from "../../hooks/useLoyaltyFormatters";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import { applyAlpha } from "../../styles/colors";
import { calculateLevelProgress } from "../../utils/memberRules";
import { joinDetails } from "../../utils/text";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import ProgressBar from "../ui/ProgressBar";
import Row from "../ui/Row";
import Text from "../ui/Text";

const GRADIENT_DIRECTION = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };
const LONG_NAME_LENGTH = 30;

export default function MembershipCard({ member, segment }) {
	const { t } = useTranslation("members");
	const { gold } = useTheme();
	const styles = useStyles(createStyles);
	const { formatMoney, formatMultiplier, formatNumber } = useLoyaltyFormatters();
	const { level, nextLevel } = member;
	const name = member.name ?? t("erasedName");
	const hasLevels = Boolean(nextLevel) || level.minSpend > 0;
	const progressText = nextLevel
		? t("profile.toNextLevel", {
				amount: formatMoney(nextLevel.minSpend - member.totalSpend),
				level: nextLevel.name,
			})
		: t("profile.topLevel");

	return (
		<LinearGradient colors={gold.gradient} {...GRADIENT_DIRECTION} style={styles.card}>
			<Row wrap justify="space-between">
				<View style={styles.shrink}>
					<Text
						variant="display"
						size={name.length > LONG_NAME_LENGTH ? 18 : undefined}
						color={gold.text}
					>
						{name}
					</Text>
					{member.phone ? (
						<Text selectable tabular color={gold.text}>
							{member.phone}
						</Text>
					) : null}
				</View>
				<Row gap="xs" style={styles.badge}>
					<Icon name="ribbon-outline" size={14} color={gold.badgeText} />
					<Text weight="semibold" size={12} color={gold.badgeText} style={styles.shrink}>
						{joinDetails(level.name, formatMultiplier(level))}
					</Text>
				</Row>
			</Row>
			<Row wrap align="baseline" justify="space-between">
				<Text variant="headline" tabular color={gold.text} style={styles.shrink}>
					{formatNumber(member.points)}
					<Text weight="semibold" color={gold.text} style={styles.unit}>
						{` ${t("pointUnit", { count: member.points })}`}
					</Text>
				</Text>
				{segment && (
					<Text variant="label" color={gold.text}>
						{t(`profile.segments.${segment}`)}
					</Text>
				)}
			</Row>
			{hasLevels && (
				<Column gap="sm">
					<ProgressBar
						value={calculateLevelProgress(member)}
						color={gold.text}
						trackColor={applyAlpha(gold.text, 0.2)}
					/>
					<Text variant="caption" weight="semibold" color={gold.text}>
						{progressText}
					</Text>
				</Column>
			)}
		</LinearGradient>
	);
}

const createStyles = ({ gold, radius, spacing }) => ({
	card: { gap: spacing.md, padding: 18, borderRadius: radius.card },
	shrink: { flexShrink: 1 },
	badge: {
		maxWidth: "100%",
		paddingHorizontal: 10,
		paddingVertical: 5,
		borderRadius: radius.control,
		backgroundColor: gold.text,
	},
	unit: { letterSpacing: 0 },
});
