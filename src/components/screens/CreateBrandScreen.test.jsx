import { screen } from "@testing-library/react-native";

import { api, getRequestBodies } from "../../../test/api";
import { buildUser } from "../../../test/factories";
import { renderApp } from "../../../test/renderApp";

jest.mock("expo-localization", () => {
	const locales = [{ languageCode: "en", languageTag: "en-IE", currencyCode: "EUR" }];
	return {
		getLocales: () => locales,
		useLocales: () => locales,
		getCalendars: () => [{ timeZone: "Europe/Dublin" }],
	};
});

async function fillForm() {
	api.onGet("/currencies").reply(200, { items: [{ code: "EUR", name: "Euro", exponent: 2 }] });
	api.onGet("/time-zones").reply(200, { items: ["Europe/Dublin"] });
	const { user } = await renderApp({ currentUser: buildUser({ memberships: [] }) });
	await screen.findByRole("button", { name: "Currency, Euro (EUR)" });
	await user.paste(screen.getByLabelText("Brand name"), "Harbor Coffee");
	await user.paste(screen.getByLabelText("Store name"), "Harbor Street");
	api.onGet("/auth/me").reply(200, buildUser());
	return user;
}

test("the brand takes the phone's currency and time zone, and opens on Home", async () => {
	api.onPost("/brands").reply(201, {});
	const user = await fillForm();

	await user.press(screen.getByRole("button", { name: "Create brand" }));

	await screen.findByText("Revenue today");
	expect(getRequestBodies("post", "/brands")).toEqual([
		{
			name: "Harbor Coffee",
			currency: "EUR",
			store: { name: "Harbor Street", timezone: "Europe/Dublin" },
		},
	]);
});

test("a brand whose response was lost is opened, not offered for a second attempt", async () => {
	api.onPost("/brands").timeout();
	const user = await fillForm();

	await user.press(screen.getByRole("button", { name: "Create brand" }));

	expect(await screen.findByText("Revenue today")).toBeOnTheScreen();
});
