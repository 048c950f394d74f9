import { useState } from "react";
import { useTranslation } from "react-i18next";

import useFormatters from "../../../hooks/useFormatters";
import useIsOnline from "../../../hooks/useIsOnline";
import { useLevels } from "../../../hooks/useLevels";
import { calculateShare, sumField } from "../../../utils/reportFigures";
import LevelCard from "../../levels/LevelCard";
import LevelFormSheet from "../../levels/LevelFormSheet";
import { getLevelTone } from "../../levels/levelTones";
import Button from "../../ui/Button";
import Header from "../../ui/Header";
import Notice from "../../ui/Notice";
import QueryView from "../../ui/QueryView";
import Screen from "../../ui/Screen";
import Skeleton from "../../ui/Skeleton";

const MINOR_UNITS_PER_POINT = 100;

export default function LevelsScreen({ navigation }) {
	const { t } = useTranslation("members");
	const { formatMoney } = useFormatters();
	const isOnline = useIsOnline();
	const query = useLevels();
	// `{level}` while the sheet is open; a new level has none.
	const [editor, setEditor] = useState(null);

	function renderLevels(levels) {
		const memberCount = sumField(levels, "memberCount");
		return (
			<>
				<Notice
					icon="sparkles-outline"
					message={t("levels.rule", { amount: formatMoney(MINOR_UNITS_PER_POINT) })}
				/>
				{levels.map((level) => (
					<LevelCard
						key={level.id}
						level={level}
						share={calculateShare(level.memberCount, memberCount)}
						tone={getLevelTone(level, levels)}
						onEdit={() => setEditor({ level })}
						onShowMembers={() => navigation.navigate("MemberList", { levelId: level.id })}
					/>
				))}
			</>
		);
	}

	return (
		<Screen
			header={<Header title={t("levels.title")} />}
			footer={
				<Button
					icon="add"
					label={t("levels.add")}
					disabled={!isOnline}
					onPress={() => setEditor({})}
				/>
			}
			onRefresh={query.refetch}
		>
			<QueryView query={query} skeleton={<Skeleton count={3} height={140} />}>
				{renderLevels}
			</QueryView>
			{editor && <LevelFormSheet level={editor.level} onClose={() => setEditor(null)} />}
		</Screen>
	);
}
