import { useTranslation } from "react-i18next";

import { spacing } from "../../styles/tokens";
import PagedList from "../ui/PagedList";
import SectionLabel from "../ui/SectionLabel";
import Text from "../ui/Text";

function getRowType(row) {
	return row.item ? "item" : "category";
}

function CategoryHeading({ category, itemCount }) {
	const { t } = useTranslation("menu");
	return (
		<SectionLabel
			style={{ flexWrap: "nowrap", paddingTop: spacing.xs }}
			accessory={
				<Text variant="caption" tone="secondary" style={{ flexShrink: 0 }}>
					{t("itemCount", { count: itemCount })}
				</Text>
			}
		>
			{category.name}
		</SectionLabel>
	);
}

/** The `rows` of `buildMenuRows`: items, drawn by `renderItem(item)`, under their categories. */
export default function MenuList({ rows, renderItem, ...listProps }) {
	return (
		<PagedList
			items={rows}
			getItemType={getRowType}
			renderItem={({ item: row }) =>
				row.item ? (
					renderItem(row.item)
				) : (
					<CategoryHeading category={row.category} itemCount={row.itemCount} />
				)
			}
			{...listProps}
		/>
	);
}
