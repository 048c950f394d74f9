import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useLayout from "../../hooks/useLayout";
import { spacing } from "../../styles/tokens";
import Button from "../ui/Button";
import Row from "../ui/Row";

export default function ShareAndPrintButtons({ isSharing, onShare, onPrint }) {
	const { t } = useTranslation();
	const { isCompact, isShort } = useLayout();
	const hasIcons = !isCompact && !isShort;

	return (
		<Row gap="md" align="stretch">
			<Button
				variant="secondary"
				icon={hasIcons ? "share-outline" : undefined}
				label={t("actions.share")}
				loading={isSharing}
				onPress={onShare}
				style={styles.button}
			/>
			<Button
				variant="secondary"
				icon={hasIcons ? "print-outline" : undefined}
				label={t("actions.print")}
				onPress={onPrint}
				style={styles.button}
			/>
		</Row>
	);
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: spacing.sm } });
