import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Chip from "../ui/Chip";
import Column from "../ui/Column";
import Row from "../ui/Row";
import TextField from "../ui/TextField";

/** A text field for a reason. `suggestions` are keys of `orders:reasons`, which fill it in. */
export default function ReasonField({ suggestions, value, onChange, ...fieldProps }) {
	const { t } = useTranslation("orders");

	return (
		<Column gap="sm">
			<TextField
				label={t("reason")}
				value={value}
				onChange={onChange}
				enterKeyHint="done"
				{...fieldProps}
			/>
			<Row wrap style={styles.suggestions}>
				{suggestions.map((key) => {
					const reason = t(`reasons.${key}`);
					return (
						<Chip
							key={key}
							role="button"
							label={reason}
							selected={value === reason}
							onPress={() => onChange(reason)}
						/>
					);
				})}
			</Row>
		</Column>
	);
}

const styles = StyleSheet.create({ suggestions: { rowGap: 0 } });
