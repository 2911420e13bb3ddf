import { randomBytes, timingSafeEqual } from "node:crypto";
import type { IncomingMessage } from "node:http";
import { SECRET_PARAMETER } from "@mud-client/engine/launcher";

const SECRET_BYTES = 24;

/** Decides which requests come from the player's own page. */
export class Gate {
	/** The secret is new on every run, so an old link in a browser's history doesn't work. */
	private readonly secret = randomBytes(SECRET_BYTES).toString("hex");

	constructor(readonly address: URL) {}

	get link(): string {
		return `${this.address.href}?${SECRET_PARAMETER}=${this.secret}`;
	}

	/** The request's URL, or null if its Host header names another host, as it does in a DNS rebinding attack. */
	locate(request: IncomingMessage): URL | null {
		const target = request.url ?? "";
		return request.headers.host === this.address.host && target.startsWith("/") ? new URL(this.address.origin + target) : null;
	}

	/** Checks the request's origin and secret. Browsers send Origin with every WebSocket, but not with a same-origin GET. */
	admits(request: IncomingMessage, url: URL): boolean {
		const { origin, upgrade } = request.headers;
		const fromOwnPage = origin === this.address.origin || (origin === undefined && upgrade === undefined);
		const given = Buffer.from(url.searchParams.get(SECRET_PARAMETER) ?? "");
		return fromOwnPage && given.length === this.secret.length && timingSafeEqual(given, Buffer.from(this.secret));
	}
}
