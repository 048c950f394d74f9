import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import useLayout from "../../hooks/useLayout";
import { spacing } from "../../styles/tokens";
import { MAX_INTERVALS_PER_DAY } from "../../utils/openingHours";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Field from "../ui/Field";
import IconButton from "../ui/IconButton";
import Row from "../ui/Row";
import SwitchRow from "../ui/SwitchRow";
import TimeField from "../ui/TimeField";

const DAYTIME_INTERVAL = { start: "08:00", end: "18:00" };
const EVENING_INTERVAL = { start: "19:00", end: "23:00" };

function IntervalFields({ dayName, interval, action, onChange }) {
	const { t } = useTranslation("stores");
	const { isCompact } = useLayout();

	return (
		<Field hint={interval.end <= interval.start ? t("hours.nextDay") : undefined}>
			<Row>
				<View style={[styles.times, !isCompact && styles.inlineTimes]}>
					<TimeField
						hideLabel={!isCompact}
						label={t("hours.opens", { day: dayName })}
						value={interval.start}
						onChange={(start) => onChange({ ...interval, start })}
						style={!isCompact && styles.time}
					/>
					<TimeField
						hideLabel={!isCompact}
						label={t("hours.closes", { day: dayName })}
						value={interval.end}
						onChange={(end) => onChange({ ...interval, end })}
						style={!isCompact && styles.time}
					/>
				</View>
				<IconButton plain tone="secondary" {...action} />
			</Row>
		</Field>
	);
}

/** Edits one day's `intervals`. With `onCopy`, it offers to use them on every day. */
export default function OpeningDayCard({ dayName, intervals, onChange, onCopy }) {
	const { t } = useTranslation("stores");
	const isOpen = intervals.length > 0;

	function getAction(index) {
		if (index === 0) {
			return {
				icon: "add",
				label: t("hours.addInterval", { day: dayName }),
				disabled: intervals.length >= MAX_INTERVALS_PER_DAY,
				onPress: () => onChange([...intervals, EVENING_INTERVAL]),
			};
		}
		return {
			icon: "close",
			label: t("hours.removeInterval", { day: dayName }),
			onPress: () => onChange(intervals.filter((interval, otherIndex) => otherIndex !== index)),
		};
	}

	function replaceInterval(index, changed) {
		onChange(intervals.map((interval, otherIndex) => (otherIndex === index ? changed : interval)));
	}

	return (
		<Card style={styles.card}>
			<SwitchRow
				label={dayName[0].toUpperCase() + dayName.slice(1)}
				hint={isOpen ? undefined : t("hours.closed")}
				value={isOpen}
				onChange={(shouldOpen) => onChange(shouldOpen ? [DAYTIME_INTERVAL] : [])}
			/>
			{isOpen && (
				<Column gap="sm" style={styles.intervals}>
					{intervals.map((interval, index) => (
						<IntervalFields
							key={index}
							dayName={dayName}
							interval={interval}
							action={getAction(index)}
							onChange={(changed) => replaceInterval(index, changed)}
						/>
					))}
					{onCopy && (
						<Button
							variant="ghost"
							size="small"
							icon="copy-outline"
							label={t("hours.copyToAll")}
							onPress={onCopy}
						/>
					)}
				</Column>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 0, padding: 0 },
	intervals: { paddingLeft: spacing.md, paddingRight: spacing.xs, paddingBottom: spacing.md },
	time: { flex: 1 },
	times: { flex: 1, gap: spacing.sm },
	inlineTimes: { flexDirection: "row" },
});
