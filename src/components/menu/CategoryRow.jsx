import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";

import useStyles from "../../hooks/useStyles";
import Card from "../ui/Card";
import Icon from "../ui/Icon";
import IconButton from "../ui/IconButton";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** A row of a ReorderableList. Its arrow buttons are the accessible alternative to dragging. */
export default function CategoryRow({ category, itemCount, onPress, onMoveUp, onMoveDown }) {
	const { t } = useTranslation("menu");
	const styles = useStyles(createStyles);
	const startDrag = useReorderableDrag();

	return (
		<Card style={styles.card}>
			<Pressable
				testID="drag-handle"
				aria-hidden
				tabIndex={-1}
				onPressIn={startDrag}
				style={styles.handle}
			>
				<Icon name="reorder-three" size={24} tone="secondary" />
			</Pressable>
			<Touchable onPress={onPress} onLongPress={startDrag} style={styles.texts}>
				<Text weight="semibold">{category.name}</Text>
				<Text variant="caption" tone="secondary">
					{t("itemCount", { count: itemCount })}
				</Text>
			</Touchable>
			<IconButton
				plain
				icon="arrow-up"
				tone="secondary"
				label={t("category.moveUp", { name: category.name })}
				disabled={!onMoveUp}
				onPress={onMoveUp}
			/>
			<IconButton
				plain
				icon="arrow-down"
				tone="secondary"
				label={t("category.moveDown", { name: category.name })}
				disabled={!onMoveDown}
				onPress={onMoveDown}
			/>
		</Card>
	);
}

const createStyles = ({ sizes, spacing }) => ({
	card: {
		flexDirection: "row",
		alignItems: "center",
		gap: 0,
		padding: 0,
		paddingHorizontal: spacing.xs,
		marginBottom: 10,
	},
	handle: {
		width: sizes.touchTarget,
		alignSelf: "stretch",
		alignItems: "center",
		justifyContent: "center",
	},
	texts: { flex: 1, paddingVertical: spacing.md },
});
