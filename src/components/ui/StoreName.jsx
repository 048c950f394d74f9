import Text from "./Text";

const LONG_NAME_LENGTH = 28;
const LONG_NAME_SCALE = 0.7;

/** A store's `name` in the display font. A long name is set below `size`, so that it fits whole. */
export default function StoreName({ name, size, ...textProps }) {
	const scale = name.length > LONG_NAME_LENGTH ? LONG_NAME_SCALE : 1;

	return (
		<Text variant="display" size={size * scale} {...textProps}>
			{name}
		</Text>
	);
}
