import { useLayoutEffect, useRef } from "react";

/**
 * Returns a ref for a list, which scrolls to its top whenever the primitive `resetKey` changes.
 * Unlike a new React key, this lets the list recycle its rows.
 */
export default function useScrollReset(resetKey) {
	const listRef = useRef(null);

	useLayoutEffect(() => {
		listRef.current?.scrollToOffset({ offset: 0, animated: false });
	}, [resetKey]);

	return listRef;
}
