import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { GameFacts } from "@mud-client/protocol/dialect/Dialect";
import type { GameMessage } from "@mud-client/protocol/types/GameData";
import type { LineSource, PluginHost } from "@mud-client/scripting/types/PluginHost";
import type { PluginMap } from "@mud-client/scripting/types/PluginMap";
import type { ScriptScheduler } from "@mud-client/scripting/types/ScriptScheduler";
import type { ChatLog } from "../chat/ChatLog";
import type { ConnectedTimers } from "../clock/ConnectedTimers";
import type { Conversation } from "../connection/Conversation";
import type { Library } from "../storage/Library";
import type { Clock } from "../types/Platform";
import type { Profile } from "../types/Records";
import type { ScriptFailure, ScriptOwner, SessionEvent } from "../types/Session";
import type { Emitter } from "../utils/Emitter";
import type { SessionVariables } from "../variables/SessionVariables";
import type { VariableStore } from "../variables/VariableStore";
import type { Deliveries } from "./Deliveries";
import type { LineWatchers } from "./LineWatchers";
import type { MessageWatchers } from "./MessageWatchers";
import type { SessionWidgets } from "./SessionWidgets";

/** What the scripts of all sessions share. */
export interface ScriptServices {
	readonly scheduler: ScriptScheduler;
	busyChanged(): void;
	print(owner: ScriptOwner, text: string): void;
	fail(failure: ScriptFailure): void;
}

/** The parts of a session that a script's host uses. */
export interface ScriptSurroundings {
	readonly clock: Clock;
	readonly library: Pick<Library, "plugins">;
	readonly scripts: ScriptServices;
	readonly events: Emitter<SessionEvent>;
	readonly output: { show(line: StyledText, origin: "plugin"): void };
	readonly commands: { readonly sendForScript: PluginHost["sendCommand"] };
	readonly sentCommands: { readonly count: number };
	readonly connection: { readonly conversation: Pick<Conversation, "outgoing" | "request"> | null };
	readonly chat: ChatLog;
	readonly variables: SessionVariables;
	readonly shared: { pluginVariables(pluginId: string): VariableStore };
	readonly timers: ConnectedTimers;
	readonly widgets: SessionWidgets;
	readonly map: PluginMap;
	readonly messages: { report(facts: GameFacts): GameMessage[] };
	readonly deliveries: Deliveries;
	readonly lineWatchers: Readonly<Record<LineSource, LineWatchers>>;
	readonly messageWatchers: MessageWatchers;
	serverEventCount(): number;
	profile(): Profile;
}
