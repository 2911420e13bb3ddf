import { randomBytes, timingSafeEqual } from "node:crypto";
import type { IncomingMessage } from "node:http";
import { SECRET_PARAMETER } from "@mud-client/engine/launcher/LauncherApi";

const SECRET_BYTES = 24;

/** Decides which requests come from the player's own page. */
export class Gate {
	/** New on every run, so an old link in a browser's history opens nothing. */
	private readonly secret = randomBytes(SECRET_BYTES).toString("hex");

	constructor(readonly address: URL) {}

	get link(): string {
		return `${this.address.href}?${SECRET_PARAMETER}=${this.secret}`;
	}

	/** The request's URL, or null when it names another host, as a site does that has pointed its own name at this machine. */
	locate(request: IncomingMessage): URL | null {
		const target = request.url ?? "";
		return request.headers.host === this.address.host && target.startsWith("/") ? new URL(this.address.origin + target) : null;
	}

	/** Browsers name the origin on every WebSocket, and leave it out of a page's own GET. */
	admits(request: IncomingMessage, url: URL): boolean {
		const { origin, upgrade } = request.headers;
		const fromOwnPage = origin === this.address.origin || (origin === undefined && upgrade === undefined);
		const given = Buffer.from(url.searchParams.get(SECRET_PARAMETER) ?? "");
		return fromOwnPage && given.length === this.secret.length && timingSafeEqual(given, Buffer.from(this.secret));
	}
}
