import Card from "../ui/Card";
import Text from "../ui/Text";

/** Leads a report with its `finding`, one sentence, above the chart that shows it. */
export default function FindingCard({ finding, children }) {
	return (
		<Card>
			<Text variant="heading" role="heading" aria-level={2}>
				{finding}
			</Text>
			{children}
		</Card>
	);
}
