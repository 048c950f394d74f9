import { useFocusEffect } from "@react-navigation/native";
import { memo, useCallback, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import useCartEditing from "../../hooks/useCartEditing";
import { useCheckoutStatus } from "../../hooks/useCheckout";
import useLayout from "../../hooks/useLayout";
import { spacing } from "../../styles/tokens";
import { buildPosMenu } from "../../utils/posMenu";
import MemberPickerSheet from "../members/MemberPickerSheet";
import Column from "../ui/Column";
import Row from "../ui/Row";
import Screen from "../ui/Screen";
import CartBar from "./CartBar";
import CartPanel from "./CartPanel";
import CategoryStrip from "./CategoryStrip";
import EmptyMenu from "./EmptyMenu";
import HeldCartsSheet from "./HeldCartsSheet";
import MenuGrid from "./MenuGrid";
import OrderTypeBar from "./OrderTypeBar";
import PosHeader from "./PosHeader";
import TablePickerSheet from "./TablePickerSheet";
import TakenPaymentNotice from "./TakenPaymentNotice";

const PANEL_WIDTH = { min: 300, max: 400, ratio: 0.36 };

function calculatePanelWidth(windowWidth) {
	return Math.min(PANEL_WIDTH.max, Math.max(PANEL_WIDTH.min, windowWidth * PANEL_WIDTH.ratio));
}

/**
 * The menu and the cart of POS. It does not subscribe to the cart's lines, so a tap re-renders one
 * tile and the cart, not the grid. In a short window, the cart panel holds the order type.
 */
function Counter({ menu, onRefresh }) {
	const { width, isShort, isTablet } = useLayout();
	const insets = useSafeAreaInsets();
	const { isSubmitting } = useCheckoutStatus();
	const { changeMember } = useCartEditing();
	const [search, setSearch] = useState(null);
	const [chosenCategoryId, setChosenCategoryId] = useState(null);
	const [openSheet, setOpenSheet] = useState(null);
	const { categories, items } = useMemo(() => buildPosMenu(menu), [menu]);
	// A search hides the order type and most of the menu, so it must not outlast its sale.
	useFocusEffect(useCallback(() => () => setSearch(null), []));

	const hasCategory = search === null && categories.some(({ id }) => id === chosenCategoryId);
	const categoryId = hasCategory ? chosenCategoryId : null;
	const hasCartPanel = isTablet || isShort;
	const panelWidth = calculatePanelWidth(width);
	const contentWidth = width - insets.left - insets.right - 2 * spacing.lg;
	const gridWidth = hasCartPanel ? contentWidth - panelWidth - spacing.lg : contentWidth;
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
						{!isShort && <OrderTypeBar onChooseTable={chooseTable} />}
						<CategoryStrip
							categories={categories}
							value={categoryId}
							onChange={setChosenCategoryId}
						/>
					</PosHeader>
					<TakenPaymentNotice />
					{items.length > 0 ? (
						<MenuGrid
							menuItems={items}
							categoryId={categoryId}
							search={search ?? ""}
							width={gridWidth}
							onRefresh={onRefresh}
						/>
					) : (
						<EmptyMenu hasCategories={menu.categories.length > 0} />
					)}
					{!hasCartPanel && <CartBar {...cartProps} />}
				</Column>
				{hasCartPanel && <CartPanel {...cartProps} width={panelWidth} />}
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

export default memo(Counter);

const styles = StyleSheet.create({ body: { flex: 1 }, locked: { pointerEvents: "none" } });
