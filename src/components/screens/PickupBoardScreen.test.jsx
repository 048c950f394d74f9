import { screen, within } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";
import { NavigationBar } from "expo-navigation-bar";

import { mockOrders } from "../../../test/api";
import { buildOrder } from "../../../test/factories";
import { advanceOrder, getTimeAgo } from "../../../test/kitchen";
import { pollNow, renderApp, setOnline } from "../../../test/renderApp";
import { recordServerTime } from "../../services/serverClock";
import { THEMES } from "../../styles/themes";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-navigation-bar", () => ({ NavigationBar: jest.fn(() => null) }));
jest.useFakeTimers();

const listNumbers = (column) =>
	within(screen.getByLabelText(column))
		.queryAllByText(/\d/)
		.map(({ props }) => props.children);

const buildReadyOrder = (pickupNumber, minutes) =>
	buildOrder({ pickupNumber, status: "completed", completedAt: getTimeAgo({ minutes }) });

async function renderBoard(orders) {
	mockOrders(orders);
	const result = await renderApp({ role: "kitchen", route: "PickupBoard" });
	await screen.findByLabelText("Ready");
	return result;
}

test("splits orders into Preparing, oldest first, and Ready, newest first", async () => {
	await renderBoard([
		buildReadyOrder(1, 11),
		buildReadyOrder(2, 8),
		buildReadyOrder(3, 2),
		buildOrder({ pickupNumber: 4, status: "in_progress" }),
		buildOrder({ pickupNumber: 5, status: "cancelled" }),
		buildOrder({ pickupNumber: 6 }),
	]);

	expect([listNumbers("Preparing"), listNumbers("Ready")]).toEqual([
		[4, 6],
		[3, 2],
	]);
});

test("highlights only a number that has just become Ready", async () => {
	const order = buildOrder({ pickupNumber: 2 });
	await renderBoard([buildReadyOrder(1, 3), order]);

	mockOrders([advanceOrder(order, "completed")]);
	await pollNow();

	const highlight = { backgroundColor: THEMES.dark.tones.success.fill };
	expect((await within(screen.getByLabelText("Ready")).findByText("2")).parent).toHaveStyle(
		highlight,
	);
	expect(screen.getByText("1").parent).not.toHaveStyle(highlight);
});

test("drops a Ready number after ten minutes even while offline", async () => {
	await renderBoard([buildReadyOrder(1, 3)]);

	recordServerTime(getTimeAgo({ minutes: -7 }));
	await setOnline(false);

	expect(await screen.findByText("Your number appears here when it's ready")).toBeOnTheScreen();
	expect(screen.getByText(/^Not updating/)).toBeOnTheScreen();
});

test("keeps the display awake and hides the navigation bar", async () => {
	await renderBoard([]);

	expect(useKeepAwake).toHaveBeenCalled();
	expect(NavigationBar.mock.calls.map(([props]) => props)).toContainEqual({ hidden: true });
});

test("has a way out", async () => {
	const { user } = await renderBoard([]);

	await user.press(screen.getByRole("button", { name: "Close the pickup board" }));

	expect(await screen.findByText("Open the kitchen queue")).toBeOnTheScreen();
});
