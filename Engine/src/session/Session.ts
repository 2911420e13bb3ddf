import type { GameMessage } from "@mud-client/protocol/types/GameData";
import type { Json } from "@mud-client/protocol/types/Json";
import type { SessionAlerts } from "../alerts/SessionAlerts";
import type { Completion } from "../commands/Completion";
import type { Security } from "../connection/Security";
import type { GaugeReading } from "../gauges/GaugeReading";
import type { Mapper } from "../mapper/Mapper";
import type { SessionPlugins } from "../plugins/SessionPlugins";
import type { ChatMessage, Line, PlacedWidget, SessionEvent, SessionStatus } from "../types/Session";
import type { Emitter } from "../utils/Emitter";
import type { Live } from "../utils/Live";
import type { SessionVariables } from "../variables/SessionVariables";

/** One character's play, across any number of connections. Front ends use a session only through this class. */
export interface Session {
	readonly id: string;
	readonly profileId: string;
	readonly events: Emitter<SessionEvent>;
	readonly status: Live<SessionStatus>;

	/** The scrollback, and then the unfinished line if there is one. */
	readonly output: Live<readonly Line[]>;
	readonly passwordPrompt: Live<{ readonly text: string } | null>;

	/** Whether the next thing typed is a password. */
	readonly masksInput: Live<boolean>;

	/** Oldest first. */
	readonly history: Live<readonly string[]>;

	/** The directions that are known to lead out of the player's room. */
	readonly exits: Live<readonly string[]>;
	readonly widgets: Live<readonly PlacedWidget[]>;
	readonly chat: Live<readonly ChatMessage[]>;
	readonly gauges: Live<readonly GaugeReading[]>;
	readonly liveVariables: Live<readonly [string, Json][]>;
	readonly variables: SessionVariables;
	readonly mapper: Mapper;
	readonly security: Security;
	readonly alerts: SessionAlerts;
	readonly plugins: SessionPlugins;

	connect(): void;
	disconnect(): void;

	/** Takes what the player typed. At a password prompt, that is the password. */
	submit(typed: string): void;

	/** Sends each line as one command, with no separator, aliases or variables. */
	submitAsWritten(lines: string): void;

	/** Sends a tapped link's command through plugins and aliases as if it were typed, but never as a password. */
	sendLink(command: string): void;

	/** Sends the commands of a button, a key or a tap as if they were typed, but never as a password. `isKept` puts them in history. */
	press(commands: string, options?: { isKept?: boolean }): void;

	/** Ways to finish what has been typed, from history and the game's recent text. There are none for a password. */
	complete(typed: string): Completion[];

	/** Whether the game is at a login, a menu or a password prompt, where the number pad must type digits and not walk. */
	isOutOfPlay(): boolean;

	/** Whether this tab logs in as its profile's stored character. */
	logsIn(): boolean;

	/** Whether the next thing typed is a password. */
	wantsPassword(): boolean;
	sendPassword(password: string): void;
	cancelPassword(): void;

	/** Sends an event to the session's plugins, as if another plugin had raised it. */
	raiseEvent(message: GameMessage): void;
	resize(columns: number, rows: number): void;

	/** Shows a line from the client itself. */
	notice(text: string): void;
	networkChanged(): void;
	probe(): void;
	close(): void;
}
