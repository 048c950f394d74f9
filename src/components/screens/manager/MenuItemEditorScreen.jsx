import { useState } from "react";
import { useTranslation } from "react-i18next";

import useMenu from "../../../hooks/useMenu";
import MenuItemEditor from "../../menu/MenuItemEditor";
import EmptyState from "../../ui/EmptyState";
import Header from "../../ui/Header";
import QueryView from "../../ui/QueryView";
import Screen from "../../ui/Screen";

export default function MenuItemEditorScreen({ route }) {
	const { t } = useTranslation("menu");
	const { itemId, ...draft } = route.params ?? {};
	const query = useMenu();
	const currentItem = query.data?.items.find(({ id }) => id === itemId);
	// The form keeps the item as first loaded, even if it is deleted while the screen is open.
	const [item, setItem] = useState(currentItem);
	if (currentItem && currentItem.id !== item?.id) {
		setItem(currentItem);
	}

	if (query.data && (item || !itemId)) {
		return <MenuItemEditor key={item?.id} menu={query.data} item={item} draft={draft} />;
	}
	return (
		<Screen header={<Header title={t(itemId ? "item.edit" : "item.new")} />}>
			<QueryView query={query}>
				{() => <EmptyState icon="search-outline" tone="neutral" title={t("item.missing")} />}
			</QueryView>
		</Screen>
	);
}
