import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useFormatters from "../../hooks/useFormatters";
import { spacing } from "../../styles/tokens";
import { IMPORT_KINDS } from "../../utils/importRules";
import Column from "../ui/Column";
import Header from "../ui/Header";
import IconTile from "../ui/IconTile";
import ProgressBar from "../ui/ProgressBar";
import Screen from "../ui/Screen";
import Text from "../ui/Text";

export default function ImportProgress({ record }) {
	const { t } = useTranslation("imports");
	const { formatPercent } = useFormatters();
	const { kind, summary } = record;
	const fraction = record.progressPercent / 100;

	return (
		<Screen header={<Header title={t("progress.title")} subtitle={record.fileName} />}>
			<Column align="center" style={styles.body}>
				<IconTile icon={IMPORT_KINDS[kind].icon} tone={IMPORT_KINDS[kind].tone} size={96} />
				<Text variant="headline" tabular>
					{formatPercent(fraction)}
				</Text>
				<ProgressBar value={fraction} label={t("progress.title")} height={10} style={styles.bar} />
				<Text variant="heading" align="center">
					{t(`count.${kind}`, { count: summary.addedCount + summary.updatedCount })}
				</Text>
				<Text tone="secondary" align="center">
					{t("progress.message")}
				</Text>
			</Column>
		</Screen>
	);
}

const styles = StyleSheet.create({
	body: { flexGrow: 1, justifyContent: "center", padding: spacing.xxl },
	bar: { alignSelf: "stretch" },
});
