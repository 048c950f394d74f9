import Constants from "expo-constants";
import { useTranslation } from "react-i18next";

import useCurrentStore from "../../hooks/useCurrentStore";
import useRoutes from "../../hooks/useRoutes";
import { joinDetails } from "../../utils/text";
import Header from "../ui/Header";
import ListRow from "../ui/ListRow";
import RowGroup from "../ui/RowGroup";
import Screen from "../ui/Screen";
import SplitColumns from "../ui/SplitColumns";
import Text from "../ui/Text";

const GROUPS = ["service", "loyalty", "store", "business", "account"];

export default function MoreScreen() {
	const { t } = useTranslation("home");
	const { user, brand, store, role } = useCurrentStore();
	const { stackRoutes, openRoute } = useRoutes();
	const groups = GROUPS.map((name) => ({
		name,
		routes: stackRoutes.filter(({ more }) => more?.group === name),
	})).filter(({ routes }) => routes.length > 0);
	const splitIndex = Math.floor(groups.length / 2);

	function renderGroup({ name, routes }) {
		return (
			<RowGroup key={name} title={t(`more.groups.${name}`)}>
				{routes.map((route) => (
					<ListRow
						key={route.name}
						icon={route.more.icon}
						tone={route.more.tone}
						title={t(route.more.labelKey)}
						onPress={() => openRoute(route.name)}
					/>
				))}
			</RowGroup>
		);
	}

	return (
		<Screen
			header={
				<Header
					icon="apps-outline"
					title={t("common:tabs.More")}
					subtitle={joinDetails(user.name, t(`common:role.${role}`))}
				/>
			}
		>
			<ListRow
				card
				icon="storefront-outline"
				title={store.name}
				subtitle={joinDetails(brand.name, t("switchStore"))}
				onPress={() => openRoute("StorePicker")}
			/>
			<SplitColumns testID="more-entries" secondary={groups.slice(splitIndex).map(renderGroup)}>
				{groups.slice(0, splitIndex).map(renderGroup)}
			</SplitColumns>
			<Text variant="caption" tone="secondary" align="center">
				{t("more.version", { version: Constants.expoConfig?.version })}
			</Text>
		</Screen>
	);
}
