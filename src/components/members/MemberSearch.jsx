import { useState } from "react";
import { useTranslation } from "react-i18next";

import useDebouncedValue from "../../hooks/useDebouncedValue";
import { useMembers } from "../../hooks/useMembers";
import useScrollReset from "../../hooks/useScrollReset";
import Column from "../ui/Column";
import EmptyState from "../ui/EmptyState";
import IconButton from "../ui/IconButton";
import PagedList from "../ui/PagedList";
import Row from "../ui/Row";
import SearchField from "../ui/SearchField";

/**
 * A search field above the matching members, for a full-height sheet. It opens the phone keypad
 * if `startWithKeypad`. `renderFooter(search)` goes below the list.
 */
export default function MemberSearch({ startWithKeypad = false, renderMember, renderFooter }) {
	const { t } = useTranslation("members");
	const [search, setSearch] = useState("");
	const [usesKeypad, setUsesKeypad] = useState(startWithKeypad);
	const debouncedSearch = useDebouncedValue(search.trim());
	const query = useMembers({ search: debouncedSearch });
	const listRef = useScrollReset(debouncedSearch);

	return (
		<>
			<Row>
				<Column fill>
					<SearchField
						// A focused input keeps its keyboard on Android, so a new one is mounted.
						key={String(usesKeypad)}
						autoFocus
						label={t("search")}
						keyboardType={usesKeypad ? "phone-pad" : "default"}
						value={search}
						onChange={setSearch}
					/>
				</Column>
				<IconButton
					icon={usesKeypad ? "text-outline" : "keypad-outline"}
					label={usesKeypad ? t("picker.typeName") : t("picker.typePhone")}
					onPress={() => setUsesKeypad(!usesKeypad)}
				/>
			</Row>
			<Column fill>
				<PagedList
					ref={listRef}
					query={query}
					renderItem={({ item }) => renderMember(item)}
					empty={
						<EmptyState
							compact
							icon={search ? "search-outline" : "people-outline"}
							tone="accent"
							title={search ? t("noMatches.title") : t("empty.title")}
							message={search ? t("noMatches.searchMessage") : t("empty.message")}
						/>
					}
				/>
			</Column>
			{renderFooter?.(search)}
		</>
	);
}
