import { useTranslation } from "react-i18next";

import useLoyaltyFormatters from "../../hooks/useLoyaltyFormatters";
import MemberRow from "../members/MemberRow";
import MemberSearch from "../members/MemberSearch";
import Button from "../ui/Button";
import Icon from "../ui/Icon";
import Sheet from "../ui/Sheet";

/** Edits the array of chosen `members`. */
export default function MemberChooserSheet({ members, onChange, onClose }) {
	const { t } = useTranslation("coupons");
	const { formatMemberCount } = useLoyaltyFormatters();

	function renderMember(member) {
		const otherMembers = members.filter(({ id }) => id !== member.id);
		const isChosen = otherMembers.length < members.length;
		return (
			<MemberRow
				member={member}
				role="checkbox"
				aria-checked={isChosen}
				trailing={
					<Icon
						name={isChosen ? "checkmark-circle" : "ellipse-outline"}
						size={24}
						tone={isChosen ? "primary" : "secondary"}
					/>
				}
				onPress={() => onChange(isChosen ? otherMembers : [...members, member])}
			/>
		);
	}

	return (
		<Sheet
			title={t("distribute.chooseMembers")}
			subtitle={formatMemberCount(members.length)}
			scroll={false}
			fullHeight
			onClose={onClose}
			footer={<Button label={t("common:actions.done")} onPress={onClose} />}
		>
			<MemberSearch renderMember={renderMember} />
		</Sheet>
	);
}
