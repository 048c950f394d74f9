import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import useCurrentStore from "../../hooks/useCurrentStore";
import useMenu from "../../hooks/useMenu";
import { buildMenuRows } from "../../utils/menuRows";
import MenuList from "../menu/MenuList";
import SoldOutRow from "../menu/SoldOutRow";
import EmptyState from "../ui/EmptyState";
import Header from "../ui/Header";
import Screen from "../ui/Screen";
import SearchField from "../ui/SearchField";
import SegmentedControl from "../ui/SegmentedControl";

function getEmptyStateProps(t, search, filter) {
	if (search) {
		return { icon: "search-outline", tone: "neutral", title: t("ui:noMatches") };
	}
	if (filter === "soldOut") {
		return { icon: "checkmark-circle-outline", tone: "success", title: t("soldOut.none") };
	}
	return { icon: "cafe-outline", title: t("noItems.title"), message: t("soldOut.noItems") };
}

export default function SoldOutScreen() {
	const { t } = useTranslation("menu");
	const { store } = useCurrentStore();
	const query = useMenu();
	const menu = query.data;
	const [search, setSearch] = useState("");
	const [filter, setFilter] = useState("all");
	const soldOutCount = menu?.items.filter((item) => item.listed && item.soldOut).length ?? 0;
	const rows = useMemo(() => {
		const items = menu?.items.filter((item) => item.listed && (filter === "all" || item.soldOut));
		return menu ? buildMenuRows({ ...menu, items }, { search }) : [];
	}, [menu, filter, search]);

	return (
		<Screen
			scroll={false}
			header={
				<>
					<Header title={t("soldOut.title")} subtitle={t("soldOut.hint", { store: store.name })} />
					<SearchField label={t("search")} value={search} onChange={setSearch} />
					<SegmentedControl
						label={t("soldOut.filter")}
						options={[
							{ value: "all", label: t("soldOut.allItems") },
							{ value: "soldOut", label: t("soldOut.count", { count: soldOutCount }) },
						]}
						value={filter}
						onChange={setFilter}
					/>
				</>
			}
		>
			<MenuList
				key={filter}
				query={query}
				rows={rows}
				empty={<EmptyState {...getEmptyStateProps(t, search, filter)} />}
				renderItem={(item) => <SoldOutRow item={item} />}
			/>
		</Screen>
	);
}
