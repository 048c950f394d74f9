import { Fragment } from "react";

import useLayout from "../../hooks/useLayout";
import useReport from "../../hooks/useReport";
import QueryView from "../ui/QueryView";
import Skeleton from "../ui/Skeleton";
import SplitColumns from "../ui/SplitColumns";

/** Loads the report `name` and renders `children(report)`, whose state resets with `params`. */
export default function ReportView({ name, params, children }) {
	const query = useReport(name, params);
	const { hasTwoColumns } = useLayout();
	const skeleton = (
		<SplitColumns secondary={hasTwoColumns && <Skeleton heights={[180, 180, 180]} />}>
			<Skeleton heights={[300, 80, 160]} />
		</SplitColumns>
	);

	return (
		<QueryView query={query} skeleton={skeleton}>
			{(report) => <Fragment key={JSON.stringify(params)}>{children(report)}</Fragment>}
		</QueryView>
	);
}
