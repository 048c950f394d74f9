import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useCart, useCartActions } from "../../hooks/useCart";
import useCurrentStore from "../../hooks/useCurrentStore";
import useRoutes from "../../hooks/useRoutes";
import useTables from "../../hooks/useTables";
import { spacing } from "../../styles/tokens";
import { groupTablesByArea } from "../../utils/tables";
import ChoiceTile from "../ui/ChoiceTile";
import Column from "../ui/Column";
import EmptyState from "../ui/EmptyState";
import QueryView from "../ui/QueryView";
import Row from "../ui/Row";
import SectionLabel from "../ui/SectionLabel";
import Sheet from "../ui/Sheet";

/** Sets the cart's table. Occupied tables are shown, and cannot be chosen. */
export default function TablePickerSheet({ onClose }) {
	const { t } = useTranslation("pos");
	const { openRoute } = useRoutes();
	const { hasPermission } = useCurrentStore();
	const { editCart } = useCartActions();
	const selectedId = useCart((cart) => cart.table?.id);
	const query = useTables();

	function selectTable({ id, label }) {
		editCart((cart) => ({ ...cart, table: { id, label } }));
		onClose();
	}

	function openTables() {
		onClose();
		openRoute("Tables");
	}

	function renderTable(table) {
		return (
			<View key={table.id} style={styles.cell}>
				<ChoiceTile
					label={table.label}
					detail={
						table.occupiedOrderId ? t("table.occupied") : t("table.seats", { count: table.seats })
					}
					selected={table.id === selectedId}
					disabled={Boolean(table.occupiedOrderId)}
					onPress={() => selectTable(table)}
					style={styles.table}
				/>
			</View>
		);
	}

	function renderAreas(tables) {
		if (tables.length === 0) {
			const canAdd = hasPermission("manage_store");
			return (
				<EmptyState
					compact
					icon="restaurant-outline"
					title={t("table.emptyTitle")}
					message={canAdd ? t("table.emptyMessage") : t("table.emptyAskManager")}
					action={canAdd && { label: t("table.add"), icon: "add", onPress: openTables }}
				/>
			);
		}
		return groupTablesByArea(tables).map(({ area, tables: areaTables }) => (
			<Column key={area} gap="sm">
				{area ? <SectionLabel>{area}</SectionLabel> : null}
				<Row
					wrap
					gap="none"
					style={styles.grid}
					align="stretch"
					role="radiogroup"
					aria-label={area || t("table.label")}
				>
					{areaTables.map(renderTable)}
				</Row>
			</Column>
		));
	}

	return (
		<Sheet title={t("table.choose")} onClose={onClose}>
			<QueryView compact query={query}>
				{renderAreas}
			</QueryView>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	grid: { margin: -spacing.xs },
	cell: { minWidth: "33.3%", maxWidth: "100%", padding: spacing.xs },
	table: { flexGrow: 1, minHeight: 68 },
});
