import TcpSocket from "react-native-tcp-socket";
import type { MudTransport } from "@mud-client/engine/types/Platform";
import { TransportListeners } from "../TransportListeners";

/** The library has none by default, and a connection that the session gave up on would hold a native thread for minutes. */
const CONNECT_TIMEOUT_MS = 16_000;

export class PhoneTransport extends TransportListeners implements MudTransport {
	private socket: TcpSocket.Socket | null = null;

	private state: "opening" | "open" | "ending" | "closed" = "opening";

	connect(host: string, port: number): Promise<void> {
		return new Promise((resolve, reject) => {
			if (this.state === "closed") {
				throw new Error("ECANCELED");
			}
			const socket = TcpSocket.createConnection({ host, port, connectTimeout: CONNECT_TIMEOUT_MS }, () => {
				if (this.state === "closed") {
					socket.destroy();
					return;
				}
				this.state = "open";
				socket.setNoDelay(true);
				resolve();
			});
			const end = (error: Error | null): void => {
				reject(error ?? new Error("ECANCELED"));
				this.finish(socket, error);
			};
			socket.on("data", bytes => this.dataListener?.(bytes as Uint8Array));

			// Despite the library's types an error is a string, or null. A `close` that says nothing follows it.
			socket.on("error", (reason: unknown) => end(new Error(String(reason ?? "ECONNRESET"))));
			socket.on("end", () => end(null));
			socket.on("close", () => end(null));
			this.socket = socket;
		});
	}

	write(bytes: Uint8Array): void {
		if (this.state === "open") {
			this.socket?.write(bytes);
		}
	}

	pause(): void {
		if (this.state === "open") {
			this.socket?.pause();
		}
	}

	resume(): void {
		if (this.state === "open") {
			this.socket?.resume();
		}
	}

	close(): void {
		this.dataListener = null;
		this.closeListener = null;

		// Destroying a socket whose connect is still queued can crash Android, so that one is destroyed when it opens.
		if (this.state === "open") {
			// Android's reading thread never ends while it is paused.
			this.socket?.resume();
			this.socket?.destroy();
		}
		this.state = "closed";
	}

	private finish(socket: TcpSocket.Socket, error: Error | null): void {
		const wasOpen = this.state === "open";
		if (wasOpen) {
			// The library holds back what arrived during a pause, and the game's last words must come before the close.
			this.state = "ending";
			socket.resume();
		}
		this.state = "closed";
		if (wasOpen) {
			this.closeListener?.(error);
		}
	}
}
