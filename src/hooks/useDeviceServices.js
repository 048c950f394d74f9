import { createContext, use } from "react";

export const DeviceServicesContext = createContext(null);

/**
 * Returns the services that the entry point passed to `App`: `tokenStorage`, `cacheStorage`,
 * `sharing`, `printing`, `files` and `DatePicker`, plus `billing` and `push` when a vendor exists.
 */
export default function useDeviceServices() {
	return use(DeviceServicesContext);
}
