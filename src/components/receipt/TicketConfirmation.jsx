import { StyleSheet } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import useLayout from "../../hooks/useLayout";
import { spacing } from "../../styles/tokens";
import Button from "../ui/Button";
import Column from "../ui/Column";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import Text from "../ui/Text";

/**
 * The screen after a sale or a refund. `children` are the buttons that act on `ticket`, and
 * `action` is the Button props of the footer.
 */
export default function TicketConfirmation({ title, message, ticket, action, children }) {
	const { isSideBySide } = useLayout();

	const heading = (
		<Column gap="xs" align="center" role="status">
			<Animated.View entering={ZoomIn.duration(240)}>
				<IconTile round icon="checkmark" tone="success" size={60} />
			</Animated.View>
			<Text variant="title" align="center" role="heading" aria-level={1}>
				{title}
			</Text>
			<Text variant="caption" tone="secondary" align="center">
				{message}
			</Text>
		</Column>
	);

	return (
		<Screen
			narrow={!isSideBySide}
			contentStyle={[styles.content, isSideBySide && styles.centered]}
			footer={<Button {...action} />}
		>
			{isSideBySide ? (
				<Row gap="xxl" align="flex-start">
					<Column fill>
						{heading}
						{children}
					</Column>
					<Column fill>{ticket}</Column>
				</Row>
			) : (
				<>
					{heading}
					{ticket}
					{children}
				</>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { paddingTop: spacing.sm },
	centered: { justifyContent: "center" },
});
