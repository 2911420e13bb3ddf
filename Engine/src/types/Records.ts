import type { Encoding } from "@mud-client/protocol/types/Encoding";
import type { Milliseconds, Seconds } from "@mud-client/protocol/utils/Time";
import type { PluginFailure } from "@mud-client/scripting/types/PluginFailure";
import type { SettingValues } from "@mud-client/scripting/types/Settings";

/** When the game shows `expect`, the client sends `send`, with `${name}` and `${password}` filled in. */
export interface LoginStep {
	readonly expect: string;
	readonly send: string;
}

export interface Profile {
	readonly id: string;
	readonly name: string;
	readonly host: string;
	readonly port: number;
	readonly tls: boolean;

	/** The SHA-256 fingerprint of the only certificate that this server may show, if the player has trusted one. */
	readonly trustedCertificate: string | null;

	/** The player has been told of the server's TLS port. */
	readonly tlsOffered: boolean;
	readonly encoding: Encoding;
	readonly characterName: string | null;

	/** The password's key in the secret store. */
	readonly passwordRef: string | null;

	/** If there are any steps, they replace the automatic login, and the name and password are only sent where a step uses them. */
	readonly loginSteps?: readonly LoginStep[];

	/** False makes the command separator plain text on this server. */
	readonly usesSeparator?: boolean;
	readonly keepaliveSec: Seconds;
	readonly autoReconnect: boolean;
	readonly maxReconnectAttempts: number;
	readonly lastConnectedAt: Milliseconds | null;
}

export interface Rule {
	readonly id: string;

	/** Null for a rule of every profile. */
	readonly profileId: string | null;
	readonly body: string;

	/** A lower number runs first. */
	readonly priority: number;
	readonly enabled: boolean;

	/** Rules with the same group are switched together. */
	readonly group?: string;

	/** Why the client switched the rule off, until the player switches it on again. */
	readonly lastError?: string;
}

/** An alias or a timer with no action sends its body. */
export const BODY_ACTIONS = ["send", "script"] as const;

export const TRIGGER_ACTIONS = [...BODY_ACTIONS, "highlight", "replace", "gag", "chat", "alert"] as const;

export interface Trigger extends Rule {
	readonly name: string;
	readonly pattern: string;
	readonly isRegex: boolean;

	/** The body is commands for `send`, Lua for `script`, the new text for `replace`, and the channel for `chat`. */
	readonly action: typeof TRIGGER_ACTIONS[number];

	/** The CSS colour of a highlight. */
	readonly colour: string | null;
}

export interface Alias extends Rule {
	readonly action?: typeof BODY_ACTIONS[number];
	readonly pattern: string;
	readonly isRegex: boolean;
}

export interface Timer extends Rule {
	readonly action?: typeof BODY_ACTIONS[number];
	readonly name: string;
	readonly intervalSec: Seconds;
	readonly repeat: boolean;
}

/** A button by the command field. Its body is the commands that a tap sends. */
export interface CommandButton extends Rule {
	readonly label: string;

	/** The commands for a long press. */
	readonly holdBody?: string;

	/** The key that presses it on a keyboard, such as `F1` or `Alt+K`. */
	readonly key?: string;
}

export interface Plugin {
	readonly id: string;
	readonly name: string;
	readonly version: string;
	readonly source: string;
	readonly enabled: boolean;
	readonly priority: number;
	readonly lastError: PluginFailure | null;

	/** The servers that it runs on. Without the list, it runs on all. */
	readonly profileIds?: readonly string[];

	/** By profile id, the settings that the player has changed from their defaults. */
	readonly settings?: Readonly<Record<string, SettingValues>>;

	/** The bundled example that the plugin was installed from. The plugin's name can't show that, because any file can use the same name. */
	readonly example?: string;
}

export interface GaugeBar {
	readonly id: string;
	readonly profileId: string;
	readonly label: string;
	readonly valueVar: string;
	readonly maxVar: string;
	readonly colours: { readonly normal: string; readonly warn: string; readonly critical: string };
	readonly thresholds: { readonly warnPct: number; readonly criticalPct: number };
	readonly priority: number;
}

export interface Exit {
	readonly direction: string;
	readonly toRoomId: string | null;

	/** What a walk sends in place of the direction, such as `open door` and then `south`. */
	readonly commands?: readonly string[];
}

export interface Room {
	readonly id: string;
	readonly profileId: string;
	readonly area: string;
	readonly name: string;
	readonly x: number;
	readonly y: number;
	readonly z: number;
	readonly exits: readonly Exit[];
	readonly note: string | null;
	readonly weight: number;

	/** The player has moved the room, so the map never moves it. */
	readonly isPinned?: boolean;
}

export interface Settings {
	readonly fontSize: number;

	/** Joins the lines that a game wrapped, and shrinks its tables and maps to the width. */
	readonly fitText: boolean;
	readonly scrollbackLines: number;
	readonly localEcho: boolean;
	readonly commandSeparator: string;
	readonly defaultKeepaliveSec: Seconds;
	readonly keepScreenAwake: boolean;

	/** Keeps a phone's sessions running in the background. */
	readonly stayConnected: boolean;

	/** Shows HTML widgets as plain text, as a device's restricted security mode does. */
	readonly plainHtmlWidgets: boolean;
	readonly autoMap: boolean;
	readonly mapGridSize: number;
	readonly mapLabels: boolean;
}
