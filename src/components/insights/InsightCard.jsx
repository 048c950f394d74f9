import Card from "../ui/Card";
import QueryView from "../ui/QueryView";
import Skeleton from "../ui/Skeleton";
import ShortfallMessage from "./ShortfallMessage";

/** A card that renders `children(insight)` once `query` has an insight with enough data. */
export default function InsightCard({ query, children, ...cardProps }) {
	return (
		<Card {...cardProps}>
			<QueryView compact query={query} skeleton={<Skeleton heights={[44, 180]} />}>
				{(insight) =>
					insight.shortfall ? <ShortfallMessage shortfall={insight.shortfall} /> : children(insight)
				}
			</QueryView>
		</Card>
	);
}
