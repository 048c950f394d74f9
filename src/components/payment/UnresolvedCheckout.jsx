import { useTranslation } from "react-i18next";

import { useCart } from "../../hooks/useCart";
import useCheckout from "../../hooks/useCheckout";
import useErrorMessage from "../../hooks/useErrorMessage";
import useFormatters from "../../hooks/useFormatters";
import { confirmAction } from "../../stores/useDialogStore";
import { sumTenders } from "../../utils/tenders";
import Button from "../ui/Button";
import EmptyState from "../ui/EmptyState";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";

/** Replaces POS and Payment while the outcome of a checkout is unknown. */
export default function UnresolvedCheckout({ header }) {
	const { t } = useTranslation("payment");
	const { formatMoney } = useFormatters();
	const getErrorMessage = useErrorMessage();
	const amount = useCart((cart) => sumTenders(cart.pendingCheckout?.body.tenders ?? []));
	const { retry, discard } = useCheckout();
	const { error } = retry.submittedAt > discard.submittedAt ? retry : discard;

	async function handleDiscard() {
		const isConfirmed = await confirmAction({
			title: t("unresolved.discardTitle"),
			message: t("unresolved.discardMessage"),
			confirmLabel: t("common:actions.discard"),
			destructive: true,
		});
		if (isConfirmed) {
			discard.mutate();
		}
	}

	return (
		<Screen
			narrow
			header={header}
			footer={
				<>
					<Button
						icon="refresh"
						label={t("common:actions.retry")}
						loading={retry.isPending}
						disabled={discard.isPending}
						onPress={retry.mutate}
					/>
					<Button
						variant="secondary"
						label={t("common:actions.discard")}
						loading={discard.isPending}
						disabled={retry.isPending}
						onPress={handleDiscard}
					/>
				</>
			}
		>
			{error && <Notice tone="danger" message={getErrorMessage(error)} />}
			<EmptyState
				icon="hourglass-outline"
				title={t("unresolved.title")}
				message={t("unresolved.message", { amount: formatMoney(amount) })}
			/>
		</Screen>
	);
}
