import { connect, type Socket } from "node:net";
import { MAX_UNSENT_BYTES, type MudTransport, refusalError, type TlsOptions } from "@mud-client/engine/platform";

/** When a host has several addresses and all of them fail, Node's error has a code and no message. */
function withMessage(error: NodeJS.ErrnoException): Error {
	return error.message ? error : new Error(error.code, { cause: error });
}

export class NodeTransport implements MudTransport {
	private socket: Socket | null = null;

	private state: "new" | "open" | "closed" = "new";

	private dataListener: ((bytes: Uint8Array) => void) | null = null;

	private closeListener: ((error: Error | null) => void) | null = null;

	async connect(host: string, port: number, tls?: TlsOptions): Promise<void> {
		// Loading TLS would slow the start of every plain session.
		const secure = tls && await import("./NodeTls");
		if (this.state === "closed") {
			throw new Error("ECANCELED");
		}
		if (!secure) {
			return this.open(connect({ host, port }), "connect");
		}
		const socket = secure.connectSecurely(host, port);
		socket.once("secureConnect", () => {
			const refusal = secure.refusalOf(socket, tls.trustedCertificate);
			if (refusal) {
				socket.destroy(refusalError(refusal));
			}
		});
		return this.open(socket, "secureConnect");
	}

	write(bytes: Uint8Array): void {
		if (this.state !== "open" || !this.socket?.writable) {
			return;
		}
		if (this.socket.writableLength > MAX_UNSENT_BYTES) {
			this.socket.destroy(new Error("ENOBUFS"));
			return;
		}
		this.socket.write(bytes);
	}

	onData(listener: (bytes: Uint8Array) => void): void {
		this.dataListener = listener;
	}

	onClose(listener: (error: Error | null) => void): void {
		this.closeListener = listener;
	}

	pause(): void {
		this.socket?.pause();
	}

	resume(): void {
		this.socket?.resume();
	}

	close(): void {
		this.state = "closed";
		this.socket?.destroy();
	}

	private open(socket: Socket, readyEvent: "connect" | "secureConnect"): Promise<void> {
		this.socket = socket;
		return new Promise((resolve, reject) => {
			let failure: Error | null = null;
			socket.on("error", error => {
				failure ??= withMessage(error);
			});
			socket.once("close", () => {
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
			socket.once("end", () => socket.destroy());
			socket.once(readyEvent, () => {
				if (!socket.destroyed) {
					this.state = "open";
					socket.setNoDelay(true).on("data", (bytes: Buffer) => this.dataListener?.(bytes));
					resolve();
				}
			});
		});
	}
}
