import { useTranslation } from "react-i18next";

import useApiForm from "../../hooks/useApiForm";
import useErrorMessage from "../../hooks/useErrorMessage";
import useFormatters from "../../hooks/useFormatters";
import useIsOnline from "../../hooks/useIsOnline";
import { useDeleteLevel, useSaveLevel } from "../../hooks/useLevels";
import { confirmAction } from "../../stores/useDialogStore";
import { showToast } from "../../stores/useToastStore";
import { createLevelSchema } from "../../utils/memberRules";
import Button from "../ui/Button";
import FormField from "../ui/FormField";
import MoneyField from "../ui/MoneyField";
import Notice from "../ui/Notice";
import Sheet from "../ui/Sheet";

/** Edits `level`, or creates one without it. The base level can only be renamed. */
export default function LevelFormSheet({ level, onClose }) {
	const { t } = useTranslation("members");
	const { formatMoney, formatNumber } = useFormatters();
	const isOnline = useIsOnline();
	const isBaseLevel = level?.minSpend === 0;
	const save = useSaveLevel(level?.id);
	const { form, submit, isSubmitting, errorMessage } = useApiForm({
		schema: createLevelSchema(formatMoney),
		defaultValues: {
			name: level?.name ?? "",
			minSpend: level?.minSpend ?? null,
			pointsMultiplier: level ? formatNumber(level.pointsMultiplier) : "",
		},
		onSubmit: async (values) => {
			await save.mutateAsync(values);
			showToast(t("levels.saved"));
			onClose();
		},
	});

	return (
		<Sheet
			title={level ? t("levels.edit") : t("levels.add")}
			isDirty={form.formState.isDirty}
			onClose={onClose}
			footer={
				<>
					{errorMessage && <Notice tone="danger" message={errorMessage} />}
					<Button
						label={t("common:actions.save")}
						loading={isSubmitting}
						disabled={!isOnline}
						onPress={submit}
					/>
				</>
			}
		>
			<FormField
				control={form.control}
				name="name"
				label={t("form.name")}
				autoCapitalize="words"
				enterKeyHint={isBaseLevel ? "done" : "next"}
				onSubmitEditing={isBaseLevel ? submit : () => form.setFocus("minSpend")}
			/>
			{isBaseLevel ? (
				<Notice message={t("errors.base_level_fixed")} />
			) : (
				<>
					<FormField
						as={MoneyField}
						control={form.control}
						name="minSpend"
						label={t("levels.minSpend")}
						enterKeyHint="next"
						onSubmitEditing={() => form.setFocus("pointsMultiplier")}
					/>
					<FormField
						control={form.control}
						name="pointsMultiplier"
						label={t("levels.multiplier")}
						prefix="×"
						placeholder={formatNumber(1.5)}
						keyboardType="decimal-pad"
						enterKeyHint="done"
						onSubmitEditing={submit}
					/>
					{level && <DeleteLevelButton level={level} onDeleted={onClose} />}
				</>
			)}
		</Sheet>
	);
}

function DeleteLevelButton({ level, onDeleted }) {
	const { t } = useTranslation("members");
	const isOnline = useIsOnline();
	const getErrorMessage = useErrorMessage();
	const deletion = useDeleteLevel(level.id);

	async function confirmDeletion() {
		const isConfirmed = await confirmAction({
			title: t("levels.deleteTitle", { name: level.name }),
			message: t("levels.deleteMessage"),
			confirmLabel: t("common:actions.delete"),
			destructive: true,
		});
		if (isConfirmed) {
			deletion.mutate(undefined, {
				onSuccess: () => {
					showToast(t("levels.deleted"));
					onDeleted();
				},
				onError: (error) => showToast(getErrorMessage(error), { tone: "danger" }),
			});
		}
	}

	return (
		<Button
			variant="danger"
			size="small"
			icon="trash-outline"
			label={t("levels.delete")}
			loading={deletion.isPending}
			disabled={!isOnline}
			onPress={confirmDeletion}
		/>
	);
}
