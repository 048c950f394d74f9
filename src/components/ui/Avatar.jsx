import { View } from "react-native";

import { getInitials } from "../../utils/text";
import IconTile from "./IconTile";

/** The initials of `name` in a circle. Decorative: show the name beside it. */
export default function Avatar({ name, tone = "accent", size = 44 }) {
	const initials = getInitials(name);
	return (
		<View aria-hidden>
			<IconTile
				round
				icon={initials ? undefined : "person-outline"}
				text={initials}
				tone={tone}
				size={size}
			/>
		</View>
	);
}
