import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { ChatReport } from "@mud-client/protocol/types/GameData";
import type { Json } from "@mud-client/protocol/types/Json";
import type { Milliseconds } from "@mud-client/protocol/utils/Time";
import type { PluginFailure } from "@mud-client/scripting/types/PluginFailure";
import type { Widget, WidgetContent } from "@mud-client/scripting/types/Widget";
import type { Live } from "../utils/Live";

export type SessionState = "disconnected" | "connecting" | "connected" | "reconnecting" | "error";

export interface SessionStatus {
	readonly name: string;
	readonly state: SessionState;

	/** The number of the reconnect attempt that is pending or in progress, starting at 1. */
	readonly attempt: number;
	readonly maxAttempts: number;
	readonly retryAt: Milliseconds | null;
	readonly waitingForNetwork: boolean;
}

export type LineOrigin = "server" | "plugin" | "input" | "client";

export interface Line {
	/** Ids rise by one from line to line. */
	readonly id: number;
	readonly content: StyledText;

	/** The line without the prefix that a plugin put in front of it, if one did. */
	readonly body?: StyledText;
	readonly time: Milliseconds;
	readonly origin: LineOrigin;
	readonly prompt: boolean;
}

export interface ChatMessage extends ChatReport {
	readonly id: number;
	readonly sessionId: string;
	readonly ts: Milliseconds;
}

/** A plugin, or a rule. */
export interface ScriptOwner {
	readonly kind: "plugin" | "trigger" | "alias" | "timer";
	readonly id: string;
	readonly name: string;
}

export interface ScriptFailure extends ScriptOwner {
	readonly failure: PluginFailure;
}

export interface PlacedWidget {
	/** The same for this plugin's widget in every session and after a restart. */
	readonly key: string;
	readonly pluginId: string;
	readonly pluginName: string;
	readonly widget: Widget;
	readonly content: Live<WidgetContent>;
}

export type SessionEvent
	= | { readonly type: "line"; readonly line: Line }
		| { readonly type: "partial"; readonly content: StyledText | null; readonly prompt: boolean }
		| { readonly type: "sent"; readonly text: string }
		| { readonly type: "sent"; readonly gmcp: string; readonly body: string }
		| { readonly type: "sent"; readonly msdp: string; readonly body: string }
		| { readonly type: "password"; readonly open: boolean }
		| { readonly type: "print"; readonly plugin: string; readonly text: string }
		| { readonly type: "notify"; readonly plugin: string; readonly text: string }
		| { readonly type: "alert"; readonly trigger: string; readonly text: string }
		| { readonly type: "input"; readonly plugin: string; readonly text: string }
		| { readonly type: "report"; readonly plugin: string; readonly name: string; readonly data: Json | undefined }
		| { readonly type: "widget"; readonly placed: PlacedWidget }
		| { readonly type: "error"; readonly plugin: string; readonly failure: PluginFailure }
		| { readonly type: "state"; readonly state: SessionState; readonly reason: string | null };
