const RENEWAL_PERIOD_MS = 30 * 24 * 3_600_000;

const PLANS = [
	{
		id: "starter",
		name: "Starter",
		priceText: "Free",
		features: ["Point of sale and kitchen", "Sales reports", "Community support"],
	},
	{
		id: "growth",
		name: "Growth",
		priceText: "$29 / month",
		features: ["Everything in Starter", "Priority support", "Guided set-up"],
	},
];

/**
 * A stand-in for a billing vendor. `configure(changes)` alters these options while the app runs:
 * `planId` is the current plan, `delayMs` the duration of a purchase or restore, `outcome` their
 * result ("success", "failure" or "cancelled"), and `restorablePlanId` an earlier purchase.
 * @returns {import("../src/hooks/useBilling").Billing & { configure: Function }}
 */
export default function createFakeBilling(initialOptions) {
	const options = {
		planId: "starter",
		delayMs: 800,
		outcome: "success",
		restorablePlanId: null,
		...initialOptions,
	};

	async function simulateRequest() {
		await new Promise((resolve) => setTimeout(resolve, options.delayMs));
		if (options.outcome === "failure") {
			throw new Error('The fake billing service has outcome "failure"');
		}
	}

	return {
		configure: (changes) => Object.assign(options, changes),

		async getPlan() {
			const renewsAt = new Date(Date.now() + RENEWAL_PERIOD_MS).toISOString();
			const { planId } = options;
			return { planId, renewsAt: planId === "starter" ? null : renewsAt, plans: PLANS };
		},

		async purchase(planId) {
			await simulateRequest();
			if (options.outcome === "cancelled") {
				return "cancelled";
			}
			Object.assign(options, { planId, restorablePlanId: planId });
			return "purchased";
		},

		async restore() {
			await simulateRequest();
			options.planId = options.restorablePlanId ?? options.planId;
			return options.restorablePlanId ? "restored" : "not_found";
		},
	};
}
