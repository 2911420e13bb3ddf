import { BRIDGE_WINDOW_BYTES, type BridgeNotice } from "@mud-client/engine/launcher";
import type { WebSocket } from "ws";
import { NodeTransport } from "./NodeTransport";

/** Joins a page's WebSocket to a game, until either of them ends. */
export function bridge(page: WebSocket, host: string, parameters: URLSearchParams): void {
	const game = new NodeTransport();
	const trusted = parameters.get("tls");
	const tls = trusted === null ? undefined : { trustedCertificate: trusted || null };
	let bytesAhead = 0;

	const notify = (notice: BridgeNotice): void => page.send(JSON.stringify(notice));
	const end = (error: Error | null): void => {
		notify({ type: "closed", error: error && error.message });

		// The WebSocket is left for the page to close once it has read everything. Closing it here would time out on a busy page.
		game.close();
	};

	game.onData(bytes => {
		page.send(bytes);
		bytesAhead += bytes.length;
		if (bytesAhead >= BRIDGE_WINDOW_BYTES) {
			game.pause();
		}
	});
	game.onClose(end);

	page.on("message", (message: Buffer, isBinary) => {
		if (isBinary) {
			game.write(message);
			return;
		}
		bytesAhead -= Number(message.toString());
		if (bytesAhead < BRIDGE_WINDOW_BYTES) {
			game.resume();
		}
	});
	page.on("error", () => page.terminate());
	page.on("close", () => game.close());

	game.connect(host, Number(parameters.get("port")), tls).then(() => notify({ type: "open" }), end);
}
