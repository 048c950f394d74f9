import { useTranslation } from "react-i18next";

import useApiForm from "../../hooks/useApiForm";
import useLoyaltyFormatters from "../../hooks/useLoyaltyFormatters";
import { useAdjustPoints } from "../../hooks/useMembers";
import { showToast } from "../../stores/useToastStore";
import { createAdjustmentSchema } from "../../utils/memberRules";
import { joinDetails } from "../../utils/text";
import FormField from "../ui/FormField";
import FormSheet from "../ui/FormSheet";
import SegmentedControl from "../ui/SegmentedControl";

export default function AdjustPointsSheet({ member, onClose }) {
	const { t } = useTranslation("members");
	const { formatPoints } = useLoyaltyFormatters();
	const adjust = useAdjustPoints(member.id);
	const apiForm = useApiForm({
		schema: createAdjustmentSchema(member.points),
		defaultValues: { direction: "add", points: "", note: "" },
		onSubmit: async (values) => {
			await adjust.mutateAsync(values);
			showToast(t("adjust.done"));
			onClose();
		},
	});
	const { form, submit } = apiForm;

	return (
		<FormSheet
			apiForm={apiForm}
			title={t("adjust.title")}
			subtitle={joinDetails(member.name, formatPoints(member.points))}
			onClose={onClose}
		>
			<FormField
				as={SegmentedControl}
				control={form.control}
				name="direction"
				label={t("adjust.direction")}
				options={[
					{ value: "add", label: t("adjust.add"), icon: "add" },
					{ value: "deduct", label: t("adjust.deduct"), icon: "remove" },
				]}
			/>
			<FormField
				control={form.control}
				name="points"
				label={t("adjust.points")}
				keyboardType="number-pad"
				enterKeyHint="next"
				onSubmitEditing={() => form.setFocus("note")}
			/>
			<FormField
				control={form.control}
				name="note"
				label={t("adjust.reason")}
				hint={t("adjust.reasonHint")}
				enterKeyHint="done"
				onSubmitEditing={submit}
			/>
		</FormSheet>
	);
}
