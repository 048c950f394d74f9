import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { normalizeSearchText } from "../../utils/text";
import Column from "./Column";
import Divider from "./Divider";
import EmptyState from "./EmptyState";
import Icon from "./Icon";
import ListRow from "./ListRow";
import SearchField from "./SearchField";
import Sheet from "./Sheet";

const MAX_UNSEARCHABLE_COUNT = 10;

/**
 * A sheet for choosing one of `options`, `[{value, label, detail?, icon?}]`. A long list gets a
 * search field. Choosing calls `onSelect(value)` and `onClose`.
 */
export default function ListSheet({ visible, title, options, value, onSelect, onClose }) {
	const isSearchable = options.length > MAX_UNSEARCHABLE_COUNT;

	function renderOption(option) {
		const isSelected = option.value === value;
		return (
			<ListRow
				key={String(option.value)}
				role="radio"
				aria-checked={isSelected}
				title={option.label}
				titleTone={isSelected ? "primary" : undefined}
				subtitle={option.detail}
				icon={option.icon}
				chevron={false}
				trailing={isSelected && <Icon name="checkmark-circle" size={22} tone="primary" />}
				onPress={() => {
					onSelect(option.value);
					onClose();
				}}
			/>
		);
	}

	return (
		<Sheet
			visible={visible}
			title={title}
			onClose={onClose}
			scroll={!isSearchable}
			fullHeight={isSearchable}
		>
			{isSearchable ? (
				<SearchableList options={options} renderOption={renderOption} />
			) : (
				<Column gap="none">{options.map(renderOption)}</Column>
			)}
		</Sheet>
	);
}

function SearchableList({ options, renderOption }) {
	const { t } = useTranslation("ui");
	const [search, setSearch] = useState("");
	const term = normalizeSearchText(search);
	const matches = options.filter(({ label, detail = "" }) =>
		normalizeSearchText(`${label} ${detail}`).includes(term),
	);

	return (
		<>
			<SearchField label={t("common:actions.search")} value={search} onChange={setSearch} />
			<FlashList
				data={matches}
				keyExtractor={(option) => String(option.value)}
				renderItem={({ item }) => renderOption(item)}
				ItemSeparatorComponent={Divider}
				ListEmptyComponent={
					<EmptyState compact icon="search-outline" tone="neutral" title={t("noMatches")} />
				}
				maintainVisibleContentPosition={{ disabled: true }}
				keyboardShouldPersistTaps="handled"
			/>
		</>
	);
}
