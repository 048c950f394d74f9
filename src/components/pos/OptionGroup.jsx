import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useFormatters from "../../hooks/useFormatters";
import useLayout from "../../hooks/useLayout";
import { countSelections, isSameOption } from "../../utils/itemOptions";
import Badge from "../ui/Badge";
import ChoiceTile from "../ui/ChoiceTile";
import Column from "../ui/Column";
import Row from "../ui/Row";
import SectionLabel from "../ui/SectionLabel";
import Text from "../ui/Text";

function describeLimits({ minSelections, maxSelections }, t) {
	if (maxSelections === 1) {
		return minSelections === 1 ? t("options.required") : t("options.optional");
	}
	if (minSelections === 0) {
		return t("options.upTo", { max: maxSelections });
	}
	return minSelections === maxSelections
		? t("options.exactly", { max: maxSelections })
		: t("options.between", { min: minSelections, max: maxSelections });
}

export default function OptionGroup({ group, options, selections, onToggle }) {
	const { t } = useTranslation("pos");
	const { formatSignedMoney } = useFormatters();
	const { isCompact } = useLayout();
	const isRadioGroup = group.minSelections === 1 && group.maxSelections === 1;
	const isFull =
		group.maxSelections > 1 && countSelections(selections, group) >= group.maxSelections;
	const limitsText = describeLimits(group, t);

	return (
		<Column gap="sm">
			<SectionLabel
				accessory={
					group.minSelections > 0 ? (
						<Badge tone="primary" label={limitsText} />
					) : (
						<Text variant="caption" tone="secondary">
							{limitsText}
						</Text>
					)
				}
			>
				{group.name}
			</SectionLabel>
			<Row
				wrap
				align="stretch"
				role={isRadioGroup ? "radiogroup" : "group"}
				aria-label={group.name}
			>
				{options.map((option) => {
					const isSelected = selections.some((selection) => isSameOption(selection, option));
					return (
						<ChoiceTile
							key={option.choice}
							role={isRadioGroup ? "radio" : "checkbox"}
							label={option.choice}
							detail={
								option.priceDelta === 0
									? t("options.included")
									: formatSignedMoney(option.priceDelta)
							}
							selected={isSelected}
							disabled={isFull && !isSelected}
							onPress={() => onToggle(option)}
							style={isCompact ? styles.wideChoice : styles.choice}
						/>
					);
				})}
			</Row>
		</Column>
	);
}

const styles = StyleSheet.create({
	choice: { flexGrow: 1, flexBasis: "30%" },
	wideChoice: { flexGrow: 1, flexBasis: "45%" },
});
