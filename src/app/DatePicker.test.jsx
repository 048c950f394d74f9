import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { renderInApp } from "../../test/renderApp";
import DatePicker from "./DatePicker";

jest.mock("@react-native-community/datetimepicker", () => {
	const { View } = require("react-native");
	return function SystemPicker(props) {
		return <View testID="system-picker" {...props} />;
	};
});

test.each([
	["date", "2026-03-10", new Date(2026, 2, 31, 23, 30), "2026-03-31"],
	["time", "10:30", new Date(2026, 2, 31, 0, 5), "00:05"],
])("a picked %s is returned as the phone shows it", async (mode, value, pickedDate, expected) => {
	const onSelect = jest.fn();
	const { user } = await renderInApp(<DatePicker mode={mode} value={value} onSelect={onSelect} />);

	await fireEvent(screen.getByTestId("system-picker"), "valueChange", {}, pickedDate);
	if (Platform.OS === "ios") {
		await user.press(screen.getByRole("button", { name: "Done" }));
	}

	expect(onSelect.mock.calls).toEqual([[expected]]);
});
