import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useLayout from "../../hooks/useLayout";
import ChoiceTile from "../ui/ChoiceTile";
import Row from "../ui/Row";
import { PAYMENT_METHOD_ICONS } from "./paymentMethods";

/** A choice among the payment `methods` that a store accepts. */
export default function MethodPicker({ methods, value, onChange }) {
	const { t } = useTranslation("payment");
	const { isCompact, isShort } = useLayout();
	const isDense = isCompact || isShort;

	return (
		<Row wrap={isDense} align="stretch" role="radiogroup" aria-label={t("method")}>
			{methods.map((method) => (
				<ChoiceTile
					key={method}
					icon={PAYMENT_METHOD_ICONS[method]}
					label={t(`common:paymentMethod.${method}`)}
					selected={method === value}
					onPress={() => onChange(method)}
					inline={isDense}
					style={isDense ? styles.wideTile : styles.tile}
				/>
			))}
		</Row>
	);
}

const styles = StyleSheet.create({
	tile: { flex: 1, minHeight: 68, paddingHorizontal: 2 },
	wideTile: { flexGrow: 1, flexBasis: "45%" },
});
