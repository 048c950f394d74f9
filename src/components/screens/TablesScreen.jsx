import { useState } from "react";
import { useTranslation } from "react-i18next";

import useCurrentStore from "../../hooks/useCurrentStore";
import useIsOnline from "../../hooks/useIsOnline";
import useRoutes from "../../hooks/useRoutes";
import useTables from "../../hooks/useTables";
import { countFreeTables, groupTablesByArea } from "../../utils/tables";
import TableArea from "../tables/TableArea";
import TableSheet from "../tables/TableSheet";
import Button from "../ui/Button";
import Column from "../ui/Column";
import EmptyState from "../ui/EmptyState";
import Header from "../ui/Header";
import IconButton from "../ui/IconButton";
import QueryView from "../ui/QueryView";
import Screen from "../ui/Screen";
import Skeleton from "../ui/Skeleton";

export default function TablesScreen() {
	const { t } = useTranslation("tables");
	const { openRoute } = useRoutes();
	const { hasPermission } = useCurrentStore();
	const isOnline = useIsOnline();
	const query = useTables();
	const [isEditing, setIsEditing] = useState(false);
	// `{ table }` while the sheet is open; `table` is undefined for a new one.
	const [sheet, setSheet] = useState(null);
	const tables = query.data ?? [];
	const hasTables = tables.length > 0;
	const canManage = hasPermission("manage_store");
	const addAction = {
		icon: "add",
		label: t("add"),
		disabled: !isOnline,
		onPress: () => setSheet({}),
	};

	function getPressHandler(table) {
		if (table.occupiedOrderId && !isEditing) {
			return () => openRoute("OrderDetail", { orderId: table.occupiedOrderId });
		}
		return canManage ? () => setSheet({ table }) : undefined;
	}

	function renderTables() {
		if (!hasTables) {
			return (
				<EmptyState
					icon="grid-outline"
					title={t("empty.title")}
					message={t(canManage ? "empty.message" : "empty.staffMessage")}
					action={canManage && addAction}
				/>
			);
		}
		return (
			<Column gap="xl">
				{groupTablesByArea(tables).map((group) => (
					<TableArea
						key={group.area}
						{...group}
						showHeading={tables.some(({ area }) => area)}
						isEditing={isEditing}
						getPressHandler={getPressHandler}
					/>
				))}
			</Column>
		);
	}

	return (
		<Screen
			onRefresh={query.refetch}
			header={
				<Header
					title={t("title")}
					subtitle={
						hasTables && t("freeCount", { count: countFreeTables(tables), total: tables.length })
					}
					actions={
						canManage &&
						hasTables && (
							<IconButton
								icon={isEditing ? "checkmark" : "create-outline"}
								label={t(isEditing ? "common:actions.done" : "editAll")}
								active={isEditing}
								onPress={() => setIsEditing(!isEditing)}
							/>
						)
					}
				/>
			}
			footer={canManage && hasTables && <Button {...addAction} />}
		>
			<QueryView query={query} skeleton={<Skeleton count={4} height={104} />}>
				{renderTables}
			</QueryView>
			{sheet && <TableSheet table={sheet.table} tables={tables} onClose={() => setSheet(null)} />}
		</Screen>
	);
}
