import { Buffer } from "buffer";
import { DeviceEventEmitter, Platform } from "react-native";

/** One socket of the native module, driven by the test as the game. Events come in the order that each system's source sends them. */
export class FakeSocket {
	state: "connecting" | "open" | "closed" = "connecting";

	paused = false;

	noDelay = false;

	readonly written: Buffer[] = [];

	constructor(readonly id: number, readonly host: string, readonly port: number) {}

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

	/** A refusal or a reset. The library's JavaScript answers it by destroying the socket. */
	fail(error: string | null) {
		this.state = "open";
		this.emit("error", { error });
	}

	close() {
		if (this.state === "connecting" && Platform.OS === "android") {
			throw new Error(`No socket with id ${this.id}`);
		}
		if (this.state !== "closed") {
			this.state = "closed";
			queueMicrotask(() => this.emit("close"));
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

const withId = (id: number) => sockets.find(socket => socket.id === id)!;

/** Stands in for react-native-tcp-socket's Java and Objective-C. */
export const fakeTcpModule = {
	connect: (id: number, host: string, port: number) => void sockets.push(new FakeSocket(id, host, port)),
	write: (id: number, base64: string) => void withId(id).written.push(Buffer.from(base64, "base64")),
	setNoDelay: (id: number, noDelay: boolean) => Object.assign(withId(id), { noDelay }),
	pause: (id: number) => Object.assign(withId(id), { paused: true }),
	resume: (id: number) => Object.assign(withId(id), { paused: false }),
	end: (id: number) => withId(id).close(),
	destroy: (id: number) => withId(id).close(),
	addListener() {},
	removeListeners() {}
};
