import Column from "../ui/Column";
import Text from "../ui/Text";

/** An insight's `finding` in one sentence, with a `detail` below it. */
export default function InsightSummary({ finding, detail }) {
	return (
		<Column gap="xs">
			<Text variant="heading">{finding}</Text>
			<Text variant="caption" tone="secondary">
				{detail}
			</Text>
		</Column>
	);
}
