import { createContext, use } from "react";

import { resolveCurrentStore } from "../utils/currentStore";

export const CurrentStoreContext = createContext(resolveCurrentStore(null, null));

/**
 * Returns `{ user, brand, store, stores, role, hasPermission(name) }`; `stores` are those of
 * `brand` that the user may access. `brand` and `store` are null only outside a store's routes.
 */
export default function useCurrentStore() {
	return use(CurrentStoreContext);
}
