import { useTranslation } from "react-i18next";

import { useBillingAction, usePlan } from "../../../hooks/useBilling";
import useCurrentStore from "../../../hooks/useCurrentStore";
import BillingNotice from "../../plan/BillingNotice";
import PlanCard from "../../plan/PlanCard";
import Button from "../../ui/Button";
import Header from "../../ui/Header";
import QueryView from "../../ui/QueryView";
import Screen from "../../ui/Screen";
import Skeleton from "../../ui/Skeleton";

export default function PlanScreen() {
	const { t } = useTranslation("account");
	const { brand } = useCurrentStore();
	const query = usePlan();
	const action = useBillingAction();

	function getButtonProps(request) {
		const { type, planId } = action.variables ?? {};
		const isRunning = action.isPending && type === request.type && planId === request.planId;
		return {
			loading: isRunning,
			disabled: action.isPending && !isRunning,
			onPress: () => action.mutate(request),
		};
	}

	return (
		<Screen
			onRefresh={query.refetch}
			header={
				<>
					<Header title={t("plan.title")} subtitle={brand.name} />
					<BillingNotice action={action} />
				</>
			}
			footer={
				<Button
					variant="secondary"
					icon="refresh"
					label={t("plan.restore")}
					{...getButtonProps({ type: "restore" })}
				/>
			}
		>
			<QueryView query={query} skeleton={<Skeleton count={2} height={220} />}>
				{({ planId, renewsAt, plans }) =>
					plans.map((plan) => (
						<PlanCard
							key={plan.id}
							plan={plan}
							isCurrent={plan.id === planId}
							renewsAt={renewsAt}
							{...getButtonProps({ type: "purchase", planId: plan.id })}
						/>
					))
				}
			</QueryView>
		</Screen>
	);
}
