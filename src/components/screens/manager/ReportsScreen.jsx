import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import useCurrentStore from "../../../hooks/useCurrentStore";
import useFormatters from "../../../hooks/useFormatters";
import useLayout from "../../../hooks/useLayout";
import { useRefreshReports } from "../../../hooks/useReport";
import { resolveRange } from "../../../utils/reportRanges";
import ExportSheet from "../../reports/ExportSheet";
import RangeControl from "../../reports/RangeControl";
import REPORT_TABS from "../../reports/reportTabs";
import StoreFilter from "../../reports/StoreFilter";
import ChipStrip from "../../ui/ChipStrip";
import Header from "../../ui/Header";
import IconButton from "../../ui/IconButton";
import Screen from "../../ui/Screen";

const RANGE_CONTROL_WIDTH = 340;
// From this window width, the range control fits beside the title and the store filter.
const INLINE_RANGE_MIN_WIDTH = 980;

/** The route's optional params are `tab`, `storeId`, and either `preset` or `from` and `to`. */
export default function ReportsScreen({ navigation, route: { params = {} } }) {
	const { t } = useTranslation("reports");
	const { brand, stores, hasPermission } = useCurrentStore();
	const { isCompact, isShort, hasTwoColumns, textScale, width } = useLayout();
	const isRangeInline = width / textScale >= INLINE_RANGE_MIN_WIDTH;
	const isRangeInBody = !isRangeInline && (isCompact || isShort);
	const refreshReports = useRefreshReports();
	const scrollRef = useRef(null);
	const [interval, setTrendInterval] = useState("day");
	const [isExportOpen, setIsExportOpen] = useState(false);
	const storeId = stores.find(({ id }) => id === params.storeId)?.id;
	const { formatDate, formatDateRange, getToday } = useFormatters(storeId);
	// Rendering again on focus moves the presets on to the current date.
	useIsFocused();

	const { preset, ...range } = resolveRange(params, getToday());
	const scope = { brandId: brand.id, storeId, ...range };
	const tabs = REPORT_TABS.filter(({ permission }) => !permission || hasPermission(permission));
	const tab = tabs.find(({ name }) => name === params.tab) ?? tabs[0];

	/** The last 7 or 30 days need no years, which would not fit on the line around New Year. */
	function describeRange() {
		return preset === "week" || preset === "month"
			? `${formatDate(range.from)} – ${formatDate(range.to)}`
			: formatDateRange(range.from, range.to);
	}

	function selectTab(name) {
		navigation.setParams({ tab: name });
		scrollRef.current?.scrollTo({ y: 0, animated: false });
	}

	function selectRange(selection) {
		navigation.setParams({ preset: undefined, from: undefined, to: undefined, ...selection });
	}

	const storeFilter = stores.length > 1 && (
		<StoreFilter
			storeId={storeId}
			onChange={(id) => navigation.setParams({ storeId: id ?? undefined })}
		/>
	);
	const rangeControl = (
		<RangeControl
			preset={preset}
			range={range}
			onChange={selectRange}
			style={isRangeInline && { width: RANGE_CONTROL_WIDTH * textScale }}
		/>
	);
	const header = (
		<>
			<Header
				icon="stats-chart-outline"
				title={t("common:tabs.Reports")}
				subtitle={describeRange()}
				actions={
					<>
						{isRangeInline && rangeControl}
						{!isCompact && storeFilter}
						<IconButton
							icon="share-outline"
							label={t("export.title")}
							onPress={() => setIsExportOpen(true)}
						/>
					</>
				}
			/>
			{!isRangeInline && !isRangeInBody && rangeControl}
			<ChipStrip
				label={t("tabsLabel")}
				options={tabs.map(({ name }) => ({ value: name, label: t(`tabs.${name}`) }))}
				value={tab.name}
				onChange={selectTab}
			/>
		</>
	);

	return (
		<Screen wide={hasTwoColumns} header={header} scrollRef={scrollRef} onRefresh={refreshReports}>
			{isRangeInBody && rangeControl}
			{isCompact && storeFilter}
			<tab.Component scope={scope} interval={interval} onIntervalChange={setTrendInterval} />
			{isExportOpen && (
				<ExportSheet
					tabName={tab.name}
					params={{ ...scope, interval }}
					onClose={() => setIsExportOpen(false)}
				/>
			)}
		</Screen>
	);
}
