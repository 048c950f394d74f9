import { Image } from "expo-image";

import Row from "./Row";
import Text from "./Text";

const MARK = require("../../../assets/logo.png");
const APP_NAME = "Ambertill";

/** The Ambertill mark, `size` points high, with the wordmark beside it unless `markOnly`. */
export default function Logo({ size = 48, markOnly = false, style }) {
	return (
		<Row accessible role="img" aria-label={APP_NAME} style={style}>
			<Image source={MARK} accessibilityLabel="" style={{ width: size, height: size }} />
			{!markOnly && (
				<Text variant="display" size={size * 0.68}>
					{APP_NAME}
				</Text>
			)}
		</Row>
	);
}
