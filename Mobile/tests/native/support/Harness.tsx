import { afterEach, expect, jest } from "@jest/globals";
import type { Client } from "@mud-client/engine/client";
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";
import { Lifecycle } from "@/boot/Lifecycle";
import { Root } from "@/boot/Root";
import { phone } from "./FakePhone";
import { sockets } from "./FakeTcpModule";
import { passTime } from "./FakeTimers";

const clients: Client[] = [];

afterEach(async () => {
	if (AppState.currentState !== "active") {
		await setAppState("active");
	}
	for (const client of clients.splice(0)) {
		await act(async () => {
			client.sessions.get().forEach(session => client.closeSession(session));
			await client.library.flush();
		});
	}
});

/** Starts the whole native app, whatever screen that ends on. */
export async function startApp() {
	const lifecycle = new Lifecycle();
	render(<Root lifecycle={lifecycle} />);
	await act(() => lifecycle.start());
	return lifecycle;
}

/** Starts the app, and waits for its first screen. */
export async function mountApp(firstScreen = () => screen.findAllByRole("button", { name: "Add" })) {
	const phase = (await startApp()).phase.getState();
	if (phase.name !== "running") {
		throw new Error(`The app did not start: ${JSON.stringify(phase)}`);
	}
	clients.push(phase.client);
	await firstScreen();
	return phase.client;
}

export async function press(name: string | RegExp) {
	const [button] = await screen.findAllByRole("button", { name });
	await act(async () => fireEvent.press(button!));
}

export async function fill(label: string, text: string) {
	const field = await screen.findByLabelText(label);
	await act(async () => fireEvent.changeText(field, text));
}

/** From the Servers list, and back to it. Further fields go by their labels. */
export async function addProfile(name: string, fields: Record<string, string> = {}) {
	await press("Add");
	for (const [label, text] of Object.entries({ Name: name, Host: "game.test", Port: "4000", ...fields })) {
		await fill(label, text);
	}
	await press("Save");
}

/** From the Servers list. Gives the game's end of the socket: drive it inside `act`. */
export async function connect(name: string) {
	const opened = sockets.length;
	const card = await screen.findByText(name);
	await act(async () => fireEvent.press(card));
	await waitFor(() => expect(sockets.length).toBeGreaterThan(opened));
	const socket = sockets[opened]!;
	await act(async () => socket.accept());
	await screen.findAllByLabelText(`${name}: connected`);
	return socket;
}

/** Mounts the app, adds a server and connects to it. */
export async function play(name = "Test game") {
	const client = await mountApp();
	await addProfile(name);
	return { client, socket: await connect(name) };
}

export async function send(command: string) {
	await fill("Command", command);
	await act(async () => fireEvent(screen.getByLabelText("Command"), "submitEditing"));
}

export async function setAppState(state: AppStateStatus) {
	AppState.currentState = state;
	await act(async () => {
		phone.appStateListeners.forEach(listener => listener(state));
		await passTime(0);
	});
}

export async function setNetwork(type: "wifi" | "cellular" | "none") {
	const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
	await act(async () => listener({ type, isConnected: type !== "none" } as Parameters<typeof listener>[0]));
}
