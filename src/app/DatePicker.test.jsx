import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { renderInApp, setOnline } from "../../test/renderApp";
import useIsOnline from "../hooks/useIsOnline";
import DatePicker from "./DatePicker";

jest.mock("@react-native-community/datetimepicker", () => {
	const { View } = require("react-native");
	return {
		__esModule: true,
		default: (props) => <View testID="system-picker" {...props} />,
		DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
	};
});

/** Each platform's way to move the picker to a date, and to confirm what it shows. */
const systemPicker = Platform.select({
	android: {
		// Opening the dialog again resets it to the `value` of that call.
		async pick(date) {
			DateTimePickerAndroid.open.mock.lastCall[0].value = date;
		},
		async confirm() {
			const [{ value, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
			await act(async () => onValueChange({}, value));
		},
	},
	ios: {
		pick: (date) => fireEvent(screen.getByTestId("system-picker"), "valueChange", {}, date),
		confirm: () => fireEvent.press(screen.getByRole("button", { name: "Done" })),
	},
});

test.each([
	["date", "2026-03-10", new Date(2026, 2, 31, 23, 30), "2026-03-31"],
	["time", "10:30", new Date(2026, 2, 31, 0, 5), "00:05"],
])("a picked %s is returned as the phone shows it", async (mode, value, pickedDate, expected) => {
	const onSelect = jest.fn();
	await renderInApp(<DatePicker mode={mode} value={value} onSelect={onSelect} />);

	await systemPicker.pick(pickedDate);
	await systemPicker.confirm();

	expect(onSelect.mock.calls).toEqual([[expected]]);
});

test("a value after the maximum is confirmed as the maximum", async () => {
	const onSelect = jest.fn();
	await renderInApp(
		<DatePicker mode="date" value="2026-03-10" maximum="2026-03-05" onSelect={onSelect} />,
	);

	await systemPicker.confirm();

	expect(onSelect.mock.calls).toEqual([["2026-03-05"]]);
});

test("the selection survives a render of the screen behind the picker", async () => {
	const onSelect = jest.fn();
	function Parent() {
		useIsOnline();
		return <DatePicker mode="date" value="2026-03-10" onSelect={(date) => onSelect(date)} />;
	}
	await renderInApp(<Parent />);
	await systemPicker.pick(new Date(2026, 2, 20));

	await setOnline(false);
	await systemPicker.confirm();

	expect(onSelect.mock.calls).toEqual([["2026-03-20"]]);
});
