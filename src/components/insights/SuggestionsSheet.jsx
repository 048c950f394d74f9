import { useTranslation } from "react-i18next";

import useErrorToast from "../../hooks/useErrorToast";
import useFormatters from "../../hooks/useFormatters";
import useIsOnline from "../../hooks/useIsOnline";
import useLayout from "../../hooks/useLayout";
import useMenu from "../../hooks/useMenu";
import { useSaveMenuItem } from "../../hooks/useMenuMutations";
import { showToast } from "../../stores/useToastStore";
import MenuItemImage from "../menu/MenuItemImage";
import Button from "../ui/Button";
import Card from "../ui/Card";
import Column from "../ui/Column";
import Row from "../ui/Row";
import Sheet from "../ui/Sheet";
import Text from "../ui/Text";

const REASON_TONES = {
	high_margin: "info",
	rising: "accent",
	star: "success",
	best_seller: "primary",
};

export default function SuggestionsSheet({ suggestions, onClose }) {
	const { t } = useTranslation("insights");

	return (
		<Sheet title={t("suggestions.title")} subtitle={t("suggestions.subtitle")} onClose={onClose}>
			<Column>
				{suggestions.map((suggestion) => (
					<SuggestionCard key={suggestion.id} suggestion={suggestion} />
				))}
			</Column>
		</Sheet>
	);
}

function SuggestionCard({ suggestion: { id, name, reason, qty, previousQty, unitMargin } }) {
	const { t } = useTranslation("insights");
	const { formatMoney, formatNumber } = useFormatters();
	const { isCompact } = useLayout();
	const isOnline = useIsOnline();
	const save = useSaveMenuItem();
	const showErrorToast = useErrorToast();
	const isFeatured = useMenu().data?.items.some((item) => item.id === id && item.featured);
	const actionKey = isFeatured ? "suggestions.unfeature" : "suggestions.feature";

	function toggleFeatured() {
		save.mutate(
			{ itemId: id, values: { featured: !isFeatured } },
			{ onSuccess: () => showToast(t(`${actionKey}.done`, { name })), onError: showErrorToast },
		);
	}

	const button = (
		<Button
			size="small"
			variant={isFeatured ? "ghost" : "primary"}
			icon={isFeatured ? "star" : "star-outline"}
			label={t(`${actionKey}.label`)}
			aria-label={t(`${actionKey}.accessibleLabel`, { name })}
			loading={save.isPending}
			disabled={!isOnline}
			onPress={toggleFeatured}
		/>
	);

	return (
		<Card elevated>
			<Row gap="md">
				<MenuItemImage id={id} name={name} size={44} />
				<Column fill gap="none">
					<Text weight="semibold">{name}</Text>
					<Text variant="caption" weight="semibold" tone={REASON_TONES[reason]}>
						{t(`suggestions.reasons.${reason}.title`)}
					</Text>
				</Column>
				{!isCompact && button}
			</Row>
			<Text variant="caption" tone="secondary">
				{t(`suggestions.reasons.${reason}.detail`, {
					number: formatNumber(qty),
					previous: formatNumber(previousQty),
					amount: formatMoney(unitMargin ?? null),
				})}
			</Text>
			{isCompact && button}
		</Card>
	);
}
