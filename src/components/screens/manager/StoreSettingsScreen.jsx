import { useState } from "react";
import { useTranslation } from "react-i18next";

import useCurrentStore from "../../../hooks/useCurrentStore";
import useStoreSummaries from "../../../hooks/useStoreSummaries";
import BrandSheet from "../../stores/BrandSheet";
import OpeningHoursSheet from "../../stores/OpeningHoursSheet";
import PaymentMethodsSheet from "../../stores/PaymentMethodsSheet";
import PeriodsSheet from "../../stores/PeriodsSheet";
import StoreDetailsSheet from "../../stores/StoreDetailsSheet";
import TaxSheet from "../../stores/TaxSheet";
import TipsSheet from "../../stores/TipsSheet";
import Header from "../../ui/Header";
import ListRow from "../../ui/ListRow";
import RowGroup from "../../ui/RowGroup";
import Screen from "../../ui/Screen";

const SECTIONS = {
	details: { Sheet: StoreDetailsSheet, icon: "storefront-outline", tone: "primary" },
	hours: { Sheet: OpeningHoursSheet, icon: "time-outline", tone: "info" },
	periods: { Sheet: PeriodsSheet, icon: "partly-sunny-outline", tone: "accent" },
	payments: { Sheet: PaymentMethodsSheet, icon: "card-outline", tone: "success" },
	tax: { Sheet: TaxSheet, icon: "receipt-outline", tone: "info" },
	tips: { Sheet: TipsSheet, icon: "heart-outline", tone: "danger" },
	brand: { Sheet: BrandSheet, icon: "business-outline", tone: "accent" },
	add: { icon: "add", tone: "primary" },
};

export default function StoreSettingsScreen({ navigation }) {
	const { t } = useTranslation("stores");
	const { store, hasPermission } = useCurrentStore();
	const summaries = useStoreSummaries();
	const [openSectionName, setOpenSectionName] = useState(null);
	const OpenSheet = SECTIONS[openSectionName]?.Sheet;
	const canManageBrand = hasPermission("manage_brand");

	function getRowProps(name) {
		const { icon, tone } = SECTIONS[name];
		const onPress = () => setOpenSectionName(name);
		return { icon, tone, title: t(`${name}.title`), subtitle: summaries[name], onPress };
	}

	return (
		<Screen header={<Header title={t("title")} subtitle={store.name} />}>
			<RowGroup title={t("groups.store")}>
				<ListRow {...getRowProps("details")} />
				<ListRow {...getRowProps("hours")} />
				<ListRow {...getRowProps("periods")} />
			</RowGroup>
			<RowGroup title={t("groups.checkout")}>
				<ListRow {...getRowProps("payments")} />
				<ListRow {...getRowProps("tax")} />
				<ListRow {...getRowProps("tips")} />
			</RowGroup>
			{canManageBrand ? (
				<RowGroup title={t("groups.brand")}>
					<ListRow {...getRowProps("brand")} />
					<ListRow {...getRowProps("add")} onPress={() => navigation.navigate("AddStore")} />
				</RowGroup>
			) : (
				<RowGroup title={t("groups.brand")}>
					<ListRow {...getRowProps("brand")} onPress={undefined} />
				</RowGroup>
			)}
			{OpenSheet && <OpenSheet store={store} onClose={() => setOpenSectionName(null)} />}
		</Screen>
	);
}
