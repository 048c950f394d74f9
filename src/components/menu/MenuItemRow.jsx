import { useTranslation } from "react-i18next";

import useCurrentStore from "../../hooks/useCurrentStore";
import useFormatters from "../../hooks/useFormatters";
import useStyles from "../../hooks/useStyles";
import { calculateMargin } from "../../utils/menuRows";
import Badge from "../ui/Badge";
import Card from "../ui/Card";
import Column from "../ui/Column";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";
import ItemImage from "./ItemImage";

export default function MenuItemRow({ item, onPress, onSoldOutPress }) {
	const { t } = useTranslation("menu");
	const styles = useStyles(createStyles);
	const { hasPermission } = useCurrentStore();
	const { formatMoney, formatPercent } = useFormatters();
	const canViewProfit = hasPermission("view_profit");
	const margin = canViewProfit ? calculateMargin(item.price, item.cost) : null;

	return (
		<Card style={styles.card}>
			<Touchable onPress={onPress} style={styles.content}>
				<ItemImage item={item} size={52} style={!item.listed && styles.dimmed} />
				<Column gap="xs" fill>
					<Text weight="semibold" tone={item.listed ? undefined : "secondary"}>
						{item.name}
					</Text>
					<Row wrap style={styles.details}>
						<Text variant="caption" weight="semibold" tabular>
							{formatMoney(item.price)}
						</Text>
						{margin !== null && (
							<Text variant="caption" tone={margin < 0 ? "danger" : "secondary"}>
								{t("margin", { margin: formatPercent(margin) })}
							</Text>
						)}
						{canViewProfit && item.cost === 0 && (
							<Text variant="caption" tone="secondary">
								{t("noCost")}
							</Text>
						)}
						{item.featured && <Badge tone="primary" icon="star" label={t("featured")} />}
						{!item.listed && <Badge icon="eye-off-outline" label={t("delisted")} />}
						{item.soldOut && <Badge tone="danger" label={t("soldOut.title")} />}
					</Row>
				</Column>
			</Touchable>
			{item.listed && (
				<IconButton
					plain
					icon="ban-outline"
					tone={item.soldOut ? "danger" : "secondary"}
					label={t(item.soldOut ? "soldOut.restoreItem" : "soldOut.markItem", { name: item.name })}
					onPress={onSoldOutPress}
					style={styles.action}
				/>
			)}
		</Card>
	);
}

const createStyles = ({ spacing }) => ({
	card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0 },
	content: { flex: 1, flexDirection: "row", alignItems: "center", gap: spacing.md, padding: 10 },
	details: { rowGap: spacing.xs },
	dimmed: { opacity: 0.45 },
	action: { marginRight: spacing.xs },
});
