import { useTranslation } from "react-i18next";

import useImageShare from "../../hooks/useImageShare";
import usePrinting from "../../hooks/usePrinting";
import { useShift } from "../../hooks/useShifts";
import useStoreFormat from "../../hooks/useStoreFormat";
import { buildShiftReport } from "../../utils/printing/documents";
import DocumentTicket from "../receipt/DocumentTicket";
import ShareAndPrintButtons from "../receipt/ShareAndPrintButtons";
import ShiftHighlights from "../shifts/ShiftHighlights";
import EmptyState from "../ui/EmptyState";
import Header from "../ui/Header";
import QueryView from "../ui/QueryView";
import Screen from "../ui/Screen";
import Skeleton from "../ui/Skeleton";
import SplitColumns from "../ui/SplitColumns";

const SKELETON_HEIGHTS = [116, 72, 360];

export default function ShiftSummaryScreen({ route }) {
	const { t } = useTranslation("shifts");
	const query = useShift(route.params.shiftId);
	const shift = query.data;
	const { store, format } = useStoreFormat(shift?.storeId);
	const { viewRef, shareImage, isSharing } = useImageShare();
	const { printShiftReport } = usePrinting(shift?.storeId);
	const title = shift ? t("reportNumber", { number: shift.number }) : t("reportTitle");

	function renderReport() {
		return shift.report ? (
			<SplitColumns
				secondary={
					<DocumentTicket ref={viewRef} document={buildShiftReport(shift, store, format)} />
				}
			>
				<ShiftHighlights shift={shift} format={format} />
			</SplitColumns>
		) : (
			<EmptyState
				icon="lock-open-outline"
				title={t("summary.stillOpenTitle")}
				message={t("summary.stillOpenMessage")}
			/>
		);
	}

	return (
		<Screen
			header={
				<Header title={title} subtitle={shift?.closedAt && format.formatDateTime(shift.closedAt)} />
			}
			footer={
				shift?.report && (
					<ShareAndPrintButtons
						isSharing={isSharing}
						onShare={() => shareImage(title)}
						onPrint={() => printShiftReport(shift)}
					/>
				)
			}
		>
			<QueryView query={query} skeleton={<Skeleton heights={SKELETON_HEIGHTS} />}>
				{renderReport}
			</QueryView>
		</Screen>
	);
}
