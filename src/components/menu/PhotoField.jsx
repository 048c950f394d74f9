import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import pickPhoto from "../../services/photoPicker";
import useTheme from "../../hooks/useTheme";
import { radius, sizes } from "../../styles/tokens";
import Button from "../ui/Button";
import Column from "../ui/Column";
import Field from "../ui/Field";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import Touchable from "../ui/Touchable";
import ItemImage from "./ItemImage";

const PREVIEW_SIZE = 96;

function Preview({ photo, item }) {
	if (photo.file) {
		return <Image source={photo.file.uri} accessibilityLabel="" style={styles.preview} />;
	}
	if (photo.url || item.name.trim()) {
		return <ItemImage item={{ ...item, photoUrl: photo.url }} size={PREVIEW_SIZE} />;
	}
	return (
		<IconTile icon="image-outline" tone="neutral" size={PREVIEW_SIZE} style={styles.preview} />
	);
}

/**
 * `value` is `{ url, file }`: the saved photo's URL, or a picked file that is not uploaded yet.
 * `item` is `{ name, categoryId }`, for the initials. `onError` receives the field error code of
 * each pick, which is undefined when it had no error.
 */
export default function PhotoField({ item, value, error, onChange, onError }) {
	const { t } = useTranslation("menu");
	const { colors } = useTheme();

	async function choosePhoto(source) {
		const { file, errorCode } = await pickPhoto(source);
		onError(errorCode);
		if (file) {
			onChange({ url: null, file });
		}
	}

	return (
		<Field error={error}>
			<Row gap="md" align="flex-start">
				<View>
					<Preview photo={value} item={item} />
					{Boolean(value.url ?? value.file) && (
						<Touchable
							aria-label={t("photo.remove")}
							onPress={() => onChange({ url: null, file: null })}
							style={styles.remove}
						>
							<IconTile
								round
								icon="trash-outline"
								tone="danger"
								size={30}
								style={{ backgroundColor: colors.elevated }}
							/>
						</Touchable>
					)}
				</View>
				<Column gap="sm" fill>
					<Button
						variant="secondary"
						size="small"
						icon="camera-outline"
						label={t("photo.take")}
						onPress={() => choosePhoto("camera")}
					/>
					<Button
						variant="secondary"
						size="small"
						icon="images-outline"
						label={t("photo.choose")}
						onPress={() => choosePhoto("library")}
					/>
				</Column>
			</Row>
		</Field>
	);
}

const styles = StyleSheet.create({
	preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radius.control },
	remove: {
		position: "absolute",
		right: 0,
		bottom: 0,
		width: sizes.touchTarget,
		height: sizes.touchTarget,
		alignItems: "flex-end",
		justifyContent: "flex-end",
		padding: 4,
	},
});
