import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import useFormatters from "../../hooks/useFormatters";
import { encodeFieldError } from "../../utils/formErrors";
import { getPresetRange, isRangeTooLong, MAX_RANGE_YEARS } from "../../utils/reportRanges";
import Button from "../ui/Button";
import Chip from "../ui/Chip";
import DateField from "../ui/DateField";
import FormField from "../ui/FormField";
import Row from "../ui/Row";
import Sheet from "../ui/Sheet";

const PRESETS = ["yesterday", "thisMonth", "lastMonth", "thisYear", "lastYear"];

const schema = z
	.object({ from: z.string(), to: z.string() })
	.refine(({ from, to }) => from <= to, { path: ["to"], error: "range_reversed" })
	.refine((range) => !isRangeTooLong(range), {
		path: ["to"],
		error: encodeFieldError("range_too_long", { limit: MAX_RANGE_YEARS }),
	});

export default function CustomRangeSheet({ range, onSelect, onClose }) {
	const { t } = useTranslation("reports");
	const { getToday } = useFormatters();
	const { control, handleSubmit } = useForm({
		resolver: zodResolver(schema),
		defaultValues: range,
	});

	function selectRange(selectedRange) {
		onSelect(selectedRange);
		onClose();
	}

	return (
		<Sheet
			title={t("range.customTitle")}
			onClose={onClose}
			footer={<Button label={t("range.apply")} onPress={handleSubmit(selectRange)} />}
		>
			<Row wrap>
				{PRESETS.map((preset) => (
					<Chip
						key={preset}
						label={t(`range.${preset}`)}
						onPress={() => selectRange(getPresetRange(preset, getToday()))}
					/>
				))}
			</Row>
			<FormField as={DateField} control={control} name="from" label={t("range.from")} />
			<FormField as={DateField} control={control} name="to" label={t("range.to")} />
		</Sheet>
	);
}
