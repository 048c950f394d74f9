import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSignOut } from "../../hooks/useAuth";
import useCurrentStore from "../../hooks/useCurrentStore";
import useDeviceServices from "../../hooks/useDeviceServices";
import { confirmAction } from "../../stores/useDialogStore";
import ChangePasswordSheet from "../account/ChangePasswordSheet";
import NotificationsRow from "../account/NotificationsRow";
import PreferencesCard from "../account/PreferencesCard";
import Avatar from "../ui/Avatar";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Header from "../ui/Header";
import ListRow from "../ui/ListRow";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import Text from "../ui/Text";

export default function AccountScreen({ navigation }) {
	const { t } = useTranslation("account");
	const { user } = useCurrentStore();
	const { push } = useDeviceServices();
	const signOut = useSignOut();
	const [isChangingPassword, setIsChangingPassword] = useState(false);

	async function confirmSignOut() {
		const isConfirmed = await confirmAction({
			title: t("signOut.title"),
			message: t("signOut.message"),
			confirmLabel: t("common:actions.signOut"),
			destructive: true,
		});
		if (isConfirmed) {
			signOut.mutate();
		}
	}

	function openForgotPassword() {
		setIsChangingPassword(false);
		navigation.navigate("ForgotPassword", { email: user.email });
	}

	return (
		<Screen header={<Header title={t("title")} />}>
			<Card>
				<Row gap="md">
					<Avatar name={user.name} tone="primary" size={56} />
					<Column fill gap="none">
						<Text variant="display" size={20}>
							{user.name}
						</Text>
						<Text variant="caption" tone="secondary">
							{user.email}
						</Text>
					</Column>
				</Row>
			</Card>
			<PreferencesCard />
			{push && <NotificationsRow />}
			<ListRow
				card
				icon="lock-closed-outline"
				tone="accent"
				title={t("change.title")}
				onPress={() => setIsChangingPassword(true)}
			/>
			<Button
				variant="danger"
				icon="log-out-outline"
				label={t("common:actions.signOut")}
				onPress={confirmSignOut}
			/>
			{isChangingPassword && (
				<ChangePasswordSheet
					onForgotPassword={openForgotPassword}
					onClose={() => setIsChangingPassword(false)}
				/>
			)}
		</Screen>
	);
}
