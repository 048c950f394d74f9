import { useTranslation } from "react-i18next";

import useFormatters from "../../hooks/useFormatters";
import useTables from "../../hooks/useTables";
import Chip from "../ui/Chip";
import Row from "../ui/Row";

/** One chip for each filter of the filter sheet that is set. Pressing it removes the filter. */
export default function ActiveFilterChips({ filters, onChange }) {
	const { t } = useTranslation("orders");
	const { formatDateRange } = useFormatters();
	const { data: tables } = useTables();
	const { type, from, to, tableId } = filters;
	const table = tables?.find(({ id }) => id === tableId);
	const chips = [
		type && { label: t(`common:orderType.${type}`), removal: { type: null } },
		from && { label: formatDateRange(from, to), removal: { from: null, to: null } },
		tableId && { label: table?.label ?? t("filters.table"), removal: { tableId: null } },
	].filter(Boolean);

	return (
		<Row wrap>
			{chips.map(({ label, removal }) => (
				<Chip
					key={Object.keys(removal)[0]}
					label={label}
					aria-label={t("filters.remove", { label })}
					trailingIcon="close"
					onPress={() => onChange({ ...filters, ...removal })}
				/>
			))}
		</Row>
	);
}
