import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing } from "../../styles/tokens";
import { joinDetails } from "../../utils/text";
import Card from "../ui/Card";
import Header from "../ui/Header";
import IconTile from "../ui/IconTile";
import Screen from "../ui/Screen";
import Text from "../ui/Text";

/** The frame of every step of accepting, with a summary of `invitation` once it is known. */
export default function InvitationScreenFrame({ invitation, footer, children }) {
	const { t } = useTranslation("staff");

	return (
		<Screen showOfflineBanner={false} header={<Header title={t("accept.title")} />} footer={footer}>
			{invitation && (
				<Card tone="primary" style={styles.summary}>
					<IconTile icon="storefront-outline" size={56} />
					<Text variant="label" tone="secondary" align="center">
						{t("accept.invitedTo")}
					</Text>
					<Text variant="display" align="center" role="heading" aria-level={2}>
						{invitation.brandName}
					</Text>
					<Text weight="semibold" tone="primary" align="center">
						{joinDetails(t(`common:role.${invitation.role}`), invitation.storeNames.join(", "))}
					</Text>
					<Text variant="caption" tone="secondary" align="center">
						{t(`roleDescriptions.${invitation.role}`)}
					</Text>
				</Card>
			)}
			{children}
		</Screen>
	);
}

const styles = StyleSheet.create({
	summary: { alignItems: "center", gap: spacing.sm, padding: spacing.xl },
});
