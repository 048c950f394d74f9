import { useState } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import useApiForm from "../../hooks/useApiForm";
import useErrorMessage from "../../hooks/useErrorMessage";
import useIsOnline from "../../hooks/useIsOnline";
import { useCreateRefund, useRefundPreview } from "../../hooks/useRefunds";
import useStoreFormat from "../../hooks/useStoreFormat";
import useUnsavedChangesGuard from "../../hooks/useUnsavedChangesGuard";
import { confirmAction } from "../../stores/useDialogStore";
import { buildRepaymentRows } from "../../utils/orderRows";
import { getMethodBalance, isOrderRefundable } from "../../utils/orderRules";
import { EMPTY_SELECTION, isSelectionEmpty, limitSelection } from "../../utils/refundSelection";
import { reasonRule } from "../../utils/validation";
import MethodField from "../orders/MethodField";
import ReasonField from "../orders/ReasonField";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import Notice from "../ui/Notice";
import Screen from "../ui/Screen";
import SplitColumns from "../ui/SplitColumns";
import RefundPreview from "./RefundPreview";
import RefundSelector from "./RefundSelector";

const schema = z.object({ method: z.string(), reason: reasonRule });
const SUGGESTED_REASONS = ["wrongItem", "quality", "chargedTwice"];

/** The screen that composes a refund of `order`. `onRefunded` receives the recorded refund. */
export default function RefundForm({ order, header, onRefunded }) {
	const { t } = useTranslation("orders");
	const { store, format } = useStoreFormat(order.storeId);
	const isOnline = useIsOnline();
	const getErrorMessage = useErrorMessage();
	const creation = useCreateRefund(order.id);
	const [chosenSelection, setSelection] = useState(EMPTY_SELECTION);
	const selection = limitSelection(order, chosenSelection);
	const hasSelection = !isSelectionEmpty(selection);
	const preview = useRefundPreview(order, selection);
	const hasAmount = hasSelection && preview.data !== undefined;
	const amount = format.formatMoney(preview.data?.amount);
	const paidMethods = order.tenders.map(({ method }) => method);
	const payments = buildRepaymentRows(order, format).map(({ label, value }) => `${label} ${value}`);

	async function saveRefund(values) {
		const excess = preview.data.amount - getMethodBalance(order, values.method);
		const isConfirmed = await confirmAction({
			title: t("refund.confirmTitle", { amount }),
			message: t(excess > 0 ? "refund.confirmExcess" : "refund.confirmMessage", {
				method: t(`common:paymentMethod.${values.method}`),
				excess: format.formatMoney(excess),
			}),
			confirmLabel: t("refund.confirm"),
			destructive: true,
		});
		if (isConfirmed) {
			onRefunded(await creation.mutateAsync({ ...selection, ...values }));
		}
	}

	const { form, control, submit, errorMessage } = useApiForm({
		schema,
		defaultValues: { method: paidMethods[0] ?? store.paymentMethods[0], reason: "" },
		onSubmit: saveRefund,
	});
	const { isDirty } = form.formState;
	useUnsavedChangesGuard(isOrderRefundable(order) && (hasSelection || isDirty));

	// A refund that was recorded empties the selection, so Retry sends the request as it was.
	const isUnconfirmed = creation.error?.isOutcomeUnknown;
	const retryAction = {
		label: t("common:actions.retry"),
		onPress: () => creation.mutate(creation.variables, { onSuccess: onRefunded }),
	};
	const failureMessage = creation.error ? getErrorMessage(creation.error) : errorMessage;
	const message = isUnconfirmed ? t("refund.unconfirmed") : failureMessage;

	const footer = (
		<>
			{message && <Notice tone="danger" message={message} action={isUnconfirmed && retryAction} />}
			<Button
				label={hasAmount ? t("refund.actionAmount", { amount }) : t("refund.action")}
				loading={creation.isPending}
				disabled={!isOnline || !hasAmount || preview.isPlaceholderData}
				onPress={submit}
			/>
		</>
	);

	return (
		<Screen header={header} footer={footer}>
			{!isOrderRefundable(order) && !creation.isPending && !isUnconfirmed && (
				<Notice title={t("refund.nothingTitle")} message={t("refund.nothingMessage")} />
			)}
			<SplitColumns
				secondary={
					<>
						<FormField
							as={MethodField}
							control={control}
							name="method"
							label={t("refund.method")}
							hint={payments.length > 0 && t("refund.paidWith", { methods: payments.join(", ") })}
							methods={[...new Set([...store.paymentMethods, ...paidMethods])]}
						/>
						<FormField
							as={ReasonField}
							control={control}
							name="reason"
							suggestions={SUGGESTED_REASONS}
						/>
						{hasSelection && <RefundPreview order={order} query={preview} />}
					</>
				}
			>
				<RefundSelector order={order} selection={selection} onChange={setSelection} />
			</SplitColumns>
		</Screen>
	);
}
