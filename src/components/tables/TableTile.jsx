import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import useStyles from "../../hooks/useStyles";
import { joinDetails } from "../../utils/text";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Text from "../ui/Text";

const LONG_LABEL_LENGTH = 12;

/** A table and its state. `isEditing` marks the tile as a way into the table's form. */
export default function TableTile({ table, isEditing, onPress }) {
	const { t } = useTranslation("tables");
	const styles = useStyles(createStyles);
	const { formatTime } = useFormatters();
	const isOccupied = table.occupiedOrderId !== null;
	const tone = isOccupied ? "primary" : "success";
	const status = t(isOccupied ? "occupied" : "free");
	const seats = t("seatCount", { count: table.seats });
	const pickupNumber = isOccupied && `#${table.occupiedPickupNumber}`;
	const orderTime = isOccupied && formatTime(table.occupiedSince);

	return (
		<Card
			accessible
			role={onPress ? "button" : "group"}
			aria-label={joinDetails(table.label, status, seats, pickupNumber, orderTime)}
			tone={isOccupied ? "primary" : undefined}
			onPress={onPress}
			style={[styles.tile, isOccupied && styles.occupied]}
		>
			<Row gap="xs">
				<Text
					variant="heading"
					weight="bold"
					size={table.label.length > LONG_LABEL_LENGTH ? 13 : undefined}
					style={styles.text}
				>
					{table.label}
				</Text>
				{isEditing && <Icon name="create-outline" size={18} tone="secondary" />}
				{isOccupied && !isEditing && (
					<Text variant="caption" weight="bold" tone="primary" tabular>
						{pickupNumber}
					</Text>
				)}
			</Row>
			<Text variant="caption" tone="secondary">
				{orderTime || seats}
			</Text>
			<Row gap="xs" style={styles.status}>
				<Icon name={isOccupied ? "restaurant" : "checkmark-circle"} size={14} tone={tone} />
				<Text variant="caption" weight="semibold" tone={tone} style={styles.text}>
					{status}
				</Text>
			</Row>
		</Card>
	);
}

const createStyles = ({ spacing, tones }) => ({
	tile: { flexGrow: 1, gap: 0, padding: spacing.md },
	occupied: { backgroundColor: tones.primary.tint },
	text: { flex: 1 },
	status: { marginTop: "auto", paddingTop: spacing.md },
});
