import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import useIsOnline from "../../hooks/useIsOnline";
import useLayout from "../../hooks/useLayout";
import useMenuItemForm from "../../hooks/useMenuItemForm";
import useUnsavedChangesGuard from "../../hooks/useUnsavedChangesGuard";
import { suggestCategoryId } from "../../utils/menuItemForm";
import FormField from "../ui/FormField";
import Header from "../ui/Header";
import RowGroup from "../ui/RowGroup";
import Screen from "../ui/Screen";
import SplitColumns from "../ui/SplitColumns";
import SubmitButton from "../ui/SubmitButton";
import SwitchRow from "../ui/SwitchRow";
import CategoryField from "./CategoryField";
import MenuItemActions from "./MenuItemActions";
import OptionGroupsField from "./OptionGroupsField";
import PhotoField from "./PhotoField";
import PriceFields from "./PriceFields";

function ItemPhotoField({ form }) {
	const [name, categoryId] = useWatch({ control: form.control, name: ["name", "categoryId"] });
	return (
		<FormField
			as={PhotoField}
			control={form.control}
			name="photo"
			item={{ name, categoryId }}
			onError={(code) =>
				code ? form.setError("photo", { message: code }) : form.clearErrors("photo")
			}
		/>
	);
}

/** Edits `item` of `menu`, or creates one from `draft`, `{ name?, categoryId? }`. */
export default function MenuItemEditor({ menu, item, draft }) {
	const { t } = useTranslation("menu");
	const navigation = useNavigation();
	const isOnline = useIsOnline();
	const { hasTwoColumns, textScale } = useLayout();
	const scrollRef = useRef(null);
	const apiForm = useMenuItemForm({
		initialItem: item,
		draft: { name: draft.name, categoryId: draft.categoryId ?? suggestCategoryId(menu) },
		onSaved: closeEditor,
	});
	const { form, control, savedItem } = apiForm;
	const { errors, isDirty } = form.formState;
	const allowLeave = useUnsavedChangesGuard(isDirty);

	useEffect(() => {
		if (errors.photo) {
			scrollRef.current?.scrollTo({ y: 0 });
		}
	}, [errors.photo]);

	function closeEditor() {
		allowLeave();
		navigation.goBack();
	}

	const settings = (
		<>
			<RowGroup>
				<FormField
					as={SwitchRow}
					control={control}
					name="listed"
					icon="eye-outline"
					tone="success"
					label={t("item.listed")}
					hint={t("item.listedHint")}
				/>
				<FormField
					as={SwitchRow}
					control={control}
					name="featured"
					icon="star-outline"
					label={t("featured")}
					hint={t("item.featuredHint")}
				/>
			</RowGroup>
			<FormField as={OptionGroupsField} control={control} name="groups" menuItems={menu.items} />
			{savedItem && (
				<MenuItemActions
					item={savedItem}
					hasUnsavedChanges={isDirty}
					onDuplicated={(copy) => navigation.setParams({ itemId: copy.id })}
					onDeleted={closeEditor}
				/>
			)}
		</>
	);

	return (
		<Screen
			wide={hasTwoColumns && textScale > 1}
			scrollRef={scrollRef}
			header={<Header title={t(savedItem ? "item.edit" : "item.new")} />}
			footer={
				<SubmitButton apiForm={apiForm} label={t("common:actions.save")} disabled={!isOnline} />
			}
		>
			<SplitColumns secondary={settings}>
				<ItemPhotoField form={form} />
				<FormField
					control={control}
					name="name"
					label={t("item.name")}
					autoFocus={!item}
					enterKeyHint="next"
					onSubmitEditing={() => form.setFocus("price")}
				/>
				<PriceFields form={form} />
				<FormField
					as={CategoryField}
					control={control}
					name="categoryId"
					categories={menu.categories}
				/>
			</SplitColumns>
		</Screen>
	);
}
