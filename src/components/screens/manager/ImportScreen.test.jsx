import { screen, waitFor } from "@testing-library/react-native";

import { api } from "../../../../test/api";
import { BRAND_ID } from "../../../../test/factories";
import { buildImport, IMPORT_ID } from "../../../../test/importFactories";
import { renderApp, setOnline } from "../../../../test/renderApp";

const IMPORTS_PATH = `/brands/${BRAND_ID}/imports`;
const FILE = { uri: "file:///sales.csv", name: "sales.csv", mimeType: "text/csv", size: 900 };

async function renderImportScreen(history = []) {
	api.onGet(IMPORTS_PATH).reply(200, { items: history, nextCursor: null });
	const app = await renderApp({ role: "owner", route: "Import", params: { kind: "sales" } });
	await screen.findByText(history.length ? history[0].fileName : "No imports yet");
	return app;
}

async function chooseFile({ user, services }, file) {
	services.files.pickDocument.mockResolvedValue(file);
	await user.press(screen.getByRole("button", { name: "Choose a file" }));
}

test("a chosen file opens its preview, and leaving discards it", async () => {
	api.onPost(IMPORTS_PATH).reply(201, buildImport());
	const app = await renderImportScreen();

	await chooseFile(app, FILE);
	expect(await screen.findByText("$17.25")).toBeOnTheScreen();
	await app.user.press(screen.getByRole("button", { name: "Back" }));

	await waitFor(() => expect(api.history.delete[0].url).toBe(`/imports/${IMPORT_ID}`));
});

test("a refused file shows its cause", async () => {
	const fields = { file: { code: "malformed_csv", params: { row: 7 } } };
	api.onPost(IMPORTS_PATH).reply(422, { code: "validation_failed", fields });

	await chooseFile(await renderImportScreen(), FILE);

	expect(await screen.findByText(/Row 7 has a stray or unclosed/)).toBeOnTheScreen();
});

test("a file past the size limit is not uploaded", async () => {
	await chooseFile(await renderImportScreen(), { ...FILE, size: 101 * 1024 * 1024 });

	expect(await screen.findByText(/larger than 100 MB/)).toBeOnTheScreen();
	expect(api.history.post).toEqual([]);
});

test("no file can be chosen offline", async () => {
	await renderImportScreen();

	await setOnline(false);

	expect(screen.getByRole("button", { name: "Choose a file" })).toBeDisabled();
});

test("the history shows each import's status", async () => {
	await renderImportScreen([buildImport({ status: "undone" })]);

	expect(screen.getByText(/Undone/)).toBeOnTheScreen();
});

test("the menu export opens the share sheet", async () => {
	const { user, services } = await renderImportScreen();

	await user.press(screen.getByRole("button", { name: /Export menu/ }));

	await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
	expect(services.files.downloadFile.mock.calls[0][0].url).toContain("/menu-export");
});
