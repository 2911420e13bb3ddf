import type { Milliseconds } from "@mud-client/protocol/utils/Time";

// The HTTP and WebSocket API between the desktop launcher and the page that it serves.

/** The query parameter that carries the link's secret, on the link and on every request. */
export const SECRET_PARAMETER = "secret";

export const LAUNCHER_PREFIX = "/launcher/";

export const LAUNCHER_PATHS = {
	/** GET gives a LauncherStatus. */
	status: `${LAUNCHER_PREFIX}status`,

	/** GET, PUT or DELETE the password under the `key` parameter. */
	password: `${LAUNCHER_PREFIX}password`,

	/** GET gives every SavedCopy, newest first. */
	copies: `${LAUNCHER_PREFIX}copies`,

	/** GET, PUT or DELETE the copy that the `database` and `visit` parameters name. */
	copy: `${LAUNCHER_PREFIX}copy`,

	/**
	 * A WebSocket to the `host` and `port` parameters. Binary messages are the game's traffic.
	 * A `tls` parameter turns TLS on. It holds the trusted certificate's fingerprint, or is empty.
	 */
	bridge: `${LAUNCHER_PREFIX}bridge`
} as const;

export interface LauncherStatus {
	readonly keychain: boolean;
}

export interface CopyName {
	/** Null for a copy that lies directly in the copies folder, as those of 0.1.0 do. Such copies are never deleted automatically. */
	readonly database: string | null;
	readonly visit: string;
}

export interface SavedCopy extends CopyName {
	readonly savedAt: Milliseconds;
}

/** The launcher's text messages on the bridge. */
export type BridgeNotice = { readonly type: "open" } | { readonly type: "closed"; readonly error: string | null };

/**
 * Flow control for the bridge, needed because a page can't pause a WebSocket.
 * The page acknowledges the bytes that it has consumed in a text message, and the launcher pauses the game when this many are unacknowledged.
 */
export const BRIDGE_WINDOW_BYTES = 256 * 1024;
