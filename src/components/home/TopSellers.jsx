import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import RankedBars from "../charts/RankedBars";
import MenuItemImage from "../menu/MenuItemImage";
import Card from "../ui/Card";

export default function TopSellers({ topSellers }) {
	const { t } = useTranslation("home");
	const { formatMoney } = useFormatters();
	const items = topSellers.map(({ menuItemId, name, qty, revenue }) => ({
		key: menuItemId,
		label: name,
		value: qty,
		detail: t("sold", { count: qty }),
		valueText: formatMoney(revenue),
		leading: <MenuItemImage id={menuItemId} name={name} />,
	}));

	return (
		<Card title={t("topSellers")}>
			<RankedBars items={items} />
		</Card>
	);
}
