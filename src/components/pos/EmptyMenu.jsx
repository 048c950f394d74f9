import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import useRoutes from "../../hooks/useRoutes";
import EmptyState from "../ui/EmptyState";

/** Shown when the menu has no listed item. It offers the next step that the role may take. */
export default function EmptyMenu({ hasCategories }) {
	const { t } = useTranslation("pos");
	const { canOpen, openRoute } = useRoutes();
	const addAction = hasCategories
		? { label: t("empty.addItem"), onPress: () => openRoute("MenuItemEditor") }
		: {
				label: t("empty.addCategory"),
				onPress: () => openRoute("Menu", { addCategory: true }),
			};

	return (
		<ScrollView tabIndex={0} contentContainerStyle={styles.content}>
			{canOpen("Menu") ? (
				<EmptyState
					icon="fast-food-outline"
					title={hasCategories ? t("empty.itemTitle") : t("empty.categoryTitle")}
					message={hasCategories ? t("empty.itemMessage") : t("empty.categoryMessage")}
					action={{ icon: "add", ...addAction }}
					secondaryAction={
						canOpen("Import") && {
							label: t("empty.import"),
							onPress: () => openRoute("Import", { kind: "menu" }),
						}
					}
				/>
			) : (
				<EmptyState
					icon="fast-food-outline"
					title={t("empty.staffTitle")}
					message={t("empty.staffMessage")}
				/>
			)}
		</ScrollView>
	);
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
