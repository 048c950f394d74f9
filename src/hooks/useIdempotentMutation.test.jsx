import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

import { recordServerTime } from "../services/serverClock";
import useIdempotentMutation from "./useIdempotentMutation";

const TIMEOUT = { code: "timeout" };

/** Mounts a form. Returns `send(error)`, which fails with `error` if given and returns its key. */
async function mountForm(keyScope = "refund:order-1") {
	const mutationFn = jest.fn(async ({ error }) => error && Promise.reject(error));
	const client = new QueryClient();
	const { result } = await renderHook(() => useIdempotentMutation({ keyScope, mutationFn }), {
		wrapper: ({ children }) => (
			<QueryClientProvider client={client}>{children}</QueryClientProvider>
		),
	});
	return async function send(error) {
		await act(() => result.current.mutateAsync({ error }).catch(() => {}));
		return mutationFn.mock.lastCall[1];
	};
}

function advanceOneHour() {
	recordServerTime(new Date(Date.now() + 3_600_000).toISOString());
}

test("an open form keeps the key of a timed-out request, however late the retry", async () => {
	const send = await mountForm();
	const firstKey = await send(TIMEOUT);
	advanceOneHour();

	expect(await send()).toBe(firstKey);
});

test("a mutation after a success sends a new key", async () => {
	const send = await mountForm();
	const firstKey = await send();

	expect(await send()).not.toBe(firstKey);
});

test("a key that the server has recorded is replaced", async () => {
	const send = await mountForm();
	const firstKey = await send({ code: "idempotency_key_reused" });

	expect(await send()).not.toBe(firstKey);
});

describe("a form that opens after a timeout", () => {
	let firstKey;

	beforeEach(async () => {
		const send = await mountForm();
		firstKey = await send(TIMEOUT);
	});

	test("sends the same key", async () => {
		const send = await mountForm();

		expect(await send()).toBe(firstKey);
	});

	test("sends a new key for another scope", async () => {
		const send = await mountForm("refund:order-2");

		expect(await send()).not.toBe(firstKey);
	});

	test("sends a new key an hour later", async () => {
		advanceOneHour();
		const send = await mountForm();

		expect(await send()).not.toBe(firstKey);
	});
});
