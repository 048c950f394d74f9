import { useTranslation } from "react-i18next";
import { View } from "react-native";

import useStyles from "../../hooks/useStyles";
import Icon from "../ui/Icon";
import Text from "../ui/Text";

/** Takes the place of a chart that has no data. */
export default function ChartEmpty({ height = 88, message }) {
	const { t } = useTranslation("ui");
	const styles = useStyles(createStyles);

	return (
		<View style={[styles.container, { minHeight: height }]}>
			<Icon name="analytics-outline" size={26} tone="secondary" />
			<Text variant="caption" tone="secondary" align="center">
				{message ?? t("chart.empty")}
			</Text>
		</View>
	);
}

const createStyles = ({ colors, radius, spacing }) => ({
	container: {
		alignItems: "center",
		justifyContent: "center",
		gap: spacing.xs,
		padding: spacing.md,
		borderRadius: radius.control,
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: colors.border,
	},
});
