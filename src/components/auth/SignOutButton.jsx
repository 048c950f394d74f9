import { useTranslation } from "react-i18next";

import { useSignOut } from "../../hooks/useAuth";
import Button from "../ui/Button";

/** The way out of the screens that a user sees before entering a store. */
export default function SignOutButton() {
	const { t } = useTranslation();
	const signOut = useSignOut();

	return <Button variant="ghost" label={t("actions.signOut")} onPress={signOut.mutate} />;
}
