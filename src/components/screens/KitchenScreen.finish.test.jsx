import { act, fireEvent } from "@testing-library/react-native";
import { AppState } from "react-native";

import { getRequestBodies } from "../../../test/api";
import { buildOrder } from "../../../test/factories";
import { mockStatusChange, renderKitchen } from "../../../test/kitchen";
import { getButton } from "../../../test/queries";

jest.useFakeTimers();

const FINISH_BODY = { status: "completed", expectedStatus: "in_progress" };

describe("Finish", () => {
	let url;

	const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

	beforeEach(async () => {
		const order = buildOrder({ status: "in_progress" });
		url = mockStatusChange(order);
		AppState.addEventListener.mockClear();
		await renderKitchen([order]);
		await fireEvent.press(getButton("Finish order 1"));
	});

	test("is sent after three seconds, and not before", async () => {
		await advanceTime(2900);
		const earlyBodies = getRequestBodies("post", url);
		await advanceTime(200);

		expect(earlyBodies).toEqual([]);
		expect(getRequestBodies("post", url)).toEqual([FINISH_BODY]);
	});

	test("is never sent after Undo", async () => {
		await fireEvent.press(getButton("Undo finishing order 1"));
		await advanceTime(4000);

		expect(getRequestBodies("post", url)).toEqual([]);
		expect(getButton("Finish order 1")).toBeEnabled();
	});

	test("is sent at once on leaving the screen", async () => {
		await fireEvent.press(getButton("Pickup board"));
		await advanceTime(100);

		expect(getRequestBodies("post", url)).toEqual([FINISH_BODY]);
	});

	test("is sent at once, and only once, on leaving the foreground", async () => {
		const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
		await act(async () => listeners.forEach((listener) => listener("background")));
		await advanceTime(100);
		const earlyBodies = getRequestBodies("post", url);
		await advanceTime(4000);

		expect([earlyBodies, getRequestBodies("post", url)]).toEqual([[FINISH_BODY], [FINISH_BODY]]);
	});
});
