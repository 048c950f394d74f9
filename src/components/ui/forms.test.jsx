import { zodResolver } from "@hookform/resolvers/zod";
import { fireEvent, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { renderInApp } from "../../../test/renderApp";
import useFormatters from "../../hooks/useFormatters";
import { createMoneyRule } from "../../utils/numberRules";
import Button from "./Button";
import DateField from "./DateField";
import FormField from "./FormField";
import ListField from "./ListField";
import MoneyField from "./MoneyField";
import Sheet from "./Sheet";

function PriceForm({ onSubmit }) {
	const { formatMoney } = useFormatters();
	const schema = z.object({ price: createMoneyRule({ formatMoney }) });
	const form = useForm({ resolver: zodResolver(schema), defaultValues: { price: null } });

	return (
		<>
			<FormField as={MoneyField} control={form.control} name="price" label="Price" />
			<Button label="Save" onPress={form.handleSubmit(({ price }) => onSubmit(price))} />
		</>
	);
}

async function submitPrice(text, brand) {
	const onSubmit = jest.fn();
	const { user } = await renderInApp(<PriceForm onSubmit={onSubmit} />, { brand });
	await user.paste(await screen.findByLabelText("Price"), text);
	await user.press(screen.getByRole("button", { name: "Save" }));
	return onSubmit;
}

test("MoneyField submits minor units of the brand's currency", async () => {
	const onSubmit = await submitPrice("5.634", { currency: "KWD", currencyExponent: 3 });

	expect(onSubmit).toHaveBeenCalledWith(5634);
});

test.each([
	["", "Required"],
	["4.505", "Enter an amount with no extra decimals or letters"],
	["100000", "Must be at most $99,999.99"],
])("MoneyField explains why %j is refused", async (text, message) => {
	await submitPrice(text);

	expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("DateField reports the date chosen in the system picker", async () => {
	const onChange = jest.fn();
	const { user } = await renderInApp(
		<DateField label="From" value="2026-03-10" onChange={onChange} />,
	);

	await user.press(await screen.findByRole("button", { name: "From, Mar 10, 2026" }));
	await fireEvent(screen.getByTestId("date-picker"), "select", "2026-03-12");

	expect(onChange).toHaveBeenCalledWith("2026-03-12");
});

test("ListField searches a long list", async () => {
	const options = Array.from({ length: 30 }, (_, index) => ({
		value: index,
		label: `Zone ${index}`,
	}));
	const onChange = jest.fn();
	const { user } = await renderInApp(
		<ListField label="Zone" options={options} onChange={onChange} />,
	);

	await user.press(await screen.findByRole("button", { name: "Zone" }));
	await user.paste(screen.getByPlaceholderText("Search"), "29");
	await user.press(screen.getByRole("radio"));

	expect(onChange).toHaveBeenCalledWith(29);
});

test("a sheet with edits stays open when the user keeps editing", async () => {
	const onClose = jest.fn();
	const { user } = await renderInApp(<Sheet isDirty title="Edit" onClose={onClose} />);

	await user.press(await screen.findByRole("button", { name: "Close" }));
	await user.press(screen.getByRole("button", { name: "Keep editing" }));

	expect(onClose).not.toHaveBeenCalled();
});

test("a button ignores presses while its action is pending", async () => {
	const onPress = jest.fn(() => new Promise(() => {}));
	const { user } = await renderInApp(<Button label="Save" onPress={onPress} />);

	await user.press(await screen.findByRole("button", { name: "Save" }));
	await user.press(screen.getByRole("button", { name: "Save" }));

	expect(onPress).toHaveBeenCalledTimes(1);
});
