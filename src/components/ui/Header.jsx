import { useIsFocused, useNavigation, useNavigationState } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useBackButton from "../../hooks/useBackButton";
import useIsTabScreen from "../../hooks/useIsTabScreen";
import useLayout from "../../hooks/useLayout";
import { sizes } from "../../styles/tokens";
import IconButton from "./IconButton";
import IconTile from "./IconTile";
import Row from "./Row";
import Text from "./Text";

/** A screen's title row. A pushed screen gets a back button in place of `icon`. */
export default function Header({ title, subtitle, icon, actions, onBack }) {
	const { t } = useTranslation("ui");
	const navigation = useNavigation();
	const isTabScreen = useIsTabScreen();
	const { isCompact, isShort } = useLayout();
	const isFocused = useIsFocused();
	// canGoBack() is still false during the first render of a screen that a link opened.
	const isPushed = useNavigationState((state) => state.index > 0);
	const hasBackButton = Boolean(onBack) || (!isTabScreen && isPushed);
	useBackButton(onBack, isFocused && Boolean(onBack));

	return (
		<Row gap="md" style={styles.header}>
			{hasBackButton && (
				<IconButton
					icon="chevron-back"
					label={t("common:actions.back")}
					onPress={onBack ?? navigation.goBack}
				/>
			)}
			{!hasBackButton && icon && !isCompact && <IconTile icon={icon} />}
			<View style={styles.texts}>
				<Text
					variant="title"
					size={isCompact || isShort ? 17 : undefined}
					role="heading"
					aria-level={1}
					numberOfLines={2}
				>
					{title}
				</Text>
				{subtitle ? (
					<Text variant="caption" tone="secondary">
						{subtitle}
					</Text>
				) : null}
			</View>
			{actions ? <Row style={styles.actions}>{actions}</Row> : null}
		</Row>
	);
}

const styles = StyleSheet.create({
	header: { minHeight: sizes.touchTarget },
	texts: { flex: 1 },
	actions: { maxWidth: "60%" },
});
