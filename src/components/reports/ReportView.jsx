import { Fragment } from "react";

import useReport from "../../hooks/useReport";
import QueryView from "../ui/QueryView";
import Skeleton from "../ui/Skeleton";

/** Loads the report `name` and renders `children(report)`, whose state resets with `params`. */
export default function ReportView({ name, params, children }) {
	const query = useReport(name, params);

	return (
		<QueryView query={query} skeleton={<Skeleton heights={[300, 80, 160]} />}>
			{(report) => <Fragment key={JSON.stringify(params)}>{children(report)}</Fragment>}
		</QueryView>
	);
}
