import {
	createContext,
	Fragment,
	use,
	useId,
	useImperativeHandle,
	useLayoutEffect,
	useState,
} from "react";

export { View as BottomSheetView } from "react-native";

const SetContentsContext = createContext(null);

/** Renders the open sheets after `children`, as the library's portal does and its own mock does not. */
export function BottomSheetModalProvider({ children }) {
	const [contentsById, setContentsById] = useState({});

	return (
		<SetContentsContext value={setContentsById}>
			{children}
			{Object.entries(contentsById).map(([id, content]) => (
				<Fragment key={id}>{content}</Fragment>
			))}
		</SetContentsContext>
	);
}

export function BottomSheetModal({ ref, children }) {
	const id = useId();
	const setContentsById = use(SetContentsContext);

	useImperativeHandle(ref, () => ({ present: () => {} }));

	useLayoutEffect(() => {
		setContentsById((contents) => ({ ...contents, [id]: children }));
		return () => setContentsById((contents) => ({ ...contents, [id]: null }));
	}, [id, children, setContentsById]);

	return null;
}
