import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList, { reorderItems } from "react-native-reorderable-list";

import useErrorToast from "../../../hooks/useErrorToast";
import useIsOnline from "../../../hooks/useIsOnline";
import useMenu from "../../../hooks/useMenu";
import { useReorderCategories } from "../../../hooks/useMenuMutations";
import { groupItemsByCategory } from "../../../utils/menuRows";
import CategoryRow from "../../menu/CategoryRow";
import CategorySheet from "../../menu/CategorySheet";
import Button from "../../ui/Button";
import EmptyState from "../../ui/EmptyState";
import Header from "../../ui/Header";
import QueryView from "../../ui/QueryView";
import Screen from "../../ui/Screen";

/** The list's default gesture also takes horizontal moves, which blocks iOS's back swipe. */
const createPanGesture = () => Gesture.Pan().activeOffsetY([-8, 8]);

export default function CategoriesScreen() {
	const { t } = useTranslation("menu");
	const isOnline = useIsOnline();
	const showErrorToast = useErrorToast();
	const query = useMenu();
	const reorder = useReorderCategories();
	// `{ category }` while the sheet is open; `category` is undefined for a new one.
	const [sheet, setSheet] = useState(null);
	// The list shows a dropped row in its new position before the server confirms it.
	const [unsavedOrder, setUnsavedOrder] = useState(null);
	const [panGesture] = useState(createPanGesture);
	const categories = unsavedOrder ?? query.data?.categories;
	const itemsByCategoryId = groupItemsByCategory(query.data?.items ?? []);
	const countItems = (category) => itemsByCategoryId.get(category?.id)?.length ?? 0;

	function moveCategory({ from, to }) {
		const reordered = reorderItems(categories, from, to);
		setUnsavedOrder(reordered);
		reorder.mutate(
			reordered.map(({ id }) => id),
			{ onError: showErrorToast, onSettled: () => setUnsavedOrder(null) },
		);
	}

	function createMoveHandler(from, to) {
		return isOnline && categories[to] ? () => moveCategory({ from, to }) : undefined;
	}

	return (
		<Screen
			scroll={false}
			header={<Header title={t("category.title")} subtitle={t("category.orderHint")} />}
			footer={
				<Button
					icon="add"
					label={t("category.add")}
					disabled={!isOnline}
					onPress={() => setSheet({})}
				/>
			}
		>
			<QueryView query={query}>
				{() =>
					categories.length === 0 ? (
						<EmptyState icon="list-outline" title={t("empty.title")} message={t("empty.message")} />
					) : (
						<ReorderableList
							data={categories}
							keyExtractor={({ id }) => id}
							dragEnabled={isOnline}
							panGesture={panGesture}
							showsVerticalScrollIndicator={false}
							onReorder={moveCategory}
							renderItem={({ item: category, index }) => (
								<CategoryRow
									category={category}
									itemCount={countItems(category)}
									onPress={() => setSheet({ category })}
									onMoveUp={createMoveHandler(index, index - 1)}
									onMoveDown={createMoveHandler(index, index + 1)}
								/>
							)}
						/>
					)
				}
			</QueryView>
			{sheet && (
				<CategorySheet
					category={sheet.category}
					itemCount={countItems(sheet.category)}
					onClose={() => setSheet(null)}
				/>
			)}
		</Screen>
	);
}
