import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import { sizes, spacing } from "../../styles/tokens";
import { MAX_LINE_QTY } from "../../utils/cart";
import { describeOptions } from "../../utils/orderRows";
import ItemImage from "../menu/ItemImage";
import Row from "../ui/Row";
import Stepper from "../ui/Stepper";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** A priced line. Pressing it edits its options and note. */
export default function CartLine({ line, onEdit, onChangeQty }) {
	const { t } = useTranslation("pos");
	const { formatMoney } = useFormatters();
	const { isCompact, isShort } = useLayout();
	const optionsText = describeOptions(line);
	// The minus button of a line that cannot be sold removes all of it at once.
	const isUnsellable = line.problem === "unavailable" || line.problem === "soldOut";

	return (
		<Row wrap justify="flex-end">
			<Touchable
				accessibilityHint={t("cart.editHint")}
				onPress={isUnsellable ? undefined : onEdit}
				style={[styles.details, isCompact && styles.compactDetails]}
			>
				{!isCompact && !isShort && <ItemImage item={line.item ?? line} size={40} />}
				<View style={styles.texts}>
					<Text weight="semibold">
						{line.name}{" "}
						<Text variant="caption" tone="secondary">
							{formatMoney(line.subtotal)}
						</Text>
					</Text>
					{optionsText ? (
						<Text variant="caption" tone="secondary">
							{optionsText}
						</Text>
					) : null}
					{line.note ? (
						<Text variant="caption" tone="secondary">
							“{line.note}”
						</Text>
					) : null}
					{!optionsText && !line.note && !line.problem && (
						<Text variant="caption" tone="secondary">
							{t("cart.addNote")}
						</Text>
					)}
					{line.problem && (
						<Text variant="caption" weight="semibold" tone="danger">
							{t(`problem.${line.problem}`)}
						</Text>
					)}
				</View>
			</Touchable>
			<Stepper
				label={line.name}
				value={line.qty}
				min={isUnsellable ? line.qty : 1}
				max={isUnsellable ? line.qty : MAX_LINE_QTY}
				onChange={onChangeQty}
				onRemove={() => onChangeQty(0)}
			/>
		</Row>
	);
}

const styles = StyleSheet.create({
	details: {
		flexGrow: 1,
		flexShrink: 1,
		flexBasis: 144,
		minHeight: sizes.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		gap: spacing.sm + 2,
	},
	// A long name takes the whole line, and moves the stepper to the next.
	compactDetails: { flexBasis: "auto" },
	texts: { flexShrink: 1 },
});
