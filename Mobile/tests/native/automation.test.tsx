import { expect, it } from "@jest/globals";
import { gmcpFrame } from "@mud-client/protocol/gmcp/GmcpCodec";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { phone } from "./support/FakePhone";
import { addProfile, connect, fill, mountApp, play, press, send } from "./support/Harness";

const OFFER_GMCP = [255, 251, 201];

async function tap(label) {
	const [target] = await screen.findAllByLabelText(label);
	await act(async () => fireEvent.press(target));
}

async function add(fields, choice?) {
	await press("Add");
	if (choice) {
		await tap(choice);
	}
	for (const [label, text] of Object.entries(fields)) {
		await fill(label, text);
	}
	await press("Save");
}

async function report(socket, name, body) {
	await act(async () => socket.send([...OFFER_GMCP, ...gmcpFrame(name, JSON.stringify(body))]));
}

it("rules and variables are added, reordered by a screen reader, stored and run", async () => {
	await mountApp();
	await addProfile("Cellar");
	await tap("Automation");
	await add({ Pattern: "^You are hungry" }, "Gag");
	await tap("Aliases");
	await add({ Pattern: "k *", Body: "kick %1" });
	await add({ Pattern: "k*", Body: "kill ${target}" });
	const handle = await screen.findByLabelText("Reorder k*");
	await act(async () => fireEvent(handle, "accessibilityAction", { nativeEvent: { actionName: "Move up" } }));
	await tap("Variables");
	await add({ Name: "target", Value: "“big rat”" });
	await screen.findByLabelText("target");
	await waitFor(async () => expect(await phone.database.all("SELECT key FROM aliases UNION ALL SELECT key FROM variables", [])).toHaveLength(3));

	await tap("Servers");
	const socket = await connect("Cellar");
	await send("k orc");
	await waitFor(() => expect(socket.received().toString()).toMatch(/^kill .big rat.\r\n$/));
	await act(async () => socket.send("You are hungry.\r\nYou are thirsty.\r\n"));
	await screen.findByText("You are thirsty.");
	expect(screen.queryByText("You are hungry.")).toBeNull();
});

it("an invalid rule shows its reason and is not saved", async () => {
	const client = await mountApp();
	await tap("Automation");
	await tap("Timers");
	await add({ Interval: "0", Body: "look" });
	await screen.findByText(/from 0\.1/);
	expect(screen.getByLabelText("Body").props.value).toBe("look");
	expect(client.library.timers.items.get()).toEqual([]);
});

it("a gauge fills, and its quick menu leads to its editor", async () => {
	const { socket } = await play();
	await report(socket, "Char.Vitals", { hp: 30, maxhp: 150 });
	await screen.findByText("20%");
	const gauge = screen.getByRole("progressbar", { name: "HP", value: { text: "30 of 150, 20%, critical" } });
	await act(async () => fireEvent(gauge, "accessibilityAction", { nativeEvent: { actionName: "longpress" } }));
	await press("Edit gauge");
	await fill("Critical %", "10");
	await press("Save");
	await screen.findByRole("progressbar", { name: "HP", value: { text: "30 of 150, 20%, low" } });
});

it("Chat lists messages and filters them by channel", async () => {
	const { socket } = await play();
	await report(socket, "Comm.Channel", { chan: "gossip", player: "Ann", msg: "A rumour" });
	await report(socket, "Comm.Channel", { chan: "tell", player: "Bob", msg: "A secret" });
	await press("Chat");
	await screen.findByText("A rumour");
	await tap("tell");
	await screen.findByText("A secret");
	expect(screen.queryByText("A rumour")).toBeNull();
});

it("renaming a variable keeps the value that the game gave it while the form was open", async () => {
	const client = await mountApp();
	await addProfile("Cellar");
	const { id } = client.library.profiles.items.get()[0];
	await client.saveVariable(id, "kills", 1);
	await tap("Automation");
	await tap("Variables");
	await tap("kills");
	await fill("Name", "score");
	await act(() => client.saveVariable(id, "kills", 2));
	await press("Save");
	await screen.findByLabelText("score");
	expect([...(await client.library.profileData(id)).variables.entries()]).toEqual([["score", 2]]);
});
