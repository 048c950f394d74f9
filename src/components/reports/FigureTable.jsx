import Card from "../ui/Card";
import Text from "../ui/Text";
import FigureList from "./FigureList";

/** A FigureList on a card. */
export default function FigureTable({ title, caption, ...listProps }) {
	return (
		<Card title={title}>
			{caption ? (
				<Text variant="caption" tone="secondary">
					{caption}
				</Text>
			) : null}
			<FigureList {...listProps} />
		</Card>
	);
}
