import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useLevels } from "../../hooks/useLevels";
import useLoyaltyFormatters from "../../hooks/useLoyaltyFormatters";
import { hasFirstVisitRange, SEGMENTS } from "../../utils/memberRules";
import { joinDetails } from "../../utils/text";
import Chip from "../ui/Chip";
import ListSheet from "../ui/ListSheet";
import Row from "../ui/Row";

/** `filters` is `{levelId, segment, from, to}`, where undefined means all. */
export default function MemberFilters({ filters, onChange }) {
	const { t } = useTranslation("members");
	const { formatDateRange, formatMemberCount } = useLoyaltyFormatters();
	const { data: levels = [] } = useLevels();

	return (
		<Row wrap>
			<FilterChip
				title={t("filters.level")}
				allLabel={t("filters.allLevels")}
				options={levels.map(({ id, name, memberCount }) => ({
					value: id,
					label: name,
					detail: formatMemberCount(memberCount),
				}))}
				value={filters.levelId}
				onChange={(levelId) => onChange({ ...filters, levelId })}
			/>
			<FilterChip
				title={t("filters.segment")}
				allLabel={t("filters.allSegments")}
				options={SEGMENTS.map((segment) => ({
					value: segment,
					label: t(`segments.${segment}`),
					detail: t(`segmentRules.${segment}`),
				}))}
				value={filters.segment}
				onChange={(segment) => onChange({ levelId: filters.levelId, segment })}
				detail={hasFirstVisitRange(filters) && formatDateRange(filters.from, filters.to)}
			/>
		</Row>
	);
}

function FilterChip({ title, allLabel, options, value, detail, onChange }) {
	const [isOpen, setIsOpen] = useState(false);
	const selectedOption = options.find((option) => option.value === value);

	return (
		<>
			<Chip
				role="button"
				label={joinDetails(selectedOption?.label ?? title, detail)}
				selected={Boolean(selectedOption)}
				trailingIcon="chevron-down"
				onPress={() => setIsOpen(true)}
			/>
			<ListSheet
				visible={isOpen}
				title={title}
				options={[{ value: undefined, label: allLabel }, ...options]}
				value={value}
				onSelect={onChange}
				onClose={() => setIsOpen(false)}
			/>
		</>
	);
}
