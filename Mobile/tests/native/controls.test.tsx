import { expect, jest, test } from "@jest/globals";
import { aButton } from "@mud-client/engine/tests/support/SampleRecords";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { fill, mountApp, play, press } from "./support/Harness";

const button = (name: string) => screen.queryByRole("button", { name });

async function tapAt(name: string, timeStamp: number) {
	const target = await screen.findByRole("button", { name });
	await act(async () => fireEvent.press(target, { timeStamp, nativeEvent: { pageX: 350, pageY: 40 } }));
}

test("the pad and a button's tap and long press reach the game", async () => {
	const { client, socket } = await play();
	await act(async () => client.library.buttons.save(aButton({ holdBody: "recall" })));
	await tapAt("North", 0);
	await tapAt("North", 100);
	await press("Flee");
	await act(async () => fireEvent(button("Flee")!, "longPress"));
	await waitFor(() => expect(socket.received().toString()).toContain("north\r\nnorth\r\nflee\r\nrecall\r\n"));
});

test("an open keyboard has completions in place of the pad and the toolbar, and the pad's button closes it", async () => {
	const { client } = await play();
	await act(async () => client.sessions.get()[0]!.submit("kill goblin"));
	await press("Back");
	const state = jest.mocked(useKeyboardState);
	const closed = state.getMockImplementation()!;
	const dismiss = jest.spyOn(Keyboard, "dismiss");
	state.mockImplementation(select => closed(keyboard => select!({ ...keyboard, isVisible: true, height: 300 })));
	try {
		await act(async () => fireEvent.press(screen.getByRole("tab", { name: "Session" })));
		await screen.findByRole("button", { name: "kill goblin" });
		expect([button("North"), button("Disconnect")]).toEqual([null, null]);
		await fill("Command", "look gob");
		await press("goblin");
		expect(screen.getByLabelText("Command").props.value).toBe("look goblin");
		await press("Show the direction pad");
		expect(dismiss).toHaveBeenCalled();
	}
	finally {
		state.mockImplementation(closed);
	}
});

test("a quick second tap misses the control that took the first one's place, and a later one doesn't", async () => {
	await mountApp();
	await press("Add");
	await tapAt("Cancel", 10_000);
	await tapAt("Add", 10_150);
	expect(button("Save")).toBeNull();
	await tapAt("Add", 11_000);
	expect(button("Save")).not.toBeNull();
});
