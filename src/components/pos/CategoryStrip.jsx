import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useLayout from "../../hooks/useLayout";
import ChipStrip from "../ui/ChipStrip";

/** A choice among `categories`. A null `value` is the whole menu. */
export default function CategoryStrip({ categories, value, onChange }) {
	const { t } = useTranslation("pos");
	const { isShort, isTablet } = useLayout();

	if (categories.length === 0) {
		return null;
	}
	return (
		<ChipStrip
			label={t("categories")}
			options={[
				{ value: null, label: t("allCategories") },
				...categories.map(({ id, name }) => ({ value: id, label: name })),
			]}
			value={value}
			onChange={onChange}
			style={(isTablet || isShort) && styles.besideCart}
		/>
	);
}

const styles = StyleSheet.create({ besideCart: { marginRight: 0 } });
