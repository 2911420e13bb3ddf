import type { Cancel } from "@mud-client/protocol/types/Cancel";
import type { SessionAlerts } from "../alerts/SessionAlerts";
import type { RuleScripts } from "../automation/RuleScripts";
import type { TimerRules } from "../automation/TimerRules";
import type { ConnectedTimers } from "../clock/ConnectedTimers";
import type { Connection } from "../connection/Connection";
import type { SessionGauges } from "../gauges/SessionGauges";
import type { Mapper } from "../mapper/Mapper";
import type { Deliveries } from "../plugins/Deliveries";
import type { LineWatchers } from "../plugins/LineWatchers";
import type { MessageWatchers } from "../plugins/MessageWatchers";
import type { SessionPlugins } from "../plugins/SessionPlugins";
import type { SessionWidgets } from "../plugins/SessionWidgets";
import type { Library } from "../storage/Library";
import type { Clock } from "../types/Platform";
import type { SessionEvent } from "../types/Session";
import type { Emitter } from "../utils/Emitter";
import type { SessionVariables } from "../variables/SessionVariables";
import type { VariableStore } from "../variables/VariableStore";
import type { GameMessages } from "./GameMessages";

interface LifecycleHost {
	readonly profileId: string;
	readonly clock: Clock;
	readonly library: Library;
	readonly events: Emitter<SessionEvent>;
	readonly connection: Connection;
	readonly variables: SessionVariables;
	readonly savedVariables: VariableStore;
	readonly messages: GameMessages;
	readonly gauges: SessionGauges;
	readonly alerts: SessionAlerts;
	readonly mapper: Mapper;
	readonly timers: ConnectedTimers;
	readonly timerRules: TimerRules;
	readonly scripts: RuleScripts;
	readonly plugins: SessionPlugins;
	readonly widgets: SessionWidgets;
	readonly deliveries: Deliveries;
	readonly lineWatchers: readonly LineWatchers[];
	readonly messageWatchers: MessageWatchers;
}

/** Keeps a session's parts in step as it connects, disconnects and closes, and as the saved records change. */
export class Lifecycle {
	private readonly subscriptions: Cancel[];

	private isConnected = false;

	private isClosed = false;

	constructor(private readonly host: LifecycleHost) {
		const { library, events, connection, variables, savedVariables, gauges, alerts, timerRules, scripts } = host;
		this.subscriptions = [
			events.on(event => event.type === "state" ? this.setConnected(event.state === "connected") : alerts.readEvent(event)),
			variables.changes.on(() => gauges.readings.invalidate()),
			savedVariables.values.changes.on(() => gauges.readings.invalidate()),
			library.gauges.changes.on(() => this.gaugesChanged()),
			library.profiles.changes.on(() => connection.profileChanged()),
			...[library.triggers, library.aliases, library.timers].map(rules => rules.changes.on(() => scripts.forgetChanged())),
			library.timers.changes.on(() => timerRules.followChanges()),
			library.plugins.changes.on(() => this.pluginsChanged())
		];
	}

	connect(): void {
		if (!this.isClosed) {
			this.host.connection.connect();
		}
	}

	close(): void {
		const { connection, mapper, plugins, scripts } = this.host;
		this.isClosed = true;
		connection.disconnect();
		this.subscriptions.forEach(cancel => cancel());
		mapper.close();
		plugins.stopAll();
		scripts.stop();
	}

	private setConnected(isConnected: boolean): void {
		if (isConnected === this.isConnected) {
			return;
		}
		this.isConnected = isConnected;
		this.host.deliveries.flush();
		if (isConnected) {
			this.connected();
		}
		else {
			this.disconnected();
		}
	}

	private connected(): void {
		const { profileId, clock, library, variables, messages, timers, timerRules, messageWatchers } = this.host;
		variables.forgetProtocolValues();
		messages.forgetVitals();
		this.requestMessages();
		timerRules.restart();
		timers.resume();
		const profile = library.profiles.get(profileId);
		if (profile) {
			library.profiles.save({ ...profile, lastConnectedAt: clock.now() });
		}
		messageWatchers.connected();
	}

	private disconnected(): void {
		const { timers, mapper, messageWatchers } = this.host;
		timers.pause();
		mapper.disconnected();
		messageWatchers.disconnected();
	}

	private gaugesChanged(): void {
		this.host.gauges.readings.invalidate();
		this.requestMessages();
	}

	private pluginsChanged(): void {
		const { connection, plugins, lineWatchers, widgets } = this.host;
		lineWatchers.forEach(watchers => watchers.pluginsReordered());
		widgets.placed.invalidate();
		const loading = plugins.followChanges();
		connection.conversation?.holdFor(loading);
	}

	private requestMessages(): void {
		const { gauges, messageWatchers, connection } = this.host;
		[...gauges.wantedMessages(), ...messageWatchers.watchedNames()].forEach(name => connection.conversation?.request(name));
	}
}
