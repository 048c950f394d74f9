import { useState } from "react";
import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import { listDistinctOptionGroups, MAX_OPTION_GROUP_COUNT } from "../../utils/menuItemForm";
import { joinDetails } from "../../utils/text";
import Field from "../ui/Field";
import ListRow from "../ui/ListRow";
import ListSheet from "../ui/ListSheet";
import RowGroup from "../ui/RowGroup";
import OptionGroupSheet from "./OptionGroupSheet";

/** `value` is the item's nested option groups. Those of `menuItems` can be copied into it. */
export default function OptionGroupsField({ value: groups, error, menuItems, onChange }) {
	const { t } = useTranslation("menu");
	const { formatSignedMoney } = useFormatters();
	// An index of `groups`, or its length for a new group.
	const [editedIndex, setEditedIndex] = useState(null);
	const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
	const canAddGroup = groups.length < MAX_OPTION_GROUP_COUNT;
	const otherGroups = groups.filter((group, index) => index !== editedIndex);
	const isNameFree = ({ name }) => groups.every((group) => group.name !== name);
	const canCopyGroup = canAddGroup && menuItems.some((item) => item.optionGroups.some(isNameFree));

	function describeChoices({ choices }) {
		return choices
			.map(({ name, priceDelta }) =>
				priceDelta ? `${name} ${formatSignedMoney(priceDelta)}` : name,
			)
			.join(", ");
	}

	function describeLimits({ minSelections, maxSelections }) {
		return joinDetails(
			t(minSelections > 0 ? "options.required" : "options.optional"),
			maxSelections > 1 && t("options.upTo", { count: maxSelections }),
		);
	}

	function closeWithGroups(nextGroups) {
		onChange(nextGroups);
		setEditedIndex(null);
	}

	function renderCopySheet() {
		const copyableGroups = listDistinctOptionGroups(menuItems).filter(isNameFree);
		return (
			<ListSheet
				visible
				title={t("options.copyGroup")}
				options={copyableGroups.map((group, index) => ({
					value: index,
					label: group.name,
					detail: describeChoices(group),
				}))}
				onSelect={(index) => onChange([...groups, copyableGroups[index]])}
				onClose={() => setIsCopySheetOpen(false)}
			/>
		);
	}

	return (
		<Field error={error}>
			<RowGroup title={t("options.title")}>
				{groups.map((group, index) => (
					<ListRow
						key={group.name}
						title={joinDetails(group.name, describeLimits(group))}
						subtitle={describeChoices(group)}
						onPress={() => setEditedIndex(index)}
					/>
				))}
				{canAddGroup && (
					<ListRow
						icon="add"
						title={t("options.addGroup")}
						subtitle={groups.length === 0 ? t("options.addGroupHint") : undefined}
						chevron={false}
						onPress={() => setEditedIndex(groups.length)}
					/>
				)}
				{canCopyGroup && (
					<ListRow
						icon="copy-outline"
						tone="info"
						title={t("options.copyGroup")}
						chevron={false}
						onPress={() => setIsCopySheetOpen(true)}
					/>
				)}
			</RowGroup>
			{editedIndex !== null && (
				<OptionGroupSheet
					group={groups[editedIndex]}
					otherGroupNames={otherGroups.map(({ name }) => name)}
					onSave={(group) =>
						closeWithGroups([
							...groups.slice(0, editedIndex),
							group,
							...groups.slice(editedIndex + 1),
						])
					}
					onDelete={groups[editedIndex] && (() => closeWithGroups(otherGroups))}
					onClose={() => setEditedIndex(null)}
				/>
			)}
			{isCopySheetOpen && renderCopySheet()}
		</Field>
	);
}
