import { useTranslation } from "react-i18next";

import useDestructiveAction from "../../hooks/useDestructiveAction";
import useErrorToast from "../../hooks/useErrorToast";
import useIsOnline from "../../hooks/useIsOnline";
import { useDeleteMenuItem, useDuplicateMenuItem } from "../../hooks/useMenuMutations";
import { showToast } from "../../stores/useToastStore";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";

// Leaves room for the copy's suffix within the limit of 60 characters.
const COPIED_NAME_LENGTH = 50;

/** Duplicates or deletes a saved `item`. A copy would lack the edits while `hasUnsavedChanges`. */
export default function MenuItemActions({ item, hasUnsavedChanges, onDuplicated, onDeleted }) {
	const { t } = useTranslation("menu");
	const isOnline = useIsOnline();
	const showErrorToast = useErrorToast();
	const duplicateItem = useDuplicateMenuItem();
	const deleteItem = useDeleteMenuItem();
	const confirmDelete = useDestructiveAction(deleteItem, {
		variables: item.id,
		title: t("deleteTitle", { name: item.name }),
		message: t("item.deleteMessage"),
		successMessage: t("item.deleted"),
		onSuccess: onDeleted,
	});

	function duplicateThisItem() {
		const name = t("item.copyName", { name: [...item.name].slice(0, COPIED_NAME_LENGTH).join("") });
		duplicateItem.mutate(
			{ itemId: item.id, name },
			{
				onSuccess: (copy) => {
					showToast(t("item.duplicated"));
					onDuplicated(copy);
				},
				onError: showErrorToast,
			},
		);
	}

	return (
		<RowGroup>
			<ListRow
				icon="duplicate-outline"
				tone="neutral"
				title={t("item.duplicate")}
				subtitle={hasUnsavedChanges ? t("item.saveFirst") : undefined}
				chevron={false}
				busy={duplicateItem.isPending}
				disabled={hasUnsavedChanges || !isOnline}
				onPress={duplicateThisItem}
			/>
			<ListRow
				icon="trash-outline"
				tone="danger"
				titleTone="danger"
				title={t("item.delete")}
				chevron={false}
				busy={deleteItem.isPending}
				disabled={!isOnline}
				onPress={confirmDelete}
			/>
		</RowGroup>
	);
}
