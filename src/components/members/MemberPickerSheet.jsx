import { useState } from "react";
import { useTranslation } from "react-i18next";

import { buildMemberDraft } from "../../utils/memberRules";
import Button from "../ui/Button";
import Sheet from "../ui/Sheet";
import MemberFormSheet from "./MemberFormSheet";
import MemberRow from "./MemberRow";
import MemberSearch from "./MemberSearch";

/** Finds or enrols a member during a sale, then calls `onSelect(member)` and `onClose`. */
export default function MemberPickerSheet({ visible = true, onClose, onSelect }) {
	const { t } = useTranslation("members");
	const [draft, setDraft] = useState(null);

	function selectMember(member) {
		onSelect(member);
		onClose();
	}

	return (
		<>
			<Sheet
				visible={visible}
				title={t("picker.title")}
				onClose={onClose}
				scroll={false}
				fullHeight
			>
				<MemberSearch
					startWithKeypad
					renderMember={(member) => (
						<MemberRow member={member} onPress={() => selectMember(member)} />
					)}
					renderFooter={(search) => (
						<Button
							variant="secondary"
							icon="person-add-outline"
							label={t("newMember")}
							onPress={() => setDraft(buildMemberDraft(search))}
						/>
					)}
				/>
			</Sheet>
			{visible && draft && (
				<MemberFormSheet draft={draft} onSaved={selectMember} onClose={() => setDraft(null)} />
			)}
		</>
	);
}
