import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import useStoreForm from "../../hooks/useStoreForm";
import useStyles from "../../hooks/useStyles";
import useTheme from "../../hooks/useTheme";
import { countMinutesBetween, getPreviousPeriod, movePeriodStart } from "../../utils/periods";
import { periodsSchema } from "../../utils/storeForms";
import Column from "../ui/Column";
import Field from "../ui/Field";
import FormField from "../ui/FormField";
import FormSheet from "../ui/FormSheet";
import Row from "../ui/Row";
import Text from "../ui/Text";
import TimeField from "../ui/TimeField";

/** Only start times are edited, and each is also an end time, so no gap or overlap can arise. */
function PeriodsField({ value: periods, onChange }) {
	const { t } = useTranslation("stores");
	const styles = useStyles(createStyles);
	const { chartColors } = useTheme();
	const { isCompact } = useLayout();
	const { formatClockTime } = useFormatters();
	const [rejectedName, setRejectedName] = useState(null);

	function changeStart(period, start) {
		const movedPeriods = movePeriodStart(periods, period, start);
		setRejectedName(movedPeriods ? null : period.name);
		if (movedPeriods) {
			onChange(movedPeriods);
		}
	}

	function describeAllowedStarts(period) {
		return t("periods.outOfRange", {
			after: formatClockTime(getPreviousPeriod(periods, period).start),
			before: formatClockTime(period.end),
		});
	}

	return (
		<>
			<View aria-hidden style={styles.bar}>
				{periods.map(({ name, start, end }, index) => (
					<View
						key={name}
						style={{ flex: countMinutesBetween(start, end), backgroundColor: chartColors[index] }}
					/>
				))}
			</View>
			{periods.map((period, index) => (
				<Field
					key={period.name}
					error={rejectedName === period.name && describeAllowedStarts(period)}
				>
					<Row wrap={isCompact}>
						<View style={[styles.dot, { backgroundColor: chartColors[index] }]} />
						<Column gap="none" fill>
							<Text weight="semibold">{t(`common:period.${period.name}`)}</Text>
							<Text variant="caption" tone="secondary">
								{t("periods.until", { time: formatClockTime(period.end) })}
							</Text>
						</Column>
						<TimeField
							hideLabel
							label={t("periods.start", { name: t(`common:period.${period.name}`) })}
							value={period.start}
							onChange={(start) => changeStart(period, start)}
							style={isCompact ? styles.fullWidth : styles.time}
						/>
					</Row>
				</Field>
			))}
		</>
	);
}

export default function PeriodsSheet({ store, onClose }) {
	const { t } = useTranslation("stores");
	const apiForm = useStoreForm({
		schema: periodsSchema,
		defaultValues: { periods: store.periods },
		onSaved: onClose,
	});

	return (
		<FormSheet title={t("periods.title")} apiForm={apiForm} onClose={onClose}>
			<Text variant="caption" tone="secondary">
				{t("periods.subtitle")}
			</Text>
			<FormField as={PeriodsField} control={apiForm.control} name="periods" />
		</FormSheet>
	);
}

const createStyles = ({ radius }) => ({
	bar: { flexDirection: "row", gap: 2, height: 12, borderRadius: radius.pill, overflow: "hidden" },
	dot: { width: 10, height: 10, borderRadius: radius.pill },
	time: { flex: 0.9 },
	fullWidth: { width: "100%" },
});
