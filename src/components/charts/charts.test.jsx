import { fireEvent, screen } from "@testing-library/react-native";

import { renderInApp } from "../../../test/renderApp";
import BarChart from "./BarChart";
import DeltaBadge from "./DeltaBadge";
import DonutChart from "./DonutChart";
import Heatmap from "./Heatmap";
import LineChart from "./LineChart";

const POINTS = [
	{ label: "Mon", value: 10 },
	{ label: "Tue", value: 30 },
	{ label: "Wed", value: 20 },
];

const formatValue = (value) => `${value} orders`;

async function touchChart(locationX, locationY = 0) {
	const chart = await screen.findByRole("img", { name: "Orders" });
	await fireEvent(chart, "layout", { nativeEvent: { layout: { width: 300 } } });
	await fireEvent(chart, "responderGrant", { nativeEvent: { locationX, locationY } });
}

describe.each([
	["LineChart", LineChart],
	["BarChart", BarChart],
])("%s", (_, Chart) => {
	test("shows the value of the touched point", async () => {
		await renderInApp(
			<Chart label="Orders" data={POINTS} showYAxis={false} formatValue={formatValue} />,
		);

		await touchChart(160);

		expect(screen.getByText("30 orders")).toBeOnTheScreen();
	});

	test("shows a message when every value is zero", async () => {
		await renderInApp(<Chart label="Orders" data={[{ label: "Mon", value: 0 }]} />);

		expect(await screen.findByText("Nothing to show for these dates")).toBeOnTheScreen();
	});
});

test("LineChart joins a partial last point with a line of its own", async () => {
	const data = [...POINTS, { label: "Thu", value: 2, isPartial: true }];
	await renderInApp(<LineChart label="Orders" data={data} />);

	await touchChart(0);

	expect(screen.getByTestId("partial-segment")).toBeOnTheScreen();
});

test("Heatmap shows the value of the touched cell", async () => {
	await renderInApp(
		<Heatmap
			label="Orders"
			values={[
				[1, 2],
				[3, 4],
			]}
			rowLabels={["Mon", "Tue"]}
			columnLabels={["8", "9"]}
			formatValue={formatValue}
		/>,
	);

	await touchChart(60, 30);

	expect(screen.getByText("3 orders")).toBeOnTheScreen();
});

test("DonutChart lists each share", async () => {
	await renderInApp(<DonutChart label="Orders" totalLabel="Total" items={POINTS} />);

	expect(await screen.findByText("50%")).toBeOnTheScreen();
});

test.each([
	[1084, "+8.4%"],
	[500, "−50%"],
	[1000, "0%"],
])("DeltaBadge shows the change from 1000 to %i", async (current, expected) => {
	await renderInApp(<DeltaBadge current={current} previous={1000} />);

	expect(await screen.findByText(expected)).toBeOnTheScreen();
});
