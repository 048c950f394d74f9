import cacheStorage from "./cacheStorage";

const KEY = "ambertill.cache";

afterEach(() => cacheStorage.removeItem(KEY));

test("a key that was never written reads as null", async () => {
	expect(await cacheStorage.getItem(KEY)).toBeNull();
});

test("a write replaces a longer value", async () => {
	await cacheStorage.setItem(KEY, '{"name":"Café con leche"}');

	await cacheStorage.setItem(KEY, '{"name":"Té"}');

	expect(await cacheStorage.getItem(KEY)).toBe('{"name":"Té"}');
});

test("a removed key reads as null", async () => {
	await cacheStorage.setItem(KEY, "{}");

	await cacheStorage.removeItem(KEY);

	expect(await cacheStorage.getItem(KEY)).toBeNull();
});
