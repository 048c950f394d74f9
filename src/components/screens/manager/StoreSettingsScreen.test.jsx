import { fireEvent, screen } from "@testing-library/react-native";

import { api, getRequestBodies } from "../../../../test/api";
import { BRAND_ID, buildStore, STORE_ID } from "../../../../test/factories";
import { BAKERY, DRINKS, mockMenu } from "../../../../test/menuApi";
import { renderApp } from "../../../../test/renderApp";

const STORE_URL = `/stores/${STORE_ID}`;

async function openSection(title, options) {
	const { user } = await renderApp({ route: "StoreSettings", ...options });
	await user.press(await screen.findByText(title));
	return {
		fill: async (label, text) => user.paste(await screen.findByLabelText(label), text),
		press: async (role, name) => user.press(await screen.findByRole(role, { name })),
	};
}

async function saveChanges(press) {
	await press("button", "Save");
	await screen.findByText("Settings saved");
	return getRequestBodies("patch", STORE_URL)[0];
}

beforeEach(() => {
	mockMenu([]);
	api.onPatch(STORE_URL).reply(200, buildStore());
	api.onGet("/time-zones").reply(200, { items: ["America/New_York", "Europe/Madrid"] });
	api.onGet("/currencies").reply(200, { items: [{ code: "USD", name: "US Dollar" }] });
});

test("the details are saved with another time zone", async () => {
	const { fill, press } = await openSection("Store details");

	await fill("Contact line", "555 0100");
	await press("button", /^Time zone/);
	await press("radio", "Europe/Madrid");

	expect(await saveChanges(press)).toEqual({
		name: "Harbor Street",
		contactLine: "555 0100",
		timezone: "Europe/Madrid",
	});
});

test("one day's opening hours are copied to the week", async () => {
	const { press } = await openSection("Opening hours");

	await press("switch", "Monday");
	await press("button", "Use on every day");
	await press("switch", "Sunday");

	const { openingHours } = await saveChanges(press);
	expect(openingHours).toHaveLength(6);
	expect(openingHours.at(-1)).toEqual({ day: "saturday", start: "08:00", end: "18:00" });
});

test("a period start that would overlap another period is refused", async () => {
	const { press } = await openSection("Time periods");

	await press("button", /^Lunch starts/);
	await fireEvent(screen.getByTestId("date-picker"), "select", "15:00");

	expect(screen.getByText(/after 6:00\sAM and before 2:00\sPM/)).toBeOnTheScreen();
	expect(await saveChanges(press)).toEqual({ periods: buildStore().periods });
});

test("the last payment method cannot be saved as off", async () => {
	const { press } = await openSection("Payment methods", { store: { paymentMethods: ["cash"] } });

	await press("switch", "Cash");
	await press("button", "Save");

	expect(await screen.findByText("Keep at least one payment method on")).toBeOnTheScreen();
});

test("a blank category rate is dropped and a zero rate is kept", async () => {
	const store = { taxMode: "inclusive", taxRate: "21", categoryTaxRates: { [DRINKS.id]: "10" } };
	const { fill, press } = await openSection("Tax", { store });

	await fill("Drinks rate", "");
	await fill("Bakery rate", "0");

	expect((await saveChanges(press)).categoryTaxRates).toEqual({ [BAKERY.id]: "0" });
});

test("turning tax off keeps the stored rates", async () => {
	const { press } = await openSection("Tax", { store: { taxMode: "exclusive", taxRate: "8" } });

	await press("radio", "No tax");

	expect(await saveChanges(press)).toEqual({ taxMode: "none", taxId: "" });
});

test("tips are saved with their percentages in order", async () => {
	const { press } = await openSection("Tips");

	await press("switch", "Offer tips at payment");
	await press("checkbox", "5%");

	expect(await saveChanges(press)).toEqual({ tipsEnabled: true, tipPercentages: [5, 10, 15, 20] });
});

test("the currency is disabled after the first order", async () => {
	api.onGet(`/brands/${BRAND_ID}`).reply(200, { currencyLocked: true });

	await openSection("Brand and currency");

	expect(await screen.findByText(/can't change after the first order/)).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: /^Currency/ })).toBeDisabled();
});

test("a manager sees the currency and cannot change it or add a store", async () => {
	await renderApp({ role: "manager", route: "StoreSettings" });

	expect(await screen.findByText(/· USD$/)).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: /Brand and currency|Add a store/ })).toBeNull();
});

test("a new store defaults to the current time zone", async () => {
	const url = `/brands/${BRAND_ID}/stores`;
	api.onPost(url).reply(201, buildStore({ id: "store-2", name: "Old Town" }));
	const { fill, press } = await openSection("Add a store");

	await fill("Store name", "Old Town");
	await press("button", "Add store");

	await screen.findByText("Old Town added");
	expect(getRequestBodies("post", url)).toEqual([
		{ name: "Old Town", timezone: "America/New_York" },
	]);
});
