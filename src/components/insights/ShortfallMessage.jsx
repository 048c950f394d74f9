import { useTranslation } from "react-i18next";

import Column from "../ui/Column";
import IconTile from "../ui/IconTile";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** Says how much more data an insight needs. */
export default function ShortfallMessage({ shortfall: { unit, count } }) {
	const { t } = useTranslation("insights");

	return (
		<Row gap="md">
			<IconTile icon="hourglass-outline" tone="neutral" size={40} />
			<Column fill gap="none">
				<Text weight="semibold">{t("shortfall.title")}</Text>
				<Text variant="caption" tone="secondary">
					{t(`shortfall.${unit}`, { count })}
				</Text>
			</Column>
		</Row>
	);
}
