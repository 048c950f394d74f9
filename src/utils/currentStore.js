/** Finds `storeId` among the memberships of `user`. A user's only store needs no selection. */
export function resolveCurrentStore(user, storeId) {
	const choices = (user?.memberships ?? []).flatMap((membership) =>
		membership.stores.map((store) => ({ membership, store })),
	);
	const choice =
		choices.length === 1 ? choices[0] : choices.find(({ store }) => store.id === storeId);
	const membership = choice?.membership;

	return {
		user,
		brand: membership?.brand ?? null,
		store: choice?.store ?? null,
		stores: membership?.stores ?? [],
		role: membership?.role ?? null,
		hasPermission: (name) => membership?.permissions.includes(name) ?? false,
	};
}
