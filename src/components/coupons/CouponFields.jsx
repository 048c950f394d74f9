import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Card from "../ui/Card";
import DateField from "../ui/DateField";
import FormField from "../ui/FormField";
import MoneyField from "../ui/MoneyField";
import Notice from "../ui/Notice";
import SegmentedControl from "../ui/SegmentedControl";
import SplitColumns from "../ui/SplitColumns";

/** The fields of the coupon editor. `isIssued` freezes the terms that members already hold. */
export default function CouponFields({ form, isNew, isIssued }) {
	const { t } = useTranslation("coupons");
	const { control } = form;
	const kind = useWatch({ control, name: "kind" });
	const focusNext = (name) => ({
		enterKeyHint: "next",
		onSubmitEditing: () => form.setFocus(name),
	});

	const limits = (
		<>
			<Card title={t("form.validity")}>
				<FormField as={DateField} control={control} name="validFrom" label={t("form.validFrom")} />
				<FormField as={DateField} control={control} name="validTo" label={t("form.validTo")} />
			</Card>
			<Card title={t("form.optional")}>
				<FormField
					control={control}
					name="maxIssue"
					label={t("form.maxIssue")}
					hint={t("form.maxIssueHint")}
					keyboardType="number-pad"
					{...focusNext("pointsCost")}
				/>
				<FormField
					control={control}
					name="pointsCost"
					label={t("form.pointsCost")}
					hint={t("form.pointsCostHint")}
					keyboardType="number-pad"
				/>
			</Card>
		</>
	);

	return (
		<SplitColumns secondary={limits}>
			<FormField
				control={control}
				name="title"
				label={t("form.title")}
				hint={t("form.titleHint")}
				autoFocus={isNew}
				{...focusNext(kind)}
			/>
			<Card title={t("form.discount")}>
				{isIssued && <Notice icon="lock-closed-outline" message={t("form.frozen")} />}
				<FormField
					as={SegmentedControl}
					control={control}
					name="kind"
					label={t("form.discount")}
					disabled={isIssued}
					options={["percent", "amount"].map((value) => ({ value, label: t(`kinds.${value}`) }))}
				/>
				{kind === "percent" ? (
					<FormField
						key="percent"
						control={control}
						name="percent"
						label={t("form.percent")}
						suffix="%"
						keyboardType="number-pad"
						disabled={isIssued}
						{...focusNext("minSpend")}
					/>
				) : (
					<FormField
						key="amount"
						as={MoneyField}
						control={control}
						name="amount"
						label={t("form.amount")}
						disabled={isIssued}
						{...focusNext("minSpend")}
					/>
				)}
				<FormField
					as={MoneyField}
					control={control}
					name="minSpend"
					label={t("form.minSpend")}
					disabled={isIssued}
				/>
			</Card>
		</SplitColumns>
	);
}
