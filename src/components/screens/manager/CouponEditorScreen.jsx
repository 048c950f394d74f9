import { useTranslation } from "react-i18next";

import useApiForm from "../../../hooks/useApiForm";
import { useCoupon, useSaveCoupon } from "../../../hooks/useCoupons";
import useFormatters from "../../../hooks/useFormatters";
import useIsOnline from "../../../hooks/useIsOnline";
import useLayout from "../../../hooks/useLayout";
import useUnsavedChangesGuard from "../../../hooks/useUnsavedChangesGuard";
import { showToast } from "../../../stores/useToastStore";
import { buildCouponFormValues, createCouponSchema } from "../../../utils/couponRules";
import CouponFields from "../../coupons/CouponFields";
import Header from "../../ui/Header";
import QueryView from "../../ui/QueryView";
import Screen from "../../ui/Screen";
import SubmitButton from "../../ui/SubmitButton";

export default function CouponEditorScreen({ navigation, route }) {
	const { couponId, distributeToSegment } = route.params ?? {};
	const { t } = useTranslation("coupons");
	const query = useCoupon(couponId);
	const header = <Header title={couponId ? t("editCoupon") : t("newCoupon")} />;

	function leaveEditor(savedCoupon) {
		if (couponId) {
			navigation.goBack();
		} else {
			navigation.replace("CouponDetail", { couponId: savedCoupon.id, distributeToSegment });
		}
	}

	if (couponId && !query.data) {
		return (
			<Screen header={header}>
				<QueryView query={query} />
			</Screen>
		);
	}
	return <CouponEditor coupon={query.data} header={header} onSaved={leaveEditor} />;
}

function CouponEditor({ coupon, header, onSaved }) {
	const { t } = useTranslation("coupons");
	const { formatMoney, getToday } = useFormatters();
	const isOnline = useIsOnline();
	const { hasTwoColumns, textScale } = useLayout();
	const save = useSaveCoupon(coupon?.id);
	const apiForm = useApiForm({
		schema: createCouponSchema(formatMoney),
		defaultValues: buildCouponFormValues(coupon, getToday()),
		onSubmit: async (values) => {
			const savedCoupon = await save.mutateAsync(values);
			allowLeave();
			showToast(t("form.saved"));
			onSaved(savedCoupon);
		},
	});
	const { form } = apiForm;
	const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);

	return (
		<Screen
			wide={hasTwoColumns && textScale > 1}
			header={header}
			footer={
				<SubmitButton apiForm={apiForm} label={t("common:actions.save")} disabled={!isOnline} />
			}
		>
			<CouponFields form={form} isNew={!coupon} isIssued={coupon?.issuedCount > 0} />
		</Screen>
	);
}
