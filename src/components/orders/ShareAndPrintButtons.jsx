import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useLayout from "../../hooks/useLayout";
import Button from "../ui/Button";
import Row from "../ui/Row";

export default function ShareAndPrintButtons({ isSharing, onShare, onPrint }) {
	const { t } = useTranslation();
	const { isCompact } = useLayout();

	return (
		<Row gap="md" align="stretch">
			<Button
				variant="secondary"
				icon={isCompact ? undefined : "share-outline"}
				label={t("actions.share")}
				loading={isSharing}
				onPress={onShare}
				style={styles.button}
			/>
			<Button
				variant="secondary"
				icon={isCompact ? undefined : "print-outline"}
				label={t("actions.print")}
				onPress={onPrint}
				style={styles.button}
			/>
		</Row>
	);
}

const styles = StyleSheet.create({ button: { flex: 1 } });
