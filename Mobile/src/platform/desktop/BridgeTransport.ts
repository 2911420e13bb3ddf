import { BRIDGE_WINDOW_BYTES, type BridgeNotice, LAUNCHER_PATHS } from "@mud-client/engine/launcher";
import type { MudTransport, TlsOptions } from "@mud-client/engine/platform";
import { t } from "@mud-client/locales";
import { TransportListeners } from "../TransportListeners";
import { launcherUrl } from "./LauncherLink";

/** The page acknowledges bytes this often, so that the launcher never waits for a page that keeps up. */
const REPORT_EVERY_BYTES = BRIDGE_WINDOW_BYTES / 4;

/** A game's socket, held by the launcher. */
export class BridgeTransport extends TransportListeners implements MudTransport {
	private socket: WebSocket | null = null;

	private state: "opening" | "open" | "closed" = "opening";

	private paused = false;

	private unreportedBytes = 0;

	connect(host: string, port: number, tls?: TlsOptions): Promise<void> {
		return new Promise((resolve, reject) => {
			if (this.state === "closed") {
				throw new Error("ECANCELED");
			}
			const url = launcherUrl(LAUNCHER_PATHS.bridge, { host, port: String(port), ...tls && { tls: tls.trustedCertificate ?? "" } });
			url.protocol = "ws:";
			const socket = new WebSocket(url);
			socket.binaryType = "arraybuffer";

			const end = (error: Error | null): void => {
				const wasOpen = this.state === "open";
				this.close();
				reject(error ?? new Error("ECANCELED"));
				if (wasOpen) {
					this.closeListener?.(error);
				}
			};
			socket.onclose = () => end(new Error(t("platform:launcher.unreachable")));
			socket.onmessage = ({ data }: MessageEvent<ArrayBuffer | string>) => {
				if (typeof data !== "string") {
					this.receive(new Uint8Array(data));
					return;
				}
				const notice = JSON.parse(data) as BridgeNotice;
				if (notice.type === "open") {
					this.state = "open";
					resolve();
				}
				else {
					end(notice.error === null ? null : new Error(notice.error));
				}
			};
			this.socket = socket;
		});
	}

	write(bytes: Uint8Array): void {
		if (this.state === "open") {
			this.socket?.send(bytes);
		}
	}

	/** Data that is already in flight still arrives, but that is at most `BRIDGE_WINDOW_BYTES`. */
	pause(): void {
		this.paused = true;
	}

	resume(): void {
		this.paused = false;
		this.report();
	}

	close(): void {
		this.state = "closed";
		this.socket?.close();
	}

	private receive(bytes: Uint8Array): void {
		this.unreportedBytes += bytes.length;
		this.dataListener?.(bytes);
		this.report();
	}

	private report(): void {
		if (this.state === "open" && !this.paused && this.unreportedBytes >= REPORT_EVERY_BYTES) {
			this.socket?.send(String(this.unreportedBytes));
			this.unreportedBytes = 0;
		}
	}
}
