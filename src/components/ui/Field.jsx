import { StyleSheet, View } from "react-native";

import useAnnouncement from "../../hooks/useAnnouncement";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";

/** The label above a control, and its translated `error` or `hint` below. */
export default function Field({ label, hint, error, style, children }) {
	useAnnouncement(error);

	return (
		<View style={[styles.field, style]}>
			{label ? (
				<Text variant="caption" weight="semibold" tone="secondary">
					{label}
				</Text>
			) : null}
			{children}
			{error ? (
				<Row gap="xs" role="alert" aria-live="polite">
					<Icon name="alert-circle" size={16} tone="danger" />
					<Text variant="caption" tone="danger" style={styles.error}>
						{error}
					</Text>
				</Row>
			) : null}
			{hint && !error ? (
				<Text variant="caption" tone="secondary">
					{hint}
				</Text>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({ field: { gap: 6 }, error: { flex: 1 } });
