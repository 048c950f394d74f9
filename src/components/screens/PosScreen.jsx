import { useTranslation } from "react-i18next";

import { useCheckoutStatus } from "../../hooks/useCheckout";
import useCompletedOrder from "../../hooks/useCompletedOrder";
import useLayout from "../../hooks/useLayout";
import useMenu from "../../hooks/useMenu";
import UnresolvedCheckout from "../payment/UnresolvedCheckout";
import Counter from "../pos/Counter";
import Header from "../ui/Header";
import QueryView from "../ui/QueryView";
import Screen from "../ui/Screen";
import Skeleton from "../ui/Skeleton";

const SKELETON_TILE_SIZE = 136;

export default function PosScreen({ navigation }) {
	const { t } = useTranslation("pos");
	const { width } = useLayout();
	const menuQuery = useMenu();
	const { isUnresolved } = useCheckoutStatus();
	useCompletedOrder((order) => navigation.navigate("Receipt", { order }));

	const header = <Header title={t("title")} />;
	if (isUnresolved) {
		return <UnresolvedCheckout header={header} />;
	}
	if (menuQuery.data) {
		return <Counter menu={menuQuery.data} onRefresh={menuQuery.refetch} />;
	}
	return (
		<Screen wide header={header}>
			<QueryView
				query={menuQuery}
				skeleton={
					<Skeleton
						count={4}
						height={SKELETON_TILE_SIZE}
						columnCount={Math.round(width / SKELETON_TILE_SIZE)}
					/>
				}
			/>
		</Screen>
	);
}
