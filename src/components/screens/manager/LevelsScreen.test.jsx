import { screen } from "@testing-library/react-native";

import { api, getRequestBodies } from "../../../../test/api";
import { BRAND_ID } from "../../../../test/factories";
import { mockLevels } from "../../../../test/loyaltyFactories";
import { renderApp } from "../../../../test/renderApp";

const LEVELS_URL = `/brands/${BRAND_ID}/levels`;

beforeEach(mockLevels);

test("a level shows its threshold, multiplier and member count", async () => {
	await renderApp({ route: "Levels" });

	expect(await screen.findByText("From $500.00 spent")).toBeOnTheScreen();
	expect(screen.getByText("×1.5 points")).toBeOnTheScreen();
	expect(screen.getByText("1 member")).toBeOnTheScreen();
});

test("a new level is sent with minor units and a decimal string", async () => {
	api.onPost(LEVELS_URL).reply(201, {});
	const { user } = await renderApp({ route: "Levels" });

	await user.press(await screen.findByRole("button", { name: "New level" }));
	await user.paste(await screen.findByLabelText("Name"), "Silver");
	await user.paste(screen.getByLabelText("Total spend to reach it"), "150");
	await user.paste(screen.getByLabelText("Points multiplier"), "1.15");
	await user.press(screen.getByRole("button", { name: "Save" }));

	await screen.findByText("Level saved");
	expect(getRequestBodies("post", LEVELS_URL)).toEqual([
		{ name: "Silver", minSpend: 15_000, pointsMultiplier: "1.15" },
	]);
});

test("the base level can only be renamed", async () => {
	const { user } = await renderApp({ route: "Levels" });

	await user.press(await screen.findByRole("button", { name: "Edit Base" }));

	expect(await screen.findByLabelText("Name")).toBeOnTheScreen();
	expect(screen.queryByLabelText("Points multiplier")).toBeNull();
	expect(screen.queryByRole("button", { name: "Delete level" })).toBeNull();
});
