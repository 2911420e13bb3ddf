import type { Cancel } from "@mud-client/protocol/types/Cancel";
import type { GameMessage } from "@mud-client/protocol/types/GameData";
import type { Json } from "@mud-client/protocol/types/Json";
import type { SessionAlerts } from "../alerts/SessionAlerts";
import { complete, type Completion } from "../commands/Completion";
import type { Security } from "../connection/Security";
import { type GaugeReading, messageCarrying, readGauge } from "../gauges/GaugeReading";
import { KnownExits } from "../mapper/KnownExits";
import type { Mapper } from "../mapper/Mapper";
import type { SessionPlugins } from "../plugins/SessionPlugins";
import type { GaugeBar } from "../types/Records";
import type { ChatMessage, Line, PlacedWidget, SessionEvent, SessionStatus } from "../types/Session";
import type { Emitter } from "../utils/Emitter";
import { Live } from "../utils/Live";
import type { SessionVariables } from "../variables/SessionVariables";
import type { SessionParts } from "./SessionParts";

/** One character's play, across any number of connections. This is all that a front end sees of it. */
export class Session {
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

	readonly gauges = new Live<readonly GaugeReading[]>(() => this.gaugeBars().map(bar => readGauge(bar, name => this.variables.get(name))));

	readonly liveVariables: Live<readonly [string, Json][]>;

	readonly variables: SessionVariables;

	readonly mapper: Mapper;

	readonly security: Security;

	readonly alerts: SessionAlerts;

	readonly plugins: SessionPlugins;

	private readonly subscriptions: Cancel[];

	private connected = false;

	private closed = false;

	constructor(private readonly parts: SessionParts) {
		const { library } = parts.services;
		this.id = parts.id;
		this.profileId = parts.profile().id;
		this.events = parts.events;
		this.status = parts.connection.status;
		this.output = parts.output.lines;
		this.passwordPrompt = parts.login.prompt.view;
		this.masksInput = parts.login.masksInput;
		this.history = parts.commands.typed.history.commands;
		this.exits = new KnownExits(this.output, parts.mapper.lastReport).directions;
		this.widgets = parts.widgets.placed;
		this.chat = parts.chat.messages;
		this.liveVariables = parts.variables.live;
		this.variables = parts.variables;
		this.mapper = parts.mapper;
		this.security = parts.security;
		this.alerts = parts.alerts;
		this.plugins = parts.plugins;
		this.subscriptions = [
			parts.events.on(event => event.type === "state" ? this.setConnected(event.state === "connected") : parts.alerts.readEvent(event)),
			parts.variables.changes.on(() => this.gauges.invalidate()),
			parts.shared.variables.values.changes.on(() => this.gauges.invalidate()),
			library.gauges.changes.on(() => this.gaugesChanged()),
			library.profiles.changes.on(() => parts.connection.profileChanged()),
			...[library.triggers, library.aliases, library.timers].map(rules => rules.changes.on(() => parts.ruleScripts.forgetChanged())),
			library.timers.changes.on(() => parts.timerRules.followChanges()),
			library.plugins.changes.on(() => this.pluginsChanged())
		];
	}

	connect(): void {
		if (!this.closed) {
			this.parts.connection.connect();
		}
	}

	disconnect(): void {
		this.parts.connection.disconnect();
	}

	/** Takes what the player typed. At a password prompt, that is the password. */
	submit(typed: string): void {
		this.parts.commands.typed.submit(typed, "typed");
	}

	/** Sends each line as one command, with no separator, aliases or variables. */
	submitAsWritten(lines: string): void {
		this.parts.commands.typed.submit(lines, "verbatim");
	}

	/** Sends the commands of a button, a key or a tap as if they were typed, but never as a password. `isKept` puts them in history. */
	press(commands: string, { isKept = false } = {}): void {
		this.parts.commands.typed.press(commands, isKept);
	}

	/** Ways to finish what has been typed, from history and the game's recent text. There are none for a password. */
	complete(typed: string): Completion[] {
		const { login } = this.parts;
		if (login.wantsPassword() || login.commands.find(typed)?.passwords.length) {
			return [];
		}
		const password = login.password?.trim().toLowerCase();
		const holdsSecret = (text: string): boolean => Boolean(password && text.toLowerCase().includes(password));
		return complete(typed, { history: this.history.get(), lines: this.output.get(), holdsSecret });
	}

	/** Whether the game is at a login, a menu or a password, where the number pad types and must not walk. */
	isOutOfPlay(): boolean {
		return this.parts.connection.conversation?.login.isOutOfPlay ?? false;
	}

	/** Whether this tab logs in as its profile's stored character. */
	logsIn(): boolean {
		return this.parts.login.logsIn(this.parts.profile());
	}

	/** Sends a tapped link's command through plugins and aliases as if it were typed, but never as a password. */
	sendLink(command: string): void {
		this.parts.commands.typed.submit(command, "link");
	}

	/** Gives the session's plugins an event, as one of them could. */
	raiseEvent(message: GameMessage): void {
		this.parts.deliveries.add(this.parts.messageWatchers.prepare(message));
	}

	/** Whether the next thing typed is a password. */
	wantsPassword(): boolean {
		return this.parts.login.wantsPassword();
	}

	sendPassword(password: string): void {
		this.parts.commands.typed.sendPassword(password);
	}

	cancelPassword(): void {
		this.parts.connection.conversation?.login.cancel();
	}

	resize(columns: number, rows: number): void {
		this.parts.size = { columns, rows };
		this.parts.connection.conversation?.stream.resize(columns, rows);
	}

	/** Shows a line from the client itself. */
	notice(text: string): void {
		this.parts.output.notice(text);
	}

	networkChanged(): void {
		this.parts.connection.networkChanged();
	}

	probe(): void {
		this.parts.connection.probe();
	}

	close(): void {
		this.closed = true;
		this.disconnect();
		this.subscriptions.forEach(cancel => cancel());
		this.parts.mapper.close();
		this.parts.plugins.stopAll();
		this.parts.ruleScripts.stop();
	}

	private setConnected(connected: boolean): void {
		if (connected === this.connected) {
			return;
		}
		const { services, variables, timers, timerRules, messageWatchers, mapper } = this.parts;
		this.connected = connected;
		this.parts.deliveries.flush();
		if (!connected) {
			timers.pause();
			mapper.disconnected();
			messageWatchers.disconnected();
			return;
		}
		variables.forgetProtocolValues();
		this.parts.messages.forgetVitals();
		this.requestMessages();
		timerRules.restart();
		timers.resume();
		const profile = services.library.profiles.get(this.profileId);
		if (profile) {
			services.library.profiles.save({ ...profile, lastConnectedAt: services.clock.now() });
		}
		messageWatchers.connected();
	}

	private gaugeBars(): GaugeBar[] {
		return this.parts.services.library.gauges.items.get().filter(bar => bar.profileId === this.profileId);
	}

	private gaugesChanged(): void {
		this.gauges.invalidate();
		this.requestMessages();
	}

	private requestMessages(): void {
		const forGauges = this.gaugeBars().flatMap(bar => [bar.valueVar, bar.maxVar]).flatMap(name => messageCarrying(name) ?? []);
		[...forGauges, ...this.parts.messageWatchers.watchedNames()].forEach(name => this.parts.connection.conversation?.request(name));
	}

	private pluginsChanged(): void {
		const { plugins, lineWatchers, widgets } = this.parts;
		Object.values(lineWatchers).forEach(watchers => watchers.pluginsReordered());
		widgets.placed.invalidate();
		plugins.followChanges();
	}
}
