import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import useTheme from "../../hooks/useTheme";
import { resolveApiUrl } from "../../services/apiClient";
import { getCategoryTone } from "../../styles/colors";
import { getInitials } from "../../utils/text";
import Text from "../ui/Text";

/**
 * The photo of `item`, `{name, photoUrl, categoryId}`, or its initials, on its category's colour.
 * It is a square of `size` unless `style` sets the width. Decorative: show the name beside it.
 */
export default function ItemImage({ item, size = 44, style }) {
	const theme = useTheme();
	const [failedUrl, setFailedUrl] = useState(null);
	const { color, tint } = getCategoryTone(theme, item.categoryId);
	const hasPhoto = Boolean(item.photoUrl) && item.photoUrl !== failedUrl;
	const frameStyle = {
		width: size,
		height: size,
		borderRadius: Math.min(size * 0.28, theme.radius.control),
		backgroundColor: tint,
	};

	return (
		<View aria-hidden style={[styles.frame, frameStyle, style]}>
			{hasPhoto ? (
				<Image
					source={resolveApiUrl(item.photoUrl)}
					recyclingKey={item.photoUrl}
					accessibilityLabel=""
					contentFit="cover"
					onError={() => setFailedUrl(item.photoUrl)}
					style={StyleSheet.absoluteFill}
				/>
			) : (
				<Text
					weight="display"
					size={Math.min(size * 0.36, 32)}
					color={color}
					maxFontSizeMultiplier={1}
				>
					{getInitials(item.name)}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
