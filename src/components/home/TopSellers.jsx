import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import useMenu from "../../hooks/useMenu";
import RankedBars from "../charts/RankedBars";
import ItemImage from "../menu/ItemImage";
import Card from "../ui/Card";

export default function TopSellers({ topSellers }) {
	const { t } = useTranslation("home");
	const { formatMoney } = useFormatters();
	const { data: menu } = useMenu();
	const items = topSellers.map(({ menuItemId, name, qty, revenue }) => ({
		key: menuItemId,
		label: name,
		value: qty,
		detail: t("sold", { count: qty }),
		valueText: formatMoney(revenue),
		leading: (
			<ItemImage item={menu?.items.find(({ id }) => id === menuItemId) ?? { name }} size={36} />
		),
	}));

	return (
		<Card title={t("topSellers")}>
			<RankedBars items={items} />
		</Card>
	);
}
