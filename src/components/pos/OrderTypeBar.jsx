import { useTranslation } from "react-i18next";

import { useCart, useCartActions } from "../../hooks/useCart";
import { NAME_MAX_LENGTH } from "../../utils/validation";
import FieldButton from "../ui/FieldButton";
import SegmentedControl from "../ui/SegmentedControl";
import TextField from "../ui/TextField";

const ORDER_TYPE_ICONS = {
	dine_in: "restaurant-outline",
	takeout: "bag-handle-outline",
	pickup: "time-outline",
};

/** The order type, with the table of a dine-in order or the customer of a pickup order. */
export default function OrderTypeBar({ onChooseTable }) {
	const { t } = useTranslation("pos");
	const { editCart } = useCartActions();
	const type = useCart((cart) => cart.type);
	const table = useCart((cart) => cart.table);
	const customerName = useCart((cart) => cart.customerName);

	function changeType(nextType) {
		editCart((cart) => ({ ...cart, type: nextType }));
		if (nextType === "dine_in" && !table) {
			onChooseTable();
		}
	}

	return (
		<>
			<SegmentedControl
				label={t("orderType")}
				options={Object.entries(ORDER_TYPE_ICONS).map(([value, icon]) => ({
					value,
					icon,
					label: t(`common:orderType.${value}`),
				}))}
				value={type}
				onChange={changeType}
			/>
			{type === "dine_in" && (
				<FieldButton
					hideLabel
					label={t("table.label")}
					text={table?.label}
					placeholder={t("table.choose")}
					onPress={onChooseTable}
				/>
			)}
			{type === "pickup" && (
				<TextField
					hideLabel
					label={t("customerName")}
					placeholder={t("customerName")}
					icon="person-outline"
					value={customerName}
					onChange={(text) => editCart((cart) => ({ ...cart, customerName: text }))}
					maxLength={NAME_MAX_LENGTH}
					autoCapitalize="words"
					autoComplete="off"
					autoCorrect={false}
					enterKeyHint="done"
				/>
			)}
		</>
	);
}
