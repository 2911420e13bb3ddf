import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Cancel } from "@mud-client/protocol/types/Cancel";
import type { ChatReport, GameMessage, RoomReport, Vitals } from "@mud-client/protocol/types/GameData";
import type { Json } from "@mud-client/protocol/types/Json";
import type { Milliseconds, Seconds } from "@mud-client/protocol/utils/Time";
import type { PluginFailure } from "./PluginFailure";
import type { PluginMap } from "./PluginMap";
import type { Delay, ScriptScheduler } from "./ScriptScheduler";
import type { DeclaredSettings, SettingValues } from "./Settings";
import type { Widget } from "./Widget";

export type VariableScope = "profile" | "session" | "plugin";

export type LineSource = "server" | "input" | "sent";

/** Why a call did nothing, in words for the plugin's author, or null when it worked. */
export type Refusal = string | null;

/** A server line, or a command that was typed or sent. Every handler gets the same object, and its identity marks them as one event. */
export interface LineEvent {
	readonly source: LineSource;
	readonly time: Milliseconds;
	readonly prompt: boolean;

	/** `content`, `text` and `gagged` reflect the changes made by earlier triggers and handlers. */
	readonly content: StyledText;
	readonly text: string;
	readonly gagged: boolean;

	gag(): void;
	replace(ansi: string): void;

	/** `display` and `prefix` only change how a server line looks on screen. A later `replace` undoes `display`, and prefixes accumulate. */
	display(ansi: string): void;
	prefix(ansi: string): void;

	/** Holds the line until the handler that was just offered it has finished. */
	waitFor(delay: Delay): void;
}

/** Handles a message, and returns a delay if the server's next event should wait for the handler. */
export type MessageHandler = (message: GameMessage) => Delay | null;

export interface LineWatcher {
	readonly source: LineSource;

	/** False for a handler that receives every line. */
	readonly hasPattern: boolean;

	/** Every matching line contains at least one of these literals. The list is empty if none is known. */
	readonly literals: readonly string[];

	/** Tries the pattern, and runs or queues the handler on a match. Returns false if the line is known not to match. */
	offer(event: LineEvent): boolean;

	/** Tries the pattern alone, to learn whether a gag still holds for a line that has grown since the handler acted. */
	matches(event: LineEvent): boolean;
}

/** A match's captures in order. Named groups are also in `groups`. */
export type MatchCaptures = readonly string[] & { readonly groups?: Readonly<Record<string, string>> };

export interface TextMatch {
	readonly start: number;
	readonly end: number;
	readonly captures: MatchCaptures;
}

/** A compiled pattern whose matching time is bounded on any text. */
export interface TextPattern {
	/** Every matching text contains at least one of these literals. The list is empty if none is known. */
	readonly literals: readonly string[];

	/** The first match that starts at or after `from`. `^` and `\b` still see the whole text. */
	match(text: string, from?: number): TextMatch | null;

	/** The work that one `match` on a text of this length can take, in steps. */
	steps(textLength: number): number;
}

export interface SessionFacts {
	readonly name: string;
	readonly host: string;
	readonly port: number;
	readonly character: string | null;
	readonly connected: boolean;
}

export interface PluginSettings {
	readonly values: SettingValues;
	readonly fault: DeclaredSettings["fault"];
}

export interface SendResult {
	/** How many commands the text stands for, which is more than one when aliases expand. */
	readonly count: number;
	readonly refusal: Refusal;
}

export interface SendOptions {
	readonly expand: boolean;
	readonly echo: boolean;
	readonly limit: number;
}

/**
 * Everything that a plugin can reach. The host never runs a handler from inside one of these calls, so Lua is not re-entered.
 * The client's own events (`$vitals`, `$room`, `$chat`, `$connect`, `$disconnect`) arrive as messages, in the shapes that the manual gives.
 */
export interface PluginHost {
	readonly map: PluginMap;
	readonly scheduler: ScriptScheduler;

	now(): Milliseconds;
	session(): SessionFacts;
	settings(): PluginSettings;

	/** How many lines and messages the server has sent, for the sustained-work allowance. */
	serverEventCount(): number;

	/** Sends nothing if the text stands for more than `limit` commands. */
	sendCommand(text: string, options: SendOptions): SendResult;
	sendGmcp(name: string, body: string | null): Refusal;
	sendMsdp(command: string, value: Json | undefined): Refusal;

	/** How many commands the session has sent, whoever sent them. */
	sentCommandCount(): number;

	/** Gauges and the map follow a report at once. Handlers get it once the running code has returned. */
	reportVitals(vitals: Vitals): void;
	reportRoom(room: RoomReport): void;
	reportEvent(message: GameMessage): void;

	fillInput(text: string): void;
	notify(text: string): void;
	echo(line: StyledText): void;
	postChat(message: ChatReport): void;
	print(text: string): void;

	/** The value is shared with the host and not copied, so neither side may modify it. */
	getVariable(name: string, scope: VariableScope): Json | undefined;

	/** Sets a variable, or deletes it if the value is undefined. Returns false, and changes nothing, if the size limit would be exceeded. */
	setVariable(name: string, value: Json | undefined, scope: VariableScope): boolean;

	/** Returns the reason when the regex is invalid or can't be run safely. */
	compileRegex(source: string): TextPattern | string;
	watchLines(watcher: LineWatcher): Cancel;

	/** Watches a package and those below it, and asks the server for its module. Every handler of one message gets the same object. */
	watchMessages(name: string, handler: MessageHandler): Cancel;

	/** The last message of each package that `name` covers, chat excepted, oldest first. */
	lastMessages(name: string): readonly GameMessage[];

	/** Time runs only while connected. */
	startTimer(interval: Seconds, repeating: boolean, tick: () => void): Cancel;

	/** A widget was made, or its content or options changed. */
	widgetChanged(widget: Widget): void;
	widgetRemoved(widget: Widget): void;

	/** The plugin has become busy, or has caught up. */
	busyChanged(): void;

	/** Called once, after everything that the plugin registered is gone. */
	failed(failure: PluginFailure): void;
}
