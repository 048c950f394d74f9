import { useState } from "react";
import { useTranslation } from "react-i18next";

import useCurrentStore from "../../hooks/useCurrentStore";
import useIsOnline from "../../hooks/useIsOnline";
import { useClosedShifts, useCurrentShift } from "../../hooks/useShifts";
import CashMovementSheet from "../shifts/CashMovementSheet";
import ClosedShiftRow from "../shifts/ClosedShiftRow";
import CloseShiftSheet from "../shifts/CloseShiftSheet";
import CurrentShiftCard from "../shifts/CurrentShiftCard";
import OpenShiftSheet from "../shifts/OpenShiftSheet";
import Button from "../ui/Button";
import Card from "../ui/Card";
import EmptyState from "../ui/EmptyState";
import Header from "../ui/Header";
import PagedList from "../ui/PagedList";
import QueryView from "../ui/QueryView";
import Screen from "../ui/Screen";
import SectionLabel from "../ui/SectionLabel";
import Skeleton from "../ui/Skeleton";
import Text from "../ui/Text";

const SKELETON_HEIGHTS = [200, 68, 68];

function NoShiftCard() {
	const { t } = useTranslation("shifts");
	return (
		<Card>
			<EmptyState
				compact
				icon="cash-outline"
				title={t("current.noneTitle")}
				message={t("current.noneMessage")}
			/>
		</Card>
	);
}

export default function ShiftScreen({ navigation }) {
	const { t } = useTranslation("shifts");
	const { store } = useCurrentStore();
	const isOnline = useIsOnline();
	const current = useCurrentShift(store.id);
	const history = useClosedShifts(store.id);
	// `{ name, shift, kind }`. A sheet keeps the shift that it opened for, whatever a refetch brings.
	const [sheet, setSheet] = useState(null);
	const shift = current.data;
	const closeSheet = () => setSheet(null);
	const openSummary = ({ id }) => navigation.navigate("ShiftSummary", { shiftId: id });

	const listHeader = (
		<>
			{shift ? (
				<CurrentShiftCard
					shift={shift}
					onRecordMovement={(kind) => setSheet({ name: "movement", shift, kind })}
				/>
			) : (
				<NoShiftCard />
			)}
			<SectionLabel>{t("history.title")}</SectionLabel>
		</>
	);

	const footer = shift !== undefined && (
		<Button
			icon={shift ? "lock-closed-outline" : "lock-open-outline"}
			label={t(shift ? "close.action" : "open.action")}
			disabled={!isOnline}
			onPress={() => setSheet({ name: shift ? "close" : "open", shift })}
		/>
	);

	return (
		<Screen
			scroll={false}
			header={<Header title={t("title")} subtitle={store.name} />}
			footer={footer}
		>
			<QueryView query={current} skeleton={<Skeleton heights={SKELETON_HEIGHTS} />}>
				{() => (
					<PagedList
						query={{
							...history,
							refetch: () => Promise.all([current.refetch(), history.refetch()]),
						}}
						header={listHeader}
						renderItem={({ item }) => (
							<ClosedShiftRow shift={item} onPress={() => openSummary(item)} />
						)}
						empty={<Text tone="secondary">{t("history.emptyMessage")}</Text>}
					/>
				)}
			</QueryView>
			{sheet?.name === "open" && (
				<OpenShiftSheet
					previousOpeningCash={history.data?.pages[0].items[0]?.openingCash}
					onClose={closeSheet}
				/>
			)}
			{sheet?.name === "movement" && (
				<CashMovementSheet shift={sheet.shift} kind={sheet.kind} onClose={closeSheet} />
			)}
			{sheet?.name === "close" && (
				<CloseShiftSheet shift={sheet.shift} onShiftClosed={openSummary} onClose={closeSheet} />
			)}
		</Screen>
	);
}
