import { act, fireEvent, screen } from "@testing-library/react-native";

import createFakeBilling from "../../../../dev/billing.fake";
import { getButton } from "../../../../test/queries";
import { renderApp } from "../../../../test/renderApp";

jest.useFakeTimers();

async function renderPlan(options) {
	const billing = createFakeBilling({ delayMs: 0, ...options });
	const { user } = await renderApp({ route: "Plan", services: { billing } });
	await screen.findByText("Current plan");
	return { user, billing };
}

test("a purchase changes the current plan", async () => {
	const { user } = await renderPlan();

	await user.press(getButton("Choose Growth"));

	expect(await screen.findByText(/Your new plan is active/)).toBeOnTheScreen();
	expect(getButton("Choose Starter")).toBeOnTheScreen();
});

test("a cancelled purchase changes nothing", async () => {
	const { user } = await renderPlan({ outcome: "cancelled" });

	await user.press(getButton("Choose Growth"));

	expect(await screen.findByText(/^Purchase cancelled/)).toBeOnTheScreen();
	expect(getButton("Choose Growth")).toBeEnabled();
});

test("a failed purchase can be retried", async () => {
	const { user, billing } = await renderPlan({ outcome: "failure" });
	await user.press(getButton("Choose Growth"));
	await screen.findByText("The purchase didn't go through.");
	billing.configure({ outcome: "success" });

	await user.press(getButton("Retry"));

	expect(await screen.findByText(/Your new plan is active/)).toBeOnTheScreen();
});

test("a slow purchase says so, and blocks a second one", async () => {
	await renderPlan({ delayMs: 60_000 });

	await fireEvent.press(getButton("Choose Growth"));
	await act(() => jest.advanceTimersByTimeAsync(7000));

	expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();
	expect(getButton("Choose Growth")).toBeDisabled();
	expect(getButton("Restore purchases")).toBeDisabled();
});

test.each([
	["growth", "Your purchase was restored."],
	[null, "No earlier purchase was found."],
])(
	"restoring with the earlier purchase %s reports the result",
	async (restorablePlanId, expectedText) => {
		const { user } = await renderPlan({ restorablePlanId });

		await user.press(getButton("Restore purchases"));

		expect(await screen.findByText(expectedText)).toBeOnTheScreen();
	},
);

test("More has no Plan without a billing service", async () => {
	await renderApp({ route: "More" });

	expect(await screen.findByRole("button", { name: "Account" })).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: "Plan" })).toBeNull();
});
