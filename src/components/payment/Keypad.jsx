import { useTranslation } from "react-i18next";

import useLayout from "../../hooks/useLayout";
import useStyles from "../../hooks/useStyles";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const KEY_ROWS = [
	["1", "2", "3"],
	["4", "5", "6"],
	["7", "8", "9"],
	["00", "0", "delete"],
];
const SHORT_KEY_ROWS = [
	["1", "2", "3", "4", "5", "delete"],
	["6", "7", "8", "9", "0", "00"],
];

export default function Keypad({ onPressKey }) {
	const { t } = useTranslation("payment");
	const { isShort } = useLayout();
	const styles = useStyles(createStyles);

	return (
		<Column gap="sm" role="group" aria-label={t("keypad.label")} style={!isShort && styles.keypad}>
			{(isShort ? SHORT_KEY_ROWS : KEY_ROWS).map((keys) => (
				<Row key={keys[0]} align="stretch" style={styles.row}>
					{keys.map((key) => (
						<Touchable
							key={key}
							aria-label={key === "delete" ? t("keypad.delete") : key}
							onPress={() => onPressKey(key)}
							style={styles.key}
						>
							{key === "delete" ? (
								<Icon name="backspace-outline" size={24} />
							) : (
								<Text variant="title" weight="semibold">
									{key}
								</Text>
							)}
						</Touchable>
					))}
				</Row>
			))}
		</Column>
	);
}

const createStyles = ({ colors, radius, sizes }) => ({
	keypad: { flexGrow: 1, maxHeight: 440 },
	row: { flexGrow: 1 },
	key: {
		flex: 1,
		minHeight: sizes.touchTarget,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.control,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
});
