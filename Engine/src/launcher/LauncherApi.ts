import type { Milliseconds } from "@mud-client/protocol/utils/Time";

// What the desktop launcher and the page that it serves agree on.

/** The query parameter that carries the link's secret, on the link and on every request. */
export const SECRET_PARAMETER = "secret";

export const LAUNCHER_PREFIX = "/launcher/";

export const LAUNCHER_PATHS = {
	/** GET gives a LauncherStatus. */
	status: `${LAUNCHER_PREFIX}status`,

	/** GET, PUT or DELETE the password under the `key` parameter. */
	password: `${LAUNCHER_PREFIX}password`,

	/** GET gives the newest copy of the database. PUT replaces the copy of the `visit` parameter. */
	copy: `${LAUNCHER_PREFIX}copy`,

	/** A WebSocket to the `host` and `port` parameters. Binary messages are the game's traffic. */
	bridge: `${LAUNCHER_PREFIX}bridge`
} as const;

export interface LauncherStatus {
	readonly keychain: boolean;
	readonly newestCopyAt: Milliseconds | null;
}

/** The launcher's text messages on the bridge. */
export type BridgeNotice = { readonly type: "open" } | { readonly type: "closed"; readonly error: string | null };

/**
 * A page can't stop reading a WebSocket. So it sends a text message with the count of bytes that it has taken,
 * and the launcher pauses the game when it is this far ahead.
 */
export const BRIDGE_WINDOW_BYTES = 256 * 1024;
