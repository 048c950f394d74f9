import { useState } from "react";
import { useTranslation } from "react-i18next";

import useCurrentStore from "../../hooks/useCurrentStore";
import useStyles from "../../hooks/useStyles";
import Icon from "../ui/Icon";
import ListSheet from "../ui/ListSheet";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

/** Chooses one of the user's stores, or all of them: `onChange(null)`. */
export default function StoreFilter({ storeId = null, onChange }) {
	const { t } = useTranslation("reports");
	const { stores } = useCurrentStore();
	const styles = useStyles(createStyles);
	const [isOpen, setIsOpen] = useState(false);
	const options = [
		{ value: null, label: t("allStores"), icon: "business-outline" },
		...stores.map(({ id, name }) => ({ value: id, label: name, icon: "storefront-outline" })),
	];
	const { label } = options.find(({ value }) => value === storeId);

	return (
		<>
			<Touchable
				aria-label={t("storeFilter", { name: label })}
				onPress={() => setIsOpen(true)}
				style={styles.button}
			>
				<Text weight="semibold" size={14} numberOfLines={1} style={styles.label}>
					{label}
				</Text>
				<Icon name="chevron-down" size={16} />
			</Touchable>
			<ListSheet
				visible={isOpen}
				title={t("store")}
				options={options}
				value={storeId}
				onSelect={onChange}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}

const createStyles = ({ colors, radius, sizes, spacing }) => ({
	button: {
		flexShrink: 1,
		minHeight: sizes.touchTarget,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "space-between",
		gap: spacing.xs,
		paddingHorizontal: spacing.md,
		borderRadius: radius.control,
		backgroundColor: colors.elevated,
	},
	label: { flexShrink: 1 },
});
