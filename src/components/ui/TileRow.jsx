import { Children } from "react";

import useLayout from "../../hooks/useLayout";
import Row from "./Row";

/** StatTiles side by side, or one to a line where they would not fit. */
export default function TileRow({ children }) {
	const { isCompact } = useLayout();

	if (isCompact) {
		return Children.map(children, (tile) => <Row>{tile}</Row>);
	}
	return <Row align="stretch">{children}</Row>;
}
