import { Socket } from "node:net";
import type { MudTransport } from "@mud-client/engine/types/Platform";

/** A game that leaves this much unread has stopped listening, and more would only fill memory. */
const MAX_UNSENT_BYTES = 16 * 1024 * 1024;

/** When a host has several addresses and all of them fail, Node's error has a code and no message. */
function withMessage(error: NodeJS.ErrnoException): Error {
	return error.message ? error : new Error(error.code, { cause: error });
}

export class NodeTransport implements MudTransport {
	private readonly socket = new Socket();

	private state: "new" | "open" | "closed" = "new";

	private closeListener: ((error: Error | null) => void) | null = null;

	connect(host: string, port: number): Promise<void> {
		return new Promise((resolve, reject) => {
			if (this.state === "closed") {
				throw new Error("ECANCELED");
			}
			let failure: Error | null = null;
			this.socket.on("error", error => {
				failure ??= withMessage(error);
			});
			this.socket.once("close", () => {
				const wasOpen = this.state === "open";
				this.state = "closed";
				if (wasOpen) {
					this.closeListener?.(failure);
				}
				else {
					reject(failure ?? new Error("ECANCELED"));
				}
			});

			// Node would first wait for unsent bytes to leave, which a game that has hung up may never read.
			this.socket.once("end", () => this.socket.destroy());
			this.socket.setNoDelay(true).connect({ host, port }, () => {
				this.state = "open";
				resolve();
			});
		});
	}

	write(bytes: Uint8Array): void {
		if (this.state !== "open" || !this.socket.writable) {
			return;
		}
		if (this.socket.writableLength > MAX_UNSENT_BYTES) {
			this.socket.destroy(new Error("ENOBUFS"));
			return;
		}
		this.socket.write(bytes);
	}

	onData(listener: (bytes: Uint8Array) => void): void {
		this.socket.on("data", listener);
	}

	onClose(listener: (error: Error | null) => void): void {
		this.closeListener = listener;
	}

	pause(): void {
		this.socket.pause();
	}

	resume(): void {
		this.socket.resume();
	}

	close(): void {
		this.state = "closed";
		this.socket.destroy();
	}
}
