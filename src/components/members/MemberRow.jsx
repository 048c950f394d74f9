import useLoyaltyFormatters from "../../hooks/useLoyaltyFormatters";
import { joinDetails } from "../../utils/text";
import Avatar from "../ui/Avatar";
import ListRow from "../ui/ListRow";

export default function MemberRow({ member, ...rowProps }) {
	const { formatPoints } = useLoyaltyFormatters();
	const standing = joinDetails(member.level.name, formatPoints(member.points));

	return (
		<ListRow
			card
			leading={<Avatar name={member.name} />}
			title={member.name}
			subtitle={`${member.phone}\n${standing}`}
			{...rowProps}
		/>
	);
}
