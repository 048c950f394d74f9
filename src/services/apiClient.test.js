import { api } from "../../test/api";
import useSessionStore from "../stores/useSessionStore";
import apiClient from "./apiClient";
import { getServerNow } from "./serverClock";

beforeEach(() => useSessionStore.getState().startSession("token-1"));

test("a request carries the bearer token and a 15 s timeout", async () => {
	api.onGet("/resource").reply(200, {});

	await apiClient.get("/resource");

	expect(api.history.get[0]).toMatchObject({
		timeout: 15_000,
		headers: { Authorization: "Bearer token-1" },
	});
});

test("a 401 ends the session", async () => {
	api.onGet("/resource").reply(401, { code: "unauthorized" });

	await expect(apiClient.get("/resource")).rejects.toMatchObject({ status: 401 });

	expect(useSessionStore.getState().token).toBeNull();
});

test("a late 401 for a previous token keeps the new session", async () => {
	api.onGet("/resource").reply(() => {
		useSessionStore.getState().startSession("token-2");
		return [401, { code: "unauthorized" }];
	});

	await expect(apiClient.get("/resource")).rejects.toMatchObject({ status: 401 });

	expect(useSessionStore.getState().token).toBe("token-2");
});

test("a proxy's error page becomes a server error with an unknown outcome", async () => {
	api.onPost("/resource").reply(502, "<html>Bad Gateway</html>");

	const error = await apiClient.post("/resource").catch((reason) => reason);

	expect([error.code, error.isOutcomeUnknown]).toEqual(["internal_error", true]);
});

test("the clock follows the server when the phone is one day ahead", async () => {
	const deviceClock = jest.spyOn(Date, "now").mockReturnValue(Date.parse("2026-03-11T12:00:00Z"));
	api.onGet("/resource").reply(200, {}, { "x-server-time": "2026-03-10T12:00:00+00:00" });

	await apiClient.get("/resource");
	const serverNow = getServerNow();
	deviceClock.mockRestore();

	expect(serverNow).toBe(Date.parse("2026-03-10T12:00:00Z"));
});
