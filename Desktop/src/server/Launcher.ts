import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { LAUNCHER_PATHS, LAUNCHER_PREFIX } from "@mud-client/engine/launcher";
import type { SecretStore } from "@mud-client/engine/platform";
import { WebSocketServer } from "ws";
import { t } from "@mud-client/locales";
import { bridge } from "./Bridge";
import { CopyFolder } from "./CopyFolder";
import { Gate } from "./Gate";
import { PageServices, Refusal } from "./PageServices";
import { webFiles } from "./WebFiles";

const LOOPBACK = "127.0.0.1";
const MAX_MESSAGE_BYTES = 16 * 1024 * 1024;

interface LauncherOptions {
	readonly port: number;
	readonly webFolder: string;
	readonly dataFolder: string;
	readonly keychain: Promise<SecretStore | null>;
}

export interface Launcher {
	readonly link: string;
	close(): Promise<void>;
}

function reply(response: ServerResponse, status: number, body: string | Buffer | void): void {
	response.writeHead(status, { "Cache-Control": "no-store", "Content-Type": "text/plain; charset=utf-8", "X-Content-Type-Options": "nosniff" });
	response.end(body ?? "");
}

/** Serves the app and its bridge on this machine only. Rejects with Node's error when the port can't be had. */
export async function startLauncher({ port, webFolder, dataFolder, keychain }: LauncherOptions): Promise<Launcher> {
	const server = createServer().listen(port, LOOPBACK);
	await once(server, "listening");

	const gate = new Gate(new URL(`http://${LOOPBACK}:${(server.address() as AddressInfo).port}`));
	const files = webFiles(webFolder, gate.address);
	const services = new PageServices(keychain, new CopyFolder(join(dataFolder, "copies")));
	const bridges = new WebSocketServer({ noServer: true, maxPayload: MAX_MESSAGE_BYTES });

	async function answer(request: IncomingMessage, response: ServerResponse): Promise<void> {
		const url = gate.locate(request);
		if (url && !url.pathname.startsWith(LAUNCHER_PREFIX)) {
			files(request, response);
		}
		else if (url && gate.admits(request, url)) {
			reply(response, 200, await services.answer(request, url));
		}
		else {
			reply(response, 403, t("platform:stopped.noLink.body"));
		}
	}

	// Errors are caught per request, because a crash of the launcher would disconnect every game.
	server.on("request", (request: IncomingMessage, response: ServerResponse) => void answer(request, response).catch((error: unknown) => {
		if (response.headersSent) {
			response.destroy();
		}
		else {
			reply(response, error instanceof Refusal ? error.status : 500, error instanceof Refusal ? error.message : "");
		}
	}));

	server.on("upgrade", (request, socket, head) => {
		const url = gate.locate(request);
		const host = url?.searchParams.get("host");
		if (url?.pathname === LAUNCHER_PATHS.bridge && host && gate.admits(request, url)) {
			bridges.handleUpgrade(request, socket, head, page => bridge(page, host, url.searchParams));
		}
		else {
			socket.on("error", () => socket.destroy());
			socket.end("HTTP/1.1 403 Forbidden\r\nConnection: close\r\nContent-Length: 0\r\n\r\n", () => socket.destroy());
		}
	});

	return {
		link: gate.link,
		async close() {
			bridges.clients.forEach(page => page.terminate());
			server.close().closeAllConnections();
			await once(server, "close");
		}
	};
}
