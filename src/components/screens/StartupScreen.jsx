import SignOutButton from "../auth/SignOutButton";
import ErrorState from "../ui/ErrorState";
import Screen from "../ui/Screen";
import Skeleton from "../ui/Skeleton";

const HOME_SKELETON_HEIGHTS = [48, 200, 72, 52, 88];

/** Shown while a signed-in device has no cached account: loading, or the error with Retry. */
export default function StartupScreen({ error, onRetry }) {
	if (!error) {
		return (
			<Screen>
				<Skeleton heights={HOME_SKELETON_HEIGHTS} />
			</Screen>
		);
	}
	return (
		<Screen footer={<SignOutButton />}>
			<ErrorState error={error} onRetry={onRetry} />
		</Screen>
	);
}
