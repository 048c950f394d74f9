import { screen } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";

import { api, getRequestBodies } from "../../../../test/api";
import { BRAND_ID, buildMenuItem } from "../../../../test/factories";
import { buildFieldErrorReply, DRINKS, mockMenu } from "../../../../test/menuApi";
import { renderApp } from "../../../../test/renderApp";

jest.mock("expo-image-picker", () => ({
	launchImageLibraryAsync: jest.fn(),
	requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
	ImageManipulator: { manipulate: jest.fn() },
	SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));

const ITEMS_URL = `/brands/${BRAND_ID}/menu-items`;
const latte = buildMenuItem();
const mocha = buildMenuItem({
	name: "Mocha",
	options: [{ group: "Size", choice: "Large", priceDelta: 100 }],
	optionGroups: [{ name: "Size", minSelections: 1, maxSelections: 1 }],
});
const LATTE_URL = `/menu-items/${latte.id}`;

async function renderEditor(item) {
	const { user } = await renderApp({ route: "MenuItemEditor", params: { itemId: item?.id } });
	await screen.findByLabelText("Name");
	return {
		fill: (label, text) => user.paste(screen.getByLabelText(label), text),
		press: async (name) => user.press(await screen.findByRole("button", { name })),
		user,
	};
}

/** Makes the library return a 12-megapixel photo, and returns the manipulator's `resize`. */
function mockLibraryPhoto() {
	const asset = { uri: "file:///original.jpg", width: 3000, height: 4000, mimeType: "image/jpeg" };
	const image = { saveAsync: async () => ({ uri: "file:///resized.jpg" }) };
	const resize = jest.fn();
	launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [asset] });
	ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => image });
	return resize;
}

beforeEach(() => {
	mockMenu([latte, mocha]);
	api.onPost(ITEMS_URL).reply(201, latte);
	api.onPatch(LATTE_URL).reply(200, latte);
});

test("a new item is sent with its option group", async () => {
	const { fill, press } = await renderEditor();
	await fill("Name", "Chai");
	await fill("Price", "4,50");

	await press(/Add option group/);
	await fill("Group name", "Milk");
	await fill("Choice 1", "Oat");
	await fill("Price change 1", "0.60");
	await press("Add choice");
	await fill("Choice 2", "Whole");
	await press("Increase Minimum");
	await press("Done");
	await press("Save");

	await screen.findByText("Item saved");
	expect(getRequestBodies("post", ITEMS_URL)).toEqual([
		{
			name: "Chai",
			categoryId: DRINKS.id,
			price: 450,
			cost: 0,
			listed: true,
			featured: false,
			optionGroups: [{ name: "Milk", minSelections: 1, maxSelections: 1 }],
			options: [
				{ group: "Milk", choice: "Oat", priceDelta: 60 },
				{ group: "Milk", choice: "Whole", priceDelta: 0 },
			],
		},
	]);
});

test("an edit sends only the changed fields", async () => {
	const { user, press } = await renderEditor(latte);

	await user.press(screen.getByRole("switch", { name: "Listed" }));
	await press("Save");

	await screen.findByText("Item saved");
	expect(getRequestBodies("patch", LATTE_URL)).toEqual([{ listed: false }]);
});

test("an option group is copied from another item", async () => {
	const { user, press } = await renderEditor(latte);

	await press("Copy from another item");
	await user.press(screen.getByRole("radio", { name: /Size/ }));
	await press("Save");

	await screen.findByText("Item saved");
	const { options, optionGroups } = mocha;
	expect(getRequestBodies("patch", LATTE_URL)).toEqual([{ options, optionGroups }]);
});

test("bad input is reported at its fields and stays in them", async () => {
	const { fill, press } = await renderEditor();
	await fill("Name", "x".repeat(61));
	await fill("Price", "100000");

	await press("Save");

	expect(await screen.findByText("Use at most 60 characters")).toBeOnTheScreen();
	expect(screen.getByText("Must be at most $99,999.99")).toBeOnTheScreen();
	expect(screen.getByLabelText("Name")).toHaveDisplayValue("x".repeat(61));
	expect(api.history.post).toEqual([]);
});

test("a picked photo is resized and uploaded", async () => {
	const resize = mockLibraryPhoto();
	api.onPut(`${LATTE_URL}/photo`).reply(200, latte);
	const { press } = await renderEditor(latte);

	await press("Choose photo");
	await screen.findByRole("button", { name: "Remove photo" });
	await press("Save");

	await screen.findByText("Item saved");
	expect(resize).toHaveBeenCalledWith({ height: 1024 });
	expect(api.history.put).toHaveLength(1);
});

test("a refused photo leaves the new item saved, and a retry does not create it again", async () => {
	mockLibraryPhoto();
	api.onPut(`${LATTE_URL}/photo`).reply(...buildFieldErrorReply("file", "invalid_image"));
	const { fill, press } = await renderEditor();
	await fill("Name", "Latte");
	await fill("Price", "4.50");
	await press("Choose photo");
	await screen.findByRole("button", { name: "Remove photo" });

	await press("Save");
	expect(await screen.findByText(/isn't a photo we can read/)).toBeOnTheScreen();
	api.onPut(`${LATTE_URL}/photo`).reply(200, latte);
	await press("Save");

	await screen.findByText("Item saved");
	expect(getRequestBodies("post", ITEMS_URL)).toHaveLength(1);
	expect(api.history.put).toHaveLength(2);
});

test("with the camera denied, the item saves without a photo", async () => {
	requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
	const { press } = await renderEditor(latte);

	await press("Take photo");
	expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();
	await press("Save");

	expect(await screen.findByText("Item saved")).toBeOnTheScreen();
	expect(api.history.put).toEqual([]);
});

test("duplicating opens the copy", async () => {
	const copy = buildMenuItem({ name: "Latte (copy)" });
	api.onPost(`${LATTE_URL}/duplicate`).reply(201, copy);
	const { press } = await renderEditor(latte);
	mockMenu([latte, copy]);

	await press("Duplicate item");

	expect(await screen.findByDisplayValue("Latte (copy)")).toBeOnTheScreen();
});

test("leaving with edits asks first", async () => {
	const { fill, press } = await renderEditor(latte);
	await fill("Price", "5");

	await press("Back");

	expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
