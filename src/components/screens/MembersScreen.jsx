import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import useDebouncedValue from "../../hooks/useDebouncedValue";
import useIsOnline from "../../hooks/useIsOnline";
import { useLevels } from "../../hooks/useLevels";
import useLoyaltyFormatters from "../../hooks/useLoyaltyFormatters";
import { useMembers } from "../../hooks/useMembers";
import useRoutes from "../../hooks/useRoutes";
import useScrollReset from "../../hooks/useScrollReset";
import { buildMemberDraft, hasFirstVisitRange } from "../../utils/memberRules";
import { sumField } from "../../utils/reportFigures";
import MemberFilters from "../members/MemberFilters";
import MemberFormSheet from "../members/MemberFormSheet";
import MemberRow from "../members/MemberRow";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Header from "../ui/Header";
import IconButton from "../ui/IconButton";
import PagedList from "../ui/PagedList";
import Screen from "../ui/Screen";
import SearchField from "../ui/SearchField";

/** The route's parameters are the initial filters: `levelId`, `segment`, `from` and `to`. */
export default function MembersScreen({ navigation, route }) {
	const { t } = useTranslation("members");
	const { formatMemberCount } = useLoyaltyFormatters();
	const { canOpen, openRoute } = useRoutes();
	const isOnline = useIsOnline();
	const [search, setSearch] = useState("");
	const [filters, setFilters] = useState(route.params ?? {});
	const [draft, setDraft] = useState(null);
	const debouncedSearch = useDebouncedValue(search.trim());
	const query = useMembers({ ...filters, search: debouncedSearch });
	const listRef = useScrollReset(JSON.stringify([filters, debouncedSearch]));
	const { data: levels } = useLevels();
	const memberCount = levels && sumField(levels, "memberCount");
	const hasFilters = Boolean(filters.levelId || filters.segment);
	const isWholeSegment =
		Boolean(filters.segment) && !filters.levelId && !hasFirstVisitRange(filters);

	const openProfile = useCallback(
		(member) => navigation.navigate("MemberProfile", { memberId: member.id }),
		[navigation],
	);
	// With a stable function, typing in the search field renders no row.
	const renderMember = useCallback(
		({ item }) => <MemberRow member={item} levels={levels} onPress={() => openProfile(item)} />,
		[levels, openProfile],
	);
	const enrolAction = {
		label: t("newMember"),
		icon: "person-add-outline",
		disabled: !isOnline,
		onPress: () => setDraft(buildMemberDraft(search)),
	};

	function renderEmptyState() {
		if (hasFilters || debouncedSearch) {
			const clearAction = { label: t("filters.clear"), onPress: () => setFilters({}) };
			return (
				<EmptyState
					icon="search-outline"
					tone="accent"
					title={t("noMatches.title")}
					message={hasFilters ? t("noMatches.filterMessage") : t("noMatches.searchMessage")}
					action={hasFilters ? clearAction : enrolAction}
				/>
			);
		}
		const importAction = {
			label: t("empty.import"),
			onPress: () => openRoute("Import", { kind: "members" }),
		};
		return (
			<EmptyState
				icon="people-outline"
				tone="accent"
				title={t("empty.title")}
				message={t("empty.message")}
				action={enrolAction}
				secondaryAction={canOpen("Import") ? importAction : undefined}
			/>
		);
	}

	return (
		<Screen
			scroll={false}
			header={
				<>
					<Header
						icon="people-outline"
						title={t("title")}
						subtitle={memberCount > 0 ? formatMemberCount(memberCount) : undefined}
						actions={<IconButton {...enrolAction} />}
					/>
					<SearchField label={t("search")} value={search} onChange={setSearch} />
					{(memberCount !== 0 || hasFilters) && (
						<MemberFilters filters={filters} onChange={setFilters} />
					)}
				</>
			}
			footer={
				isWholeSegment &&
				canOpen("Coupons") && (
					<Button
						icon="ticket-outline"
						label={t("sendCoupon")}
						onPress={() => openRoute("Coupons", { distributeToSegment: filters.segment })}
					/>
				)
			}
		>
			<PagedList ref={listRef} query={query} empty={renderEmptyState()} renderItem={renderMember} />
			{draft && (
				<MemberFormSheet draft={draft} onSaved={openProfile} onClose={() => setDraft(null)} />
			)}
		</Screen>
	);
}
