import useDestructiveAction from "../../hooks/useDestructiveAction";
import useIsOnline from "../../hooks/useIsOnline";
import IconButton from "./IconButton";

/** Runs `mutation` after a confirmation. `actionOptions` are those of `useDestructiveAction`. */
export default function DeleteButton({ label, disabled = false, mutation, ...actionOptions }) {
	const isOnline = useIsOnline();
	const confirmDelete = useDestructiveAction(mutation, actionOptions);

	return (
		<IconButton
			icon="trash-outline"
			tone="danger"
			label={label}
			loading={mutation.isPending}
			disabled={disabled || !isOnline}
			onPress={confirmDelete}
		/>
	);
}
