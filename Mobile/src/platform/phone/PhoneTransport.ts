import { MAX_UNSENT_BYTES, type MudTransport, type TlsOptions } from "@mud-client/engine/platform";
import TcpSocket from "react-native-tcp-socket";
import { TransportListeners } from "../TransportListeners";
import { Base64Packet } from "./Base64Packet";

/** This is slightly longer than the session's own timeout. On Android, it covers all of a host's addresses and the TLS handshake. */
const CONNECT_TIMEOUT_MS = 16_000;

/** A socket of react-native-tcp-socket. The `secure` and `trustedCertificate` options come from our patch. */
export class PhoneTransport extends TransportListeners implements MudTransport {
	private socket: TcpSocket.Socket | null = null;

	private state: "opening" | "open" | "ending" | "closed" = "opening";

	private unsentBytes = 0;

	connect(host: string, port: number, tls?: TlsOptions): Promise<void> {
		return new Promise((resolve, reject) => {
			if (this.state === "closed") {
				throw new Error("ECANCELED");
			}
			const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS, secure: tls !== undefined };
			const trustedCertificate = tls?.trustedCertificate;
			const socket = TcpSocket.createConnection(trustedCertificate ? { ...options, trustedCertificate } : options, () => {
				if (this.state === "opening") {
					this.state = "open";
					socket.setNoDelay(true);
					resolve();
				}
			});
			const end = (error: Error | null): void => {
				reject(error ?? new Error("ECANCELED"));
				this.finish(socket, error);
			};
			socket.setEncoding("base64").on("data", base64 => this.dataListener?.(new Base64Packet(base64 as string)));

			// Despite the library's types, the error is a string or null. It is followed by a `close` event with no details.
			socket.on("error", (reason: unknown) => end(new Error(String(reason ?? "ECONNRESET"))));
			socket.on("end", () => end(null));
			socket.on("close", () => end(null));
			this.socket = socket;
		});
	}

	write(bytes: Uint8Array): void {
		const { socket } = this;
		if (this.state !== "open" || !socket) {
			return;
		}
		if (this.unsentBytes > MAX_UNSENT_BYTES) {
			socket.destroy();
			this.finish(socket, new Error("ENOBUFS"));
			return;
		}
		this.unsentBytes += bytes.length;
		socket.write(bytes, undefined, () => {
			this.unsentBytes -= bytes.length;
		});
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
		if (this.state !== "closed") {
			this.socket?.destroy();
		}
		this.state = "closed";
	}

	private finish(socket: TcpSocket.Socket, error: Error | null): void {
		const wasOpen = this.state === "open";
		if (wasOpen) {
			// The library buffers data that arrived during a pause. It is flushed here, so that the game's last lines come before the close.
			this.state = "ending";
			socket.resume();
		}
		this.state = "closed";
		if (wasOpen) {
			this.closeListener?.(error);
		}
	}
}
