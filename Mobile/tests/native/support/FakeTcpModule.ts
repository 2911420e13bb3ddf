import { Buffer } from "buffer";
import { DeviceEventEmitter, Platform } from "react-native";

/** One socket of the native module, driven by the test as the game. Events come in the order that each system's source, with our patch, sends them. */
export class FakeSocket {
	state: "connecting" | "open" | "closed" = "connecting";

	paused = false;

	noDelay = false;

	/** A game that has stopped reading leaves every write unfinished. */
	reading = true;

	readonly written: Buffer[] = [];

	constructor(readonly id: number, readonly host: string, readonly port: number, readonly options: object) {}

	accept() {
		this.state = "open";
		this.emit("connect", { connection: { remoteAddress: this.host, remotePort: this.port } });
	}

	send(data: string | Uint8Array | number[]) {
		this.emit("data", { data: (typeof data === "string" ? Buffer.from(data) : Buffer.from(data)).toString("base64") });
	}

	/** Android reports the end, and closes when the library's JavaScript asks. iOS just closes. */
	hangUp() {
		if (Platform.OS === "android") {
			this.emit("end");
		}
		else {
			this.close();
		}
	}

	/** A refusal or a reset. iOS then closes by itself, and Android when the library's JavaScript destroys the socket. */
	fail(error: string | null) {
		if (Platform.OS === "ios") {
			this.close();
		}
		this.emit("error", { error });
	}

	/** In any state, it is reported once. */
	close() {
		if (this.state !== "closed") {
			this.state = "closed";
			queueMicrotask(() => this.emit("close"));
		}
	}

	write(base64: string, msgId: number) {
		this.written.push(Buffer.from(base64, "base64"));
		if (this.reading) {
			queueMicrotask(() => this.emit("written", { msgId }));
		}
	}

	received() {
		return Buffer.concat(this.written);
	}

	private emit(name: string, fields = {}) {
		DeviceEventEmitter.emit(name, { id: this.id, ...fields });
	}
}

/** Every socket that the app has opened in this test, oldest first. */
export const sockets: FakeSocket[] = [];

/** A closed socket has left the module's list. Android ignores a call for it, and iOS answers with an error. */
function call(id: number, action: (socket: FakeSocket) => unknown) {
	const socket = sockets.find(candidate => candidate.id === id && candidate.state !== "closed");
	if (socket) {
		action(socket);
	}
	else if (Platform.OS === "ios") {
		queueMicrotask(() => DeviceEventEmitter.emit("error", { id, error: `no client found with id ${id}` }));
	}
}

/** Stands in for react-native-tcp-socket's Java and Objective-C. */
export const fakeTcpModule = {
	connect: (id: number, host: string, port: number, options: object) => void sockets.push(new FakeSocket(id, host, port, options)),
	write: (id: number, base64: string, msgId: number) => call(id, socket => socket.write(base64, msgId)),
	setNoDelay: (id: number, noDelay: boolean) => call(id, socket => Object.assign(socket, { noDelay })),
	pause: (id: number) => call(id, socket => Object.assign(socket, { paused: true })),
	resume: (id: number) => call(id, socket => Object.assign(socket, { paused: false })),
	end: (id: number) => call(id, socket => socket.close()),
	destroy: (id: number) => call(id, socket => socket.close()),
	addListener() {},
	removeListeners() {}
};
