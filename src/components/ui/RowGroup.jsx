import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../styles/tokens";
import Card from "./Card";
import Column from "./Column";
import Divider from "./Divider";
import SectionLabel from "./SectionLabel";

/** A card of ListRow or SwitchRow children, separated by dividers, under an optional `title`. */
export default function RowGroup({ title, accessory, elevated, style, children }) {
	return (
		<Column gap="sm" style={style}>
			{title ? (
				<SectionLabel accessory={accessory} style={styles.title}>
					{title}
				</SectionLabel>
			) : null}
			<Card elevated={elevated} style={styles.card}>
				{Children.toArray(children).map((child, index) => (
					<Fragment key={child.key}>
						{index > 0 && <Divider style={styles.divider} />}
						{child}
					</Fragment>
				))}
			</Card>
		</Column>
	);
}

const styles = StyleSheet.create({
	title: { marginTop: spacing.xs },
	card: { gap: 0, padding: 0, overflow: "hidden" },
	divider: { marginHorizontal: spacing.md },
});
