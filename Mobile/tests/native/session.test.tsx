import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo, BackHandler, Dimensions, Platform } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { addProfile, connect, fill, mountApp, play, press, send, setNetwork } from "./support/Harness";

const WILL_ECHO = Buffer.of(255, 251, 1);

describe("the keyboard", () => {
	test("corrects nothing, stays up after sending, and a phone's quotes reach the game as typed", async () => {
		const { socket } = await play();
		expect(screen.getByLabelText("Command").props).toMatchObject({ autoCorrect: false, autoCapitalize: "none", spellCheck: false, submitBehavior: "submit" });
		await send("cast ‘heal’");
		await waitFor(() => expect(socket.received().toString()).toContain("cast 'heal'\r\n"));
		expect(screen.getByLabelText("Command").props.value).toBe("");
	});

	test("keeps the line breaks of pasted text, and asks before sending the lines", async () => {
		const { socket } = await play();
		expect(screen.getByLabelText("Command").props.multiline).toBe(true);
		await fill("Command", "one;1\ntwo\nthree");
		await press("Send lines");
		await waitFor(() => expect(socket.received().toString()).toContain("one;1\r\ntwo\r\nthree\r\n"));
	});

	test("has room made for it below the command field", async () => {
		await play();
		let view = screen.getByLabelText("Command").parent;
		while (view && view.props.behavior === undefined) {
			view = view.parent;
		}
		expect(view?.props).toMatchObject({ behavior: "padding", enabled: true });
	});

	test("takes the header's place where it leaves little room", async () => {
		await play();
		const height = Dimensions.get("window").height - 200;
		const state = jest.mocked(useKeyboardState);
		const closed = state.getMockImplementation()!;
		state.mockImplementation(select => closed(keyboard => select!({ ...keyboard, isVisible: true, height })));
		try {
			await press("Chat");
			await press("Back");
			await screen.findByLabelText("Command");
			expect(screen.queryByRole("button", { name: "Close session" })).toBeNull();
		}
		finally {
			state.mockImplementation(closed);
		}
	});

	test("offers digits for numbers, and hides a password", async () => {
		await mountApp();
		await press("Add");
		expect(screen.getByLabelText("Port").props.inputMode).toBe("numeric");
		expect(screen.getByLabelText("Password").props.secureTextEntry).toBe(true);
	});
});

describe("a finger on the output", () => {
	const scrolledTo = (y: number) => ({
		nativeEvent: { contentOffset: { x: 0, y }, contentSize: { width: 390, height: 2000 }, layoutMeasurement: { width: 390, height: 700 } }
	});

	test("holds it when it drags up, and lets it follow at the end again", async () => {
		const { socket } = await play();
		await act(async () => socket.send("A mossy cellar.\r\n"));
		const line = await screen.findByText("A mossy cellar.");
		const scroller = screen.UNSAFE_root.find(view => String(view.type) === "RCTScrollView" && view.findAll(child => child === line).length > 0);
		await act(async () => fireEvent(screen.getByLabelText("Game output"), "layout", { nativeEvent: { layout: { width: 390, height: 700 } } }));
		await act(async () => fireEvent.scroll(scroller, scrolledTo(1300)));
		await act(async () => fireEvent(scroller, "scrollBeginDrag", scrolledTo(1300)));
		expect(screen.queryByRole("button", { name: "Latest" })).toBeNull();
		await act(async () => fireEvent.scroll(scroller, scrolledTo(1200)));
		await screen.findByRole("button", { name: "Latest" });
		await waitFor(() => {
			[1200, 1300].forEach(y => fireEvent.scroll(scroller, scrolledTo(y)));
			expect(screen.queryByRole("button", { name: "Latest" })).toBeNull();
		});
	});
});

describe("a screen reader", () => {
	test("is given the visible session's lines in order, queued, without the gagged or the hidden", async () => {
		jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
		const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);
		const { client, socket: hidden } = await play("Hidden");
		await press("Back");
		await addProfile("Shown");
		const shown = await connect("Shown");
		const gag = { id: "gag", profileId: null, name: "", pattern: "hungry", isRegex: false, action: "gag", body: "", colour: null, priority: 0, enabled: true } as const;
		await act(async () => client.library.triggers.save(gag));
		announce.mockClear();

		await act(async () => hidden.send("unheard\r\n"));
		await act(async () => shown.send("one\r\ntwo\r\nYou are hungry.\r\nthree\r\nWho goes there? "));
		await waitFor(() => expect(announce).toHaveBeenCalledTimes(4));
		await act(async () => shown.send("\r\nYou are hu"));
		await act(() => new Promise<void>(resolve => client.clock.after(milliseconds(700), resolve)));
		await act(async () => shown.send("ngry.\r\nfour\r\n"));
		await waitFor(() => expect(announce.mock.calls).toEqual(["one", "two", "three", "Who goes there? ", "four"].map(text => [text, { queue: true }])));
	});
});

describe("without a network", () => {
	test("Session says so, and Reconnect waits for its return", async () => {
		await play();
		await press("Disconnect");
		await act(async () => fireEvent.press(screen.getAllByRole("button", { name: "Disconnect" }).at(-1)!));
		await setNetwork("none");
		await screen.findByText("No network");
		await screen.findByRole("button", { name: "Reconnect", disabled: true });
		await setNetwork("wifi");
		await screen.findByRole("button", { name: "Reconnect", disabled: false });
	});
});

if (Platform.OS === "android") {
	describe("the back button", () => {
		let handlers: (() => unknown)[] = [];
		const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => {});
		const pressBack = () => act(async () => void handlers.findLast(handler => handler()));

		beforeEach(() => {
			handlers = [];
			exitApp.mockClear();
			jest.spyOn(BackHandler, "addEventListener").mockImplementation((_name, handler) => {
				handlers.push(handler as () => unknown);
				return { remove: () => void (handlers = handlers.filter(other => other !== handler)) };
			});
		});

		test("asks before it leaves an editor with typed text", async () => {
			await mountApp();
			await press("Add");
			await fill("Name", "Cellar");
			await pressBack();
			await press("Discard");
			await screen.findByText("No servers yet");
		});

		test("closes the password prompt, then a panel, then Session, and only then the app", async () => {
			const { socket } = await play();
			await act(async () => socket.send(WILL_ECHO));
			await screen.findByLabelText("Password");
			await pressBack();
			await press("Chat");
			await pressBack();
			await screen.findByLabelText("Command");
			await pressBack();
			await screen.findByText("game.test:4000");
			expect(exitApp).not.toHaveBeenCalled();
			await pressBack();
			expect(exitApp).toHaveBeenCalledTimes(1);
		});

		test("leaves the app from the start screen, after the header led back to it", async () => {
			await play();
			await press("Back");
			await pressBack();
			expect(exitApp).toHaveBeenCalledTimes(1);
		});
	});
}
