import { screen, waitFor } from "@testing-library/react-native";

import { api } from "../../../test/api";
import { buildCoupon, buildIssue, buildMember, mockMember } from "../../../test/loyaltyFactories";
import { renderInApp } from "../../../test/renderApp";
import CouponPickerSheet from "./CouponPickerSheet";

const member = buildMember({ points: 120 });

async function renderPicker(data) {
	mockMember(member, data);
	const onSelect = jest.fn();
	const { user } = await renderInApp(
		<CouponPickerSheet member={member} subtotal={900} onSelect={onSelect} onClose={jest.fn()} />,
		{ role: "cashier" },
	);
	return { user, onSelect };
}

test("the best saving is the first choice", async () => {
	const bestIssue = buildIssue({ kind: "amount", value: 200 });
	const { user, onSelect } = await renderPicker({ issues: [buildIssue({ value: 10 }), bestIssue] });

	const [firstChoice] = await screen.findAllByRole("radio");
	await user.press(firstChoice);

	expect(onSelect).toHaveBeenCalledWith(bestIssue);
});

test("a coupon below its minimum spend says what is missing and is not a choice", async () => {
	await renderPicker({ issues: [buildIssue({ minSpend: 2500 })] });

	expect(await screen.findByText(/Add \$16.00 more to use it/)).toBeOnTheScreen();
	expect(screen.queryByRole("radio")).toBeNull();
});

test("a redeemed reward is applied at once", async () => {
	const reward = buildCoupon({ title: "Free coffee", pointsCost: 100 });
	const issue = { ...buildIssue(), coupon: reward };
	api.onPost(`/members/${member.id}/redemptions`, { couponId: reward.id }).reply(201, issue);
	const { user, onSelect } = await renderPicker({ rewards: [reward] });

	await user.press(await screen.findByRole("button", { name: "Redeem points for Free coffee" }));
	await screen.findByText("Redeem 100 points?");
	await user.press(screen.getAllByRole("button", { name: "Redeem" }).at(-1));

	await waitFor(() => expect(onSelect).toHaveBeenCalledWith(issue));
});

test("a reward that costs too much shows the missing points and no button", async () => {
	await renderPicker({ rewards: [buildCoupon({ pointsCost: 250 })] });

	expect(await screen.findByText(/Needs 130 more points/)).toBeOnTheScreen();
	expect(screen.queryByRole("button", { name: /Redeem/ })).toBeNull();
});
