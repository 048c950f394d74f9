import { act, screen, waitFor } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";

import createFakePush from "../../../dev/push.fake";
import { mockOrders } from "../../../test/api";
import { buildOrder } from "../../../test/factories";
import { advanceOrder, renderKitchen } from "../../../test/kitchen";
import { pollNow } from "../../../test/renderApp";

jest.mock("expo-haptics");
jest.useFakeTimers();

const { play } = jest.requireMock("expo-audio").useAudioPlayer();

const countAlerts = () => ({
	sounds: play.mock.calls.length,
	haptics: notificationAsync.mock.calls.length,
});

async function receiveOrders(orders, expectedFilterName) {
	mockOrders(orders);
	await pollNow();
	await screen.findByRole("radio", { name: expectedFilterName });
}

beforeEach(() => jest.clearAllMocks());

test("a new order plays a sound and a haptic", async () => {
	await renderKitchen([]);

	await receiveOrders([buildOrder()], "All 1");

	await waitFor(() => expect(countAlerts()).toEqual({ sounds: 1, haptics: 1 }));
});

test("opening the queue and starting an order play nothing", async () => {
	const order = buildOrder();
	await renderKitchen([order]);

	await receiveOrders([advanceOrder(order, "in_progress")], "In progress 1");

	expect(countAlerts()).toEqual({ sounds: 0, haptics: 0 });
});

test("a new order plays nothing while muted", async () => {
	const { user } = await renderKitchen([]);
	await user.press(screen.getByRole("button", { name: "Mute new-order alerts" }));

	await receiveOrders([buildOrder()], "All 1");

	expect(countAlerts()).toEqual({ sounds: 0, haptics: 0 });
});

test("a shown order's cancellation is announced until it is dismissed", async () => {
	const order = buildOrder({ pickupNumber: 7 });
	const { user } = await renderKitchen([order]);

	await receiveOrders([advanceOrder(order, "cancelled", { cancelReason: "Left" })], "All 0");
	expect(screen.getByText("Order 7 was cancelled")).toBeOnTheScreen();
	expect(screen.getByText("Don't make it. Reason: Left")).toBeOnTheScreen();

	await user.press(screen.getByRole("button", { name: "Got it" }));
	expect(screen.queryByText("Order 7 was cancelled")).toBeNull();
});

test("an order that was never shown is cancelled without a notice", async () => {
	await renderKitchen([]);

	await receiveOrders(
		[buildOrder({ status: "cancelled" }), buildOrder({ pickupNumber: 2 })],
		"All 1",
	);

	expect(screen.queryByText(/was cancelled/)).toBeNull();
});

describe("push", () => {
	async function renderWithPush(permission) {
		const push = createFakePush({ permission });
		await push.requestPermission();
		await renderKitchen([], { services: { push } });
		mockOrders([buildOrder()]);
		return push;
	}

	test("a message refreshes the queue before the next poll", async () => {
		const push = await renderWithPush("granted");

		push.emit();
		await act(() => jest.advanceTimersByTimeAsync(100));

		expect(screen.getByRole("radio", { name: "All 1" })).toBeOnTheScreen();
	});

	test("with the permission denied, the queue still polls", async () => {
		await renderWithPush("denied");

		await act(() => jest.advanceTimersByTimeAsync(5100));

		expect(screen.getByRole("radio", { name: "All 1" })).toBeOnTheScreen();
	});
});
