import { describe, expect, jest, test } from "@jest/globals";
import type { Client } from "@mud-client/engine/client";
import { timerSchema } from "@mud-client/engine/validation";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";
import { pressNotification } from "./support/FakeNotifications";
import { phone } from "./support/FakePhone";
import { sockets } from "./support/FakeTcpModule";
import { passTime } from "./support/FakeTimers";
import { addProfile, connect, fill, mountApp, play, press, setAppState, setNetwork } from "./support/Harness";

const NOP = Buffer.of(255, 241);
const isAndroid = Platform.OS === "android";
const wait = (time: number) => act(() => passTime(time));
const alerts = () => [...phone.notifications.values()].filter(({ id }) => id !== phone.service);
const serviceTitle = () => phone.notifications.get(phone.service ?? "")?.title;
const stored = async () => JSON.stringify(await phone.database.all("SELECT * FROM preferences", []));

function addTimer({ library }: Client) {
	library.timers.save({ id: "timer", priority: 0, ...timerSchema.parse({ intervalSec: "10", repeat: true, body: "save" }) });
}

async function leave() {
	await wait(0);
	await setAppState("background");
	await wait(0);
}

describe("in the background", () => {
	test("timers and saves go on, a tell is a notification that opens its session, and nothing is drawn until the return", async () => {
		const { client, socket } = await play();
		await act(async () => addTimer(client));
		await press("Back");
		await leave();
		await act(async () => socket.send("Ann tells you '<b>come</b> & see'\r\n"));
		client.library.preferences.set("note", "written away");
		await wait(15_000);
		expect(socket.received().toString()).toContain("save\r\n");
		expect(await stored()).toContain("written away");
		expect(alerts()).toMatchObject([{ title: "Test game", body: "Ann tells you '<b>come</b> & see'" }]);

		await act(() => pressNotification(alerts()[0]!));
		await setAppState("active");
		await screen.findByText(/Ann tells you/);
		await waitFor(() => expect([alerts(), phone.heldSince]).toEqual([[], null]));

		await leave();
		await act(async () => socket.send("A bell rings.\r\n"));
		await wait(2000);
		expect(screen.queryByText("A bell rings.")).toBeNull();
		await setAppState("active");
		await screen.findByText("A bell rings.");
		expect(screen.queryByText(/suspended/)).toBeNull();
	});

	test("play goes on when the permission is refused, and the tab shows what is unread", async () => {
		phone.permissionAnswer = "refused";
		const { client, socket } = await play();
		await act(async () => addTimer(client));
		await press("Back");
		await addProfile("Second");
		await connect("Second");
		await leave();
		await act(async () => socket.send("Ann tells you 'hello'\r\n"));
		await wait(15_000);
		expect([phone.permission, phone.notifications.size]).toEqual(["refused", 0]);
		expect(socket.received().toString()).toContain("save\r\n");

		await setAppState("active");
		await screen.findByText("New alert");
		await act(async () => fireEvent.press(screen.getByRole("tab", { name: "Test game" })));
		await waitFor(() => expect(screen.queryByText("New alert")).toBeNull());
	});

	test("with the setting off nothing runs, and the session says when it was suspended", async () => {
		const { client, socket } = await play();
		await act(async () => {
			addTimer(client);
			client.library.saveSettings({ stayConnected: false });
		});
		await leave();
		await wait(15_000);
		expect([phone.service, phone.heldSince]).toEqual([null, null]);
		expect(socket.received().toString()).not.toContain("save");
		await setAppState("active");
		await screen.findByText(/The system suspended the app at \d/);
	});

	if (isAndroid) {
		test("the service lasts through keepalives and a reconnect, counts the sessions, and ends with the last", async () => {
			const { client, socket } = await play();
			await press("Back");
			await addProfile("Second");
			const second = await connect("Second");
			await leave();
			expect(serviceTitle()).toBe("2 sessions");
			await wait(65_000);
			expect(socket.received().includes(NOP)).toBe(true);

			await act(async () => second.fail("Connection reset"));
			await wait(3000);
			expect(alerts()).toMatchObject([{ title: "Second" }]);
			await act(async () => sockets[2]!.accept());
			await act(async () => client.sessions.get()[0]!.disconnect());
			await wait(0);
			expect(serviceTitle()).toBe("1 session");

			client.library.preferences.set("note", "last words");
			await act(() => pressNotification(phone.notifications.get(phone.service!)!, "Disconnect"));
			await wait(0);
			expect([sockets[2]!.state, phone.service, phone.headlessTasks, phone.heldSince]).toEqual(["closed", null, 0, null]);
			expect(await stored()).toContain("last words");
		});

		test("the processor may sleep while there is no network", async () => {
			await play();
			await leave();
			await setNetwork("none");
			await wait(0);
			expect([serviceTitle(), phone.heldSince]).toEqual(["1 session", null]);
			await setNetwork("wifi");
			await wait(0);
			expect(phone.heldSince).not.toBeNull();
		});
	}
	else {
		test("the grace period ends with a save, before iOS would end it", async () => {
			const { client } = await play();
			await leave();
			await wait(24_000);
			client.library.preferences.set("note", "last words");
			await wait(2000);
			expect(phone.heldSince).toBeNull();
			expect(await stored()).toContain("last words");
			await wait(60_000);
			await setAppState("active");
			await screen.findByText(/The system suspended the app at \d/);
		});
	}
});

test("in the foreground, a tell to another session is a toast and a vibration", async () => {
	const { socket } = await play();
	await press("Back");
	await act(async () => socket.send("Ann tells you 'hello'\r\n"));
	await screen.findByText("Test game: Ann tells you 'hello'");
	expect([phone.vibrations, alerts()]).toEqual([1, []]);
	await press("Open");
	await screen.findByLabelText("Command");
});

test("a move from Wi-Fi to cellular probes the sockets", async () => {
	const { socket } = await play();
	await setNetwork("wifi");
	await setNetwork("wifi");
	expect(socket.received().includes(NOP)).toBe(false);
	await setNetwork("cellular");
	expect(socket.received().includes(NOP)).toBe(true);
});

test("text arrives even when the screen is never idle", async () => {
	const { socket } = await play();
	phone.isNeverIdle = true;
	await act(async () => socket.send("A bell rings.\r\n"));
	await screen.findByText("A bell rings.");
});

test("a telnet link fills in a new server's form, asks before it replaces typed text, and never connects", async () => {
	jest.mocked(Linking.addEventListener).mockClear();
	jest.mocked(Linking.getInitialURL).mockResolvedValueOnce("telnet://wren:hunter2@first.test:4000");
	const client = await mountApp(() => screen.findAllByDisplayValue("first.test"));
	expect(screen.queryByDisplayValue(/wren|hunter2/)).toBeNull();
	await fill("Name", "Typed");
	await act(async () => jest.mocked(Linking.addEventListener).mock.calls.forEach(([, listener]) => listener({ url: "telnet://second.test" })));
	await press("Discard");
	await screen.findAllByDisplayValue("second.test");
	await press("Save");
	await screen.findAllByRole("button", { name: "Add" });
	expect(client.library.profiles.items.get()).toMatchObject([{ name: "second.test", host: "second.test", port: 23 }]);
	expect(sockets).toEqual([]);
});
