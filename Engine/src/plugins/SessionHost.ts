import { t } from "@mud-client/locales";
import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Cancel } from "@mud-client/protocol/types/Cancel";
import type { ChatReport, GameMessage, RoomReport, Vitals } from "@mud-client/protocol/types/GameData";
import type { Json } from "@mud-client/protocol/types/Json";
import type { Milliseconds, Seconds } from "@mud-client/protocol/utils/Time";
import { CALL_LIMITS } from "@mud-client/scripting/api/Limits";
import type { PluginFailure } from "@mud-client/scripting/types/PluginFailure";
import type {
	LineWatcher, MessageHandler, PluginHost, PluginSettings, Refusal, SendOptions, SendResult, SessionFacts, VariableScope
} from "@mud-client/scripting/types/PluginHost";
import type { PluginMap } from "@mud-client/scripting/types/PluginMap";
import type { ScriptScheduler } from "@mud-client/scripting/types/ScriptScheduler";
import type { Widget } from "@mud-client/scripting/types/Widget";
import { shorten } from "@mud-client/scripting/utils/Shorten";
import { compileRegex } from "../patterns/Patterns";
import type { ScriptOwner } from "../types/Session";
import { settingsOn } from "./PluginScope";
import type { ScriptSurroundings } from "./ScriptSurroundings";

const MINUTE = 60_000;

/** The `PluginHost` through which one script reaches its session. */
export class SessionHost implements PluginHost {
	readonly compileRegex = compileRegex;

	readonly map: PluginMap;

	/** The settings are read once, because saving new ones restarts the plugin. */
	private chosenSettings: PluginSettings | null = null;

	private recentAlerts: Milliseconds[] = [];

	constructor(private readonly owner: ScriptOwner, private readonly surroundings: ScriptSurroundings) {
		this.map = surroundings.map;
	}

	get scheduler(): ScriptScheduler {
		return this.surroundings.scripts.scheduler;
	}

	now(): Milliseconds {
		return this.surroundings.clock.now();
	}

	session(): SessionFacts {
		const { name, host, port, characterName } = this.surroundings.profile();
		return { name, host, port, character: characterName, connected: this.surroundings.connection.conversation !== null };
	}

	settings(): PluginSettings {
		const plugin = this.surroundings.library.plugins.get(this.owner.id);
		this.chosenSettings ??= plugin ? settingsOn(plugin, this.surroundings.profile().id) : { values: {}, fault: null };
		return this.chosenSettings;
	}

	serverEventCount(): number {
		return this.surroundings.serverEventCount();
	}

	sendCommand(text: string, options: SendOptions): SendResult {
		const before = this.sentCommandCount();
		const outcome = this.surroundings.commands.sendForScript(text, options);
		if (!options.echo && this.sentCommandCount() > before) {
			this.surroundings.scripts.print(this.owner, t("hints:sentQuietly", { text: shorten(text) }));
		}
		return outcome;
	}

	sendGmcp(name: string, body: string | null): Refusal {
		const { conversation } = this.surroundings.connection;
		return conversation ? conversation.outgoing.sendGmcp(name, body) : t("status:refusal.notConnected");
	}

	sendMsdp(command: string, value: Json | undefined): Refusal {
		const { conversation } = this.surroundings.connection;
		return conversation ? conversation.outgoing.sendMsdp(command, value) : t("status:refusal.notConnected");
	}

	sentCommandCount(): number {
		return this.surroundings.sentCommands.count;
	}

	reportVitals(vitals: Vitals): void {
		this.surroundings.messages.report({ vitals }).forEach(message => this.deliver(message));
	}

	reportRoom(room: RoomReport): void {
		this.surroundings.messages.report({ room }).forEach(message => this.deliver(message));
	}

	reportEvent(message: GameMessage): void {
		this.deliver(message);
	}

	fillInput(text: string): void {
		this.surroundings.events.emit({ type: "input", plugin: this.owner.name, text });
	}

	notify(text: string): void {
		const now = this.now();
		this.recentAlerts = this.recentAlerts.filter(time => now - time < MINUTE);
		if (this.recentAlerts.length >= CALL_LIMITS.alertsPerMinute) {
			this.print(t("hints:alertDropped", { text, limit: CALL_LIMITS.alertsPerMinute }));
			return;
		}
		this.recentAlerts.push(now);
		this.surroundings.events.emit({ type: "notify", plugin: this.owner.name, text });
	}

	echo(line: StyledText): void {
		this.surroundings.output.show(line, "plugin");
	}

	postChat(message: ChatReport): void {
		this.surroundings.chat.post(message);
	}

	print(text: string): void {
		this.surroundings.scripts.print(this.owner, text);
		this.surroundings.events.emit({ type: "print", plugin: this.owner.name, text });
	}

	getVariable(name: string, scope: VariableScope): Json | undefined {
		if (scope === "plugin") {
			return this.surroundings.shared.pluginVariables(this.owner.id).values.get(name);
		}
		return scope === "session" ? this.surroundings.variables.getLive(name) : this.surroundings.variables.get(name);
	}

	setVariable(name: string, value: Json | undefined, scope: VariableScope): boolean {
		if (scope === "plugin") {
			return this.surroundings.shared.pluginVariables(this.owner.id).set(name, value);
		}
		return scope === "session" ? this.surroundings.variables.setLive(name, value) : this.surroundings.variables.save(name, value);
	}

	watchLines(watcher: LineWatcher): Cancel {
		return this.surroundings.lineWatchers[watcher.source].add(this.owner, watcher);
	}

	watchMessages(name: string, handler: MessageHandler): Cancel {
		this.surroundings.connection.conversation?.request(name);
		return this.surroundings.messageWatchers.add(this.owner, name, handler);
	}

	lastMessages(name: string): readonly GameMessage[] {
		return this.surroundings.messageWatchers.lastMessages(name);
	}

	startTimer(interval: Seconds, repeating: boolean, tick: () => void): Cancel {
		return this.surroundings.timers.start(interval, repeating, tick);
	}

	widgetChanged(widget: Widget): void {
		this.surroundings.widgets.changed(this.owner, widget);
	}

	widgetRemoved(widget: Widget): void {
		this.surroundings.widgets.removed(widget);
	}

	busyChanged(): void {
		this.surroundings.scripts.busyChanged();
	}

	failed(failure: PluginFailure): void {
		this.surroundings.events.emit({ type: "error", plugin: this.owner.name, failure });
		this.surroundings.scripts.fail({ ...this.owner, failure });
	}

	private deliver(message: GameMessage): void {
		this.surroundings.events.emit({ type: "report", plugin: this.owner.name, ...message });
		this.surroundings.deliveries.add(this.surroundings.messageWatchers.prepare(message));
	}
}
