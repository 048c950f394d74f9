import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useCurrentStore from "../../hooks/useCurrentStore";
import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import { calculateMargin } from "../../utils/menuRows";
import FormField from "../ui/FormField";
import MoneyField from "../ui/MoneyField";
import Notice from "../ui/Notice";
import Row from "../ui/Row";

/** The price and cost fields of the item editor's `form`, and the margin that they give. */
export default function PriceFields({ form }) {
	const { t } = useTranslation("menu");
	const { isCompact } = useLayout();
	const { hasPermission } = useCurrentStore();
	const { formatMoney, formatPercent } = useFormatters();
	const [price, cost] = useWatch({ control: form.control, name: ["price", "cost"] });
	const margin = hasPermission("view_profit") ? calculateMargin(price, cost) : null;
	const fieldStyle = isCompact ? styles.fullWidth : styles.half;

	return (
		<>
			<Row gap="md" align="flex-start" wrap={isCompact}>
				<FormField
					as={MoneyField}
					control={form.control}
					name="price"
					label={t("item.price")}
					enterKeyHint="next"
					onSubmitEditing={() => form.setFocus("cost")}
					style={fieldStyle}
				/>
				<FormField
					as={MoneyField}
					control={form.control}
					name="cost"
					label={t("item.cost")}
					enterKeyHint="done"
					style={fieldStyle}
				/>
			</Row>
			{margin !== null && (
				<Notice
					tone={margin < 0 ? "primary" : "success"}
					icon={margin < 0 ? "trending-down" : "trending-up"}
					message={t(margin < 0 ? "item.loss" : "item.profit", {
						margin: formatPercent(margin),
						amount: formatMoney(Math.abs(price - cost)),
					})}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({ half: { flex: 1 }, fullWidth: { width: "100%" } });
