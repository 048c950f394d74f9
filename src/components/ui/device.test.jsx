import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import {
	AccessibilityInfo,
	BackHandler,
	Dimensions,
	Platform,
	ScrollView,
	TextInput,
} from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { renderInApp } from "../../../test/renderApp";
import Button from "./Button";
import Header from "./Header";
import Sheet from "./Sheet";
import TextField from "./TextField";

const PORTRAIT = { width: 390, height: 844, scale: 3, fontScale: 1 };
const LANDSCAPE = { ...PORTRAIT, width: 844, height: 390 };

function setKeyboardHeight(height) {
	useKeyboardState.mockImplementation((select) => select({ isVisible: height > 0, height }));
}

function renderFormSheet() {
	return renderInApp(
		<Sheet title="Add member" footer={<Button label="Save" />} onClose={jest.fn()}>
			<TextField label="Phone" />
		</Sheet>,
	);
}

beforeEach(() => {
	setKeyboardHeight(0);
	Dimensions.set({ window: PORTRAIT });
});

describe("a sheet above the keyboard", () => {
	test("keeps its footer in portrait", async () => {
		setKeyboardHeight(336);

		await renderFormSheet();

		expect(screen.getByRole("button", { name: "Save" })).toBeVisible();
	});

	test("gives the whole height to its fields in landscape", async () => {
		Dimensions.set({ window: LANDSCAPE });
		setKeyboardHeight(210);

		await renderFormSheet();

		expect(screen.queryByRole("button", { name: "Save" })).not.toBeOnTheScreen();
		expect(screen.getByLabelText("Phone")).toBeVisible();
	});

	test("scrolls the focused input into view when it shrinks", async () => {
		const input = { measureLayout: (_parent, onSuccess) => onSuccess(0, 500, 300, 50) };
		const getFocusedInput = jest.spyOn(TextInput.State, "currentlyFocusedInput");
		setKeyboardHeight(336);
		await renderFormSheet();
		getFocusedInput.mockReturnValueOnce(input);
		const [scrollView] = screen
			.getByLabelText("Add member")
			.queryAll(({ type }) => type === "RCTScrollView");

		await fireEvent(scrollView, "layout", {
			nativeEvent: { layout: { height: 200 } },
		});

		expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 390 });
	});
});

describe("screen readers", () => {
	function StackedSheets() {
		const [sheetCount, setSheetCount] = useState(0);
		const openSheet = () => setSheetCount(sheetCount + 1);
		const closeSheet = () => setSheetCount(sheetCount - 1);
		return (
			<>
				<Button label="Open cart" onPress={openSheet} />
				<Sheet visible={sheetCount > 0} title="Cart" onClose={closeSheet}>
					<Button label="Edit line" onPress={openSheet} />
					<Sheet visible={sheetCount > 1} title="Options" onClose={closeSheet} />
				</Sheet>
			</>
		);
	}

	async function pressButtons(...names) {
		const { user } = await renderInApp(<StackedSheets />);
		for (const name of names) {
			await user.press(screen.getByRole("button", { name }));
		}
	}

	test("cannot reach the screen behind a sheet", async () => {
		await pressButtons("Open cart");

		expect(screen.queryByRole("button", { name: "Open cart" })).toBeNull();
	});

	test("reach only the top one of two sheets", async () => {
		await pressButtons("Open cart", "Edit line");

		expect(screen.getAllByRole("heading")).toEqual([screen.getByText("Options")]);
	});

	test("reach the screen again once its sheets are closed", async () => {
		await pressButtons("Open cart", "Edit line", "Close", "Close");

		expect(screen.getByRole("button", { name: "Open cart" })).toBeOnTheScreen();
	});
});

test("a header's own back action takes over the back button, on Android only", async () => {
	const addListener = jest.spyOn(BackHandler, "addEventListener");
	const onBack = jest.fn();
	function Steps() {
		const [isSecondStep, setIsSecondStep] = useState(false);
		return isSecondStep ? (
			<Header title="Columns" onBack={onBack} />
		) : (
			<Button label="Next" onPress={() => setIsSecondStep(true)} />
		);
	}
	const { user } = await renderInApp(<Steps />);
	await user.press(screen.getByRole("button", { name: "Next" }));

	await act(async () => addListener.mock.calls.findLast(([, listener]) => listener()));

	expect(onBack).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});

test("a field's error is announced on iOS, which has no live regions", async () => {
	await renderInApp(<TextField label="Phone" error="Enter a phone number" />);

	expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(
		Platform.select({ ios: [["Enter a phone number", { queue: true }]], android: [] }),
	);
});
