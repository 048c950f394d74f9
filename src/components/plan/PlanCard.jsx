import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import useFormatters from "../../hooks/useFormatters";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Icon from "../ui/Icon";
import Row from "../ui/Row";
import Text from "../ui/Text";

/** A plan on offer. `buttonProps` go to its purchase button, which the current plan lacks. */
export default function PlanCard({ plan, isCurrent, renewsAt, ...buttonProps }) {
	const { t } = useTranslation("account");
	const { formatDate } = useFormatters();

	return (
		<Card tone={isCurrent ? "primary" : undefined}>
			<Row justify="space-between" wrap>
				<Text variant="display" role="heading" aria-level={2}>
					{plan.name}
				</Text>
				{isCurrent && <Badge tone="primary" icon="checkmark" label={t("plan.current")} />}
			</Row>
			<Text variant="title">{plan.priceText}</Text>
			<Column gap="sm">
				{plan.features.map((feature) => (
					<Row key={feature}>
						<Icon name="checkmark-circle" size={18} tone="success" />
						<Text style={styles.feature}>{feature}</Text>
					</Row>
				))}
			</Column>
			{isCurrent && renewsAt ? (
				<Text variant="caption" tone="secondary">
					{t("plan.renews", { date: formatDate(renewsAt, "medium") })}
				</Text>
			) : null}
			{!isCurrent && <Button label={t("plan.choose", { name: plan.name })} {...buttonProps} />}
		</Card>
	);
}

const styles = StyleSheet.create({ feature: { flex: 1 } });
