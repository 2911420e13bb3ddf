import { describe, expect, jest, test } from "@jest/globals";
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { phone } from "./support/FakePhone";
import { sockets } from "./support/FakeTcpModule";
import { addProfile, connect, mountApp, play, press, send, setAppState, setNetwork, startApp } from "./support/Harness";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const NOP = Buffer.of(255, 241);
const storedPreferences = async () => JSON.stringify(await phone.database.all("SELECT * FROM preferences", []));

describe("the native app", () => {
	test("plays a session", async () => {
		const { socket } = await play();
		await act(async () => socket.send("\x1b[32mA mossy cellar.\x1b[0m\r\n"));
		await screen.findByText("A mossy cellar.");
		await send("look");
		await waitFor(() => expect(socket.received().toString()).toContain("look\r\n"));
		await send("quit");
		await act(async () => socket.hangUp());
		await screen.findAllByLabelText("Test game: disconnected");
	});

	test("keeps a password in the secure store and logs in with it", async () => {
		await mountApp();
		await addProfile("Keep", { "Character name": "Wren", "Password": "hunter2" });
		const socket = await connect("Keep");
		await act(async () => socket.send("Name: "));
		await waitFor(() => expect(socket.received().toString()).toContain("Wren\r\n"));
		await act(async () => socket.send("Password: "));
		await waitFor(() => expect(socket.received().toString()).toContain("hunter2\r\n"));
		expect([...phone.passwords.values()]).toEqual(["hunter2"]);
		expect(JSON.stringify(await phone.database.all("SELECT * FROM profiles", []))).not.toContain("hunter2");
	});

	test("follows the network without probing an outside address", async () => {
		const client = await mountApp();
		expect(jest.mocked(NetInfo.configure).mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
		await setNetwork("none");
		expect(client.online.get()).toBe(false);
		await screen.findAllByText(/No network/);
		await setNetwork("wifi");
		expect(client.online.get()).toBe(true);
	});

	test("keeps the screen awake while connected, if the setting is on", async () => {
		const { client } = await play();
		await waitFor(() => expect(phone.awake).toBe(true));
		for (const keepScreenAwake of [false, true]) {
			await act(async () => client.library.saveSettings({ keepScreenAwake }));
			await waitFor(() => expect(phone.awake).toBe(keepScreenAwake));
		}
		await act(async () => client.sessions.get()[0]!.disconnect());
		await waitFor(() => expect(phone.awake).toBe(false));
	});

	test("saves on leaving the foreground", async () => {
		const client = await mountApp();
		client.library.preferences.set("note", "unsaved");
		await setAppState("background");
		expect(await storedPreferences()).toContain("unsaved");
	});

	test("shows a banner while writes fail, and loses none of them", async () => {
		const banner = "Your latest changes are not stored yet";
		const storedProfiles = async () => JSON.stringify(await phone.database.all("SELECT * FROM profiles", []));
		await mountApp();
		phone.database.failure = "disk full";
		await addProfile("Cellar");
		await addProfile("Attic");
		await screen.findByText(banner);
		expect(screen.getByText(/Saving failed \(disk full\)/)).toBeTruthy();
		await screen.findByText("Cellar");
		await screen.findByText("Attic");
		await press("Try again");
		expect(screen.getByText(banner)).toBeTruthy();
		expect(await storedProfiles()).toBe("[]");

		const retry = screen.getByRole("button", { name: "Try again" });
		phone.database.failure = null;
		await act(async () => fireEvent.press(retry));
		await waitFor(() => expect(screen.queryByText(banner)).toBeNull());
		expect(await storedProfiles()).toMatch(/Cellar.*Attic/);
	});

	test("finds on its return that a socket died in the background, and reconnects", async () => {
		const { socket } = await play();
		await setAppState("background");
		await setAppState("active");
		expect(socket.received().includes(NOP)).toBe(true);
		await act(async () => socket.fail("Broken pipe"));
		await screen.findAllByLabelText("Test game: reconnecting");
		await waitFor(() => expect(sockets).toHaveLength(2));
	});

	test("saves, hangs up and shows the crash screen after an uncaught error", async () => {
		const { client, socket } = await play();
		client.library.preferences.set("note", "unsaved");
		await act(async () => phone.onUncaught(new RangeError("Wren tells you a secret")));
		await screen.findByText("Sorry, something went wrong");
		expect(await storedPreferences()).toContain("unsaved");
		expect(socket.state).toBe("closed");

		await press("Copy error details");
		const [details] = jest.mocked(Clipboard.setStringAsync).mock.lastCall!;
		expect(details).toContain("RangeError");
		expect(details).not.toContain("secret");
	});

	test("says so when the last changes could not be saved before the crash screen", async () => {
		const client = await mountApp();
		phone.database.failure = "disk full";
		client.library.preferences.set("note", "unsaved");
		await act(async () => phone.onUncaught(new Error("forced")));
		await screen.findByText(/latest changes could not be saved/);
		phone.database.failure = null;
	});

	test("leaves a newer database as it is", async () => {
		await phone.database.exec("PRAGMA user_version = 999");
		await startApp();
		await screen.findByText("Your data is from a newer version");
		expect(await phone.database.all("SELECT * FROM sqlite_master", [])).toEqual([]);
	});
});
