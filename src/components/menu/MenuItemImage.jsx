import useMenu from "../../hooks/useMenu";
import ItemImage from "./ItemImage";

/** The picture of the menu item `id`, or the initials of `name` when the menu lacks it. */
export default function MenuItemImage({ id, name, size = 36 }) {
	const item = useMenu().data?.items.find((menuItem) => menuItem.id === id);
	return <ItemImage item={item ?? { name }} size={size} />;
}
