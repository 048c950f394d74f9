import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes } from "../../styles/tokens";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import SelectField from "../ui/SelectField";
import CategorySheet from "./CategorySheet";

/** Selects one of `categories` by id, with a shortcut that adds a category and selects it. */
export default function CategoryField({ categories, value, error, onChange }) {
	const { t } = useTranslation("menu");
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	return (
		<Row align="flex-end">
			<SelectField
				label={t("item.category")}
				options={categories.map(({ id, name }) => ({ value: id, label: name }))}
				value={value}
				error={error}
				onChange={onChange}
				style={styles.select}
			/>
			<IconButton
				icon="add"
				label={t("category.add")}
				onPress={() => setIsSheetOpen(true)}
				style={styles.button}
			/>
			{isSheetOpen && (
				<CategorySheet onSaved={({ id }) => onChange(id)} onClose={() => setIsSheetOpen(false)} />
			)}
		</Row>
	);
}

const styles = StyleSheet.create({
	select: { flex: 1 },
	button: { width: sizes.control, height: sizes.control },
});
