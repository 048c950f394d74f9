import { useTranslation } from "react-i18next";
import { z } from "zod";

import useApiForm from "../../hooks/useApiForm";
import { useDeleteCategory, useSaveCategory } from "../../hooks/useMenuMutations";
import { showToast } from "../../stores/useToastStore";
import { nameRule } from "../../utils/validation";
import DeleteButton from "../ui/DeleteButton";
import FormField from "../ui/FormField";
import FormSheet from "../ui/FormSheet";

const schema = z.object({ name: nameRule });

/** Adds a category, or renames or deletes `category`, which holds `itemCount` items. */
export default function CategorySheet({ category, itemCount = 0, onSaved, onClose }) {
	const { t } = useTranslation("menu");
	const saveCategory = useSaveCategory();
	const deleteCategory = useDeleteCategory();
	const apiForm = useApiForm({
		schema,
		defaultValues: { name: category?.name ?? "" },
		onSubmit: async ({ name }) => {
			const savedCategory = await saveCategory.mutateAsync({ categoryId: category?.id, name });
			showToast(t("category.saved"));
			onSaved?.(savedCategory);
			onClose();
		},
	});

	const deleteButton = category && (
		<DeleteButton
			label={t("category.delete")}
			disabled={itemCount > 0}
			mutation={deleteCategory}
			variables={category.id}
			title={t("deleteTitle", { name: category.name })}
			successMessage={t("category.deleted")}
			onSuccess={onClose}
		/>
	);

	return (
		<FormSheet
			title={t(category ? "category.edit" : "category.new")}
			apiForm={apiForm}
			actions={deleteButton}
			onClose={onClose}
		>
			<FormField
				control={apiForm.control}
				name="name"
				label={t("category.name")}
				placeholder={t("category.namePlaceholder")}
				hint={itemCount > 0 ? t("errors:category_not_empty") : undefined}
				autoFocus={!category}
				enterKeyHint="done"
				onSubmitEditing={apiForm.submit}
			/>
		</FormSheet>
	);
}
