import cacheStorage from "../services/device/cacheStorage";
import files from "../services/device/files";
import printing from "../services/device/printing";
import sharing from "../services/device/sharing";
import tokenStorage from "../services/device/tokenStorage";
import DatePicker from "./DatePicker";

/** The phone's own services. There is no `billing` or `push`, since neither has a vendor. */
export default { tokenStorage, cacheStorage, sharing, printing, files, DatePicker };
