import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
	launchCameraAsync,
	launchImageLibraryAsync,
	requestCameraPermissionsAsync,
} from "expo-image-picker";

const MAX_SIDE_PIXELS = 1024;
const JPEG_QUALITY = 0.85;
const PICKER_OPTIONS = { mediaTypes: ["images"], allowsEditing: true, aspect: [1, 1] };
const TRANSPARENT_MIME_TYPES = ["image/png", "image/webp"];

async function resizePhoto({ uri, width, height, mimeType }) {
	const context = ImageManipulator.manipulate(uri);
	if (Math.max(width, height) > MAX_SIDE_PIXELS) {
		context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
	}
	const image = await context.renderAsync();
	const format = TRANSPARENT_MIME_TYPES.includes(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
	const result = await image.saveAsync({ format, compress: JPEG_QUALITY });
	return { uri: result.uri, name: `photo.${format}`, mimeType: `image/${format}` };
}

/**
 * Gets a photo from `source`, "camera" or "library", and shrinks it for upload. The system's
 * library picker needs no permission.
 * @returns {Promise<{file?: {uri: string, name: string, mimeType: string}, errorCode?: string}>}
 * Neither key when the user cancels.
 */
export default async function pickPhoto(source) {
	try {
		if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
			return { errorCode: "camera_denied" };
		}
		const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
		const { canceled, assets } = await launchPicker(PICKER_OPTIONS);
		return canceled ? {} : { file: await resizePhoto(assets[0]) };
	} catch {
		return { errorCode: source === "camera" ? "camera_failed" : "invalid_image" };
	}
}
