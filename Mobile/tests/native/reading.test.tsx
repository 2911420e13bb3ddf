import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Linking, StyleSheet } from "react-native";
import { serverLines, YARD } from "@mud-client/engine/tests/layout/Support";
import { LineList } from "@/components/list/LineList";
import { play, press } from "./support/Harness";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

test("a tap gives the word under it, and a long press copies the game's own lines", async () => {
	const onWordTap = jest.fn();
	render(<LineList label="Game" lines={serverLines(YARD)} fontSize={14} mode="auto" actions={{ onWordTap }} />);
	const paragraph = screen.getByText(YARD.join(" "));
	const lines = ["   A low arch opens ", "on a yard where the "].map((text, row) => ({ text, x: 0, y: 18 * row, width: 200, height: 18 }));
	fireEvent(paragraph, "textLayout", { nativeEvent: { lines } });
	fireEvent.press(paragraph, { nativeEvent: { locationX: 65, locationY: 25 } });
	fireEvent.press(paragraph, { nativeEvent: { locationX: 260, locationY: 25 } });
	expect(onWordTap.mock.calls).toEqual([["yard"]]);
	await act(async () => fireEvent(paragraph, "longPress"));
	expect(setStringAsync).toHaveBeenCalledWith(YARD.join("\n"));
});

test("a wide table shrinks and opens at full size, and a link opens once the player agrees", async () => {
	const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
	const { socket } = await play();
	await act(async () => socket.send(`Sword${" ".repeat(200)}12 gold\r\nSee https://example.org/rules.\r\n`));
	const sizes = () => screen.getAllByText(/^Sword/).map(row => StyleSheet.flatten(row.props.style).fontSize);
	const link = await screen.findByRole("link", { name: "https://example.org/rules" });
	expect(sizes()).toEqual([7]);
	await act(async () => fireEvent.press(screen.getByTestId("art")));
	expect(Math.max(...sizes())).toBeGreaterThanOrEqual(14);
	await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Back" }).at(-1)!));

	await act(async () => fireEvent.press(link));
	expect(openUrl).not.toHaveBeenCalled();
	await press("Open");
	expect(openUrl).toHaveBeenCalledWith("https://example.org/rules");
});
