import { View } from "react-native";

import AmountRow from "../ui/AmountRow";
import Text from "../ui/Text";

/** Shows the rows that `utils/orderRows` builds. */
export default function AmountRows({ rows }) {
	return rows.map(({ key, details = [], ...rowProps }) => (
		<View key={key}>
			<AmountRow {...rowProps} />
			{details.map((detail, index) => (
				<Text key={index} variant="caption" tone="secondary">
					{detail}
				</Text>
			))}
		</View>
	));
}
