import { screen } from "@testing-library/react-native";

export function getButton(name) {
	return screen.getByRole("button", { name });
}

export function findButton(name) {
	return screen.findByRole("button", { name });
}
