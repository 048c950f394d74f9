import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";

import useIdempotentMutation from "./useIdempotentMutation";

/** Mutates twice, the first time ending as `settleFirst` does, and returns both keys. */
async function getKeys(settleFirst) {
	const mutationFn = jest.fn().mockImplementationOnce(settleFirst).mockResolvedValue({});
	const client = new QueryClient();
	const { result } = await renderHook(() => useIdempotentMutation({ mutationFn }), {
		wrapper: ({ children }) => (
			<QueryClientProvider client={client}>{children}</QueryClientProvider>
		),
	});
	await act(() => result.current.mutateAsync({ amount: 100 }).catch(() => {}));
	await act(() => result.current.mutateAsync({ amount: 100 }));
	return mutationFn.mock.calls.map(([, key]) => key);
}

test("a retry after a timeout sends the same key", async () => {
	const [firstKey, secondKey] = await getKeys(() => Promise.reject({ code: "timeout" }));

	expect(secondKey).toBe(firstKey);
});

test("a mutation after a success sends a new key", async () => {
	const [firstKey, secondKey] = await getKeys(() => Promise.resolve({}));

	expect(secondKey).not.toBe(firstKey);
});

test("a key that the server has recorded is replaced", async () => {
	const [firstKey, secondKey] = await getKeys(() =>
		Promise.reject({ code: "idempotency_key_reused" }),
	);

	expect(secondKey).not.toBe(firstKey);
});
