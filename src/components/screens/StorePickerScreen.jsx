import { useTranslation } from "react-i18next";

import { useCurrentUser } from "../../hooks/useAuth";
import useCurrentStore from "../../hooks/useCurrentStore";
import useRoutes from "../../hooks/useRoutes";
import useSessionStore from "../../stores/useSessionStore";
import SignOutButton from "../auth/SignOutButton";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Header from "../ui/Header";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";
import Screen from "../ui/Screen";

export default function StorePickerScreen() {
	const { t } = useTranslation("auth");
	const { user, store: currentStore } = useCurrentStore();
	const { refetch } = useCurrentUser();
	const { canOpen, openRoute } = useRoutes();
	const selectStore = useSessionStore((state) => state.selectStore);
	const memberships = user.memberships.filter(({ stores }) => stores.length > 0);

	function openStore(storeId) {
		if (storeId === currentStore?.id) {
			openRoute("Home");
		} else {
			selectStore(storeId);
		}
	}

	return (
		<Screen
			header={
				<Header icon="storefront-outline" title={t("storePicker.title")} subtitle={user.email} />
			}
			footer={currentStore ? null : <SignOutButton />}
			onRefresh={refetch}
		>
			{memberships.map(({ brand, role, stores }) => (
				<RowGroup
					key={brand.id}
					title={brand.name}
					accessory={<Badge label={t(`common:role.${role}`)} />}
				>
					{stores.map((store) => (
						<ListRow
							key={store.id}
							icon={store.id === currentStore?.id ? "checkmark" : "storefront-outline"}
							tone={store.id === currentStore?.id ? "success" : "primary"}
							title={store.name}
							subtitle={
								store.id === currentStore?.id ? t("storePicker.current") : store.contactLine
							}
							onPress={() => openStore(store.id)}
						/>
					))}
				</RowGroup>
			))}
			{memberships.length === 0 && (
				<EmptyState
					icon="storefront-outline"
					title={t("storePicker.emptyTitle")}
					message={t("storePicker.emptyMessage")}
					action={{ label: t("common:actions.retry"), onPress: refetch }}
				/>
			)}
			{canOpen("AddStore") && (
				<Button
					variant="secondary"
					icon="add"
					label={t("storePicker.addStore")}
					onPress={() => openRoute("AddStore")}
				/>
			)}
			<Button
				variant="ghost"
				label={t("haveInvitation")}
				onPress={() => openRoute("AcceptInvitation")}
			/>
		</Screen>
	);
}
