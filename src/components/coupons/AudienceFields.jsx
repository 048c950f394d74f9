import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useLevels } from "../../hooks/useLevels";
import { SEGMENTS } from "../../utils/memberRules";
import Chip from "../ui/Chip";
import ChoiceTile from "../ui/ChoiceTile";
import QueryView from "../ui/QueryView";
import Row from "../ui/Row";
import Text from "../ui/Text";
import MemberChooserSheet from "./MemberChooserSheet";

const AUDIENCE_ICONS = {
	all: "people-outline",
	level: "ribbon-outline",
	segment: "pulse-outline",
	members: "person-outline",
};

/** `choice` is `{audience, levelId, segment, members}`; `onChange` receives the changed fields. */
export default function AudienceFields({ choice, onChange }) {
	const { t } = useTranslation("coupons");
	const { audience, levelId, segment, members } = choice;

	return (
		<>
			<Row wrap align="stretch" role="radiogroup" aria-label={t("distribute.audience")}>
				{Object.entries(AUDIENCE_ICONS).map(([value, icon]) => (
					<ChoiceTile
						key={value}
						icon={icon}
						label={t(`distribute.audiences.${value}`)}
						selected={value === audience}
						onPress={() => onChange({ audience: value })}
						style={styles.tile}
					/>
				))}
			</Row>
			{audience === "level" && <LevelChips levelId={levelId} onChange={onChange} />}
			{audience === "segment" && <SegmentChips segment={segment} onChange={onChange} />}
			{audience === "members" && <MemberChips members={members} onChange={onChange} />}
		</>
	);
}

function LevelChips({ levelId, onChange }) {
	const { t } = useTranslation("members");

	return (
		<QueryView compact query={useLevels()}>
			{(levels) => (
				<Row wrap role="radiogroup" aria-label={t("filters.level")}>
					{levels.map(({ id, name }) => (
						<Chip
							key={id}
							label={name}
							selected={id === levelId}
							onPress={() => onChange({ levelId: id })}
						/>
					))}
				</Row>
			)}
		</QueryView>
	);
}

function SegmentChips({ segment, onChange }) {
	const { t } = useTranslation("members");

	return (
		<>
			<Row wrap role="radiogroup" aria-label={t("filters.segment")}>
				{SEGMENTS.map((value) => (
					<Chip
						key={value}
						label={t(`segments.${value}`)}
						selected={value === segment}
						onPress={() => onChange({ segment: value })}
					/>
				))}
			</Row>
			<Text variant="caption" tone="secondary">
				{t(`segmentRules.${segment}`)}
			</Text>
		</>
	);
}

function MemberChips({ members, onChange }) {
	const { t } = useTranslation("coupons");
	const [isChoosing, setIsChoosing] = useState(members.length === 0);

	return (
		<Row wrap>
			{members.map(({ id, name }) => (
				<Chip
					key={id}
					label={name}
					aria-label={t("distribute.removeMember", { name })}
					trailingIcon="close"
					onPress={() => onChange({ members: members.filter((member) => member.id !== id) })}
				/>
			))}
			<Chip icon="add" label={t("distribute.chooseMembers")} onPress={() => setIsChoosing(true)} />
			{isChoosing && (
				<MemberChooserSheet
					members={members}
					onChange={(chosenMembers) => onChange({ members: chosenMembers })}
					onClose={() => setIsChoosing(false)}
				/>
			)}
		</Row>
	);
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: "45%" } });
