import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useCartEditing from "../../hooks/useCartEditing";
import { useCheckoutStatus } from "../../hooks/useCheckout";
import useCompletedOrder from "../../hooks/useCompletedOrder";
import useLayout from "../../hooks/useLayout";
import useMenu from "../../hooks/useMenu";
import { spacing } from "../../styles/tokens";
import { buildPosMenu } from "../../utils/posMenu";
import MemberPickerSheet from "../members/MemberPickerSheet";
import UnresolvedCheckout from "../payment/UnresolvedCheckout";
import CartBar from "../pos/CartBar";
import CartPanel from "../pos/CartPanel";
import EmptyMenu from "../pos/EmptyMenu";
import HeldCartsSheet from "../pos/HeldCartsSheet";
import MenuGrid from "../pos/MenuGrid";
import OrderTypeBar from "../pos/OrderTypeBar";
import PosHeader from "../pos/PosHeader";
import TablePickerSheet from "../pos/TablePickerSheet";
import TakenPaymentNotice from "../pos/TakenPaymentNotice";
import Column from "../ui/Column";
import Header from "../ui/Header";
import QueryView from "../ui/QueryView";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import Skeleton from "../ui/Skeleton";

const SKELETON_HEIGHTS = [46, 40, 136, 136, 136];
const PANEL_WIDTH = { min: 300, max: 400, ratio: 0.36 };

export default function PosScreen({ navigation }) {
	const { t } = useTranslation("pos");
	const menuQuery = useMenu();

	const { isUnresolved } = useCheckoutStatus();
	useCompletedOrder((order) => navigation.navigate("Receipt", { order }));

	if (isUnresolved) {
		return <UnresolvedCheckout header={<Header title={t("title")} />} />;
	}
	if (menuQuery.data) {
		return <Counter menu={menuQuery.data} onRefresh={menuQuery.refetch} />;
	}

	return (
		<Screen wide header={<Header title={t("title")} />}>
			<QueryView query={menuQuery} skeleton={<Skeleton heights={SKELETON_HEIGHTS} />} />
		</Screen>
	);
}

/** Does not subscribe to the cart's lines: a tap re-renders one tile and the cart, not the grid. */
function Counter({ menu, onRefresh }) {
	const { width, isTablet } = useLayout();
	const { isSubmitting } = useCheckoutStatus();
	const { changeMember } = useCartEditing();
	const [search, setSearch] = useState(null);
	const [openSheet, setOpenSheet] = useState(null);
	const posMenu = useMemo(() => buildPosMenu(menu), [menu]);

	const panelWidth = Math.min(
		PANEL_WIDTH.max,
		Math.max(PANEL_WIDTH.min, width * PANEL_WIDTH.ratio),
	);
	const gridWidth = width - 2 * spacing.lg - (isTablet ? panelWidth + spacing.lg : 0);
	const closeSheet = () => setOpenSheet(null);
	const chooseTable = () => setOpenSheet("table");
	const chooseMember = () => setOpenSheet("member");
	const cartProps = { menu, onChooseTable: chooseTable, onChooseMember: chooseMember };

	return (
		<Screen wide scroll={false} contentStyle={isSubmitting && styles.locked}>
			<Row gap="lg" align="stretch" style={styles.body}>
				<Column fill>
					<PosHeader
						search={search}
						onChangeSearch={setSearch}
						onChooseMember={chooseMember}
						onShowHeldCarts={() => setOpenSheet("heldCarts")}
					>
						<OrderTypeBar onChooseTable={chooseTable} />
					</PosHeader>
					<TakenPaymentNotice />
					{posMenu.items.length > 0 ? (
						<MenuGrid posMenu={posMenu} search={search} width={gridWidth} onRefresh={onRefresh} />
					) : (
						<EmptyMenu hasCategories={menu.categories.length > 0} />
					)}
					{!isTablet && <CartBar {...cartProps} />}
				</Column>
				{isTablet && <CartPanel {...cartProps} width={panelWidth} />}
			</Row>
			{openSheet === "table" && <TablePickerSheet onClose={closeSheet} />}
			{openSheet === "heldCarts" && <HeldCartsSheet menu={menu} onClose={closeSheet} />}
			<MemberPickerSheet
				visible={openSheet === "member"}
				onSelect={changeMember}
				onClose={closeSheet}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({ body: { flex: 1 }, locked: { pointerEvents: "none" } });
