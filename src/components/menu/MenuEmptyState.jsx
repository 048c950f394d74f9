import { useTranslation } from "react-i18next";

import useIsOnline from "../../hooks/useIsOnline";
import useRoutes from "../../hooks/useRoutes";
import EmptyState from "../ui/EmptyState";

/** Says why Menu lists nothing: `menu` is empty, `search` has no match, or the category is empty. */
export default function MenuEmptyState({ menu: { categories, items }, search, onAddCategory }) {
	const { t } = useTranslation("menu");
	const { canOpen, openRoute } = useRoutes();
	const isOnline = useIsOnline();
	const importAction = items.length === 0 &&
		canOpen("Import") && {
			label: t("import"),
			icon: "cloud-upload-outline",
			onPress: () => openRoute("Import", { kind: "menu" }),
		};

	if (categories.length === 0) {
		return (
			<EmptyState
				icon="restaurant-outline"
				title={t("empty.title")}
				message={t("empty.message")}
				action={{
					label: t("empty.action"),
					icon: "add",
					disabled: !isOnline,
					onPress: onAddCategory,
				}}
				secondaryAction={importAction}
			/>
		);
	}
	if (search) {
		return <EmptyState icon="search-outline" tone="neutral" title={t("ui:noMatches")} />;
	}
	return (
		<EmptyState
			icon="cafe-outline"
			title={t("noItems.title")}
			message={t("noItems.message")}
			secondaryAction={importAction}
		/>
	);
}
