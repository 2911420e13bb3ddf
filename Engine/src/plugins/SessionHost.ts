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

	constructor(private readonly owner: ScriptOwner, private readonly parts: ScriptSurroundings) {
		this.map = parts.map;
	}

	get scheduler(): ScriptScheduler {
		return this.parts.services.scripts.scheduler;
	}

	now(): Milliseconds {
		return this.parts.services.clock.now();
	}

	session(): SessionFacts {
		const { name, host, port, characterName } = this.parts.profile();
		return { name, host, port, character: characterName, connected: this.parts.connection.conversation !== null };
	}

	settings(): PluginSettings {
		const plugin = this.parts.services.library.plugins.get(this.owner.id);
		this.chosenSettings ??= plugin ? settingsOn(plugin, this.parts.profile().id) : { values: {}, fault: null };
		return this.chosenSettings;
	}

	serverEventCount(): number {
		return this.parts.serverEventCount;
	}

	sendCommand(text: string, options: SendOptions): SendResult {
		const before = this.sentCommandCount();
		const outcome = this.parts.commands.sendForScript(text, options);
		if (!options.echo && this.sentCommandCount() > before) {
			this.parts.services.scripts.print(this.owner, t("hints:sentQuietly", { text: shorten(text) }));
		}
		return outcome;
	}

	sendGmcp(name: string, body: string | null): Refusal {
		const { conversation } = this.parts.connection;
		return conversation ? conversation.outgoing.sendGmcp(name, body) : t("status:refusal.notConnected");
	}

	sendMsdp(command: string, value: Json | undefined): Refusal {
		const { conversation } = this.parts.connection;
		return conversation ? conversation.outgoing.sendMsdp(command, value) : t("status:refusal.notConnected");
	}

	sentCommandCount(): number {
		return this.parts.sentCommands.count;
	}

	reportVitals(vitals: Vitals): void {
		this.parts.messages.report({ vitals }).forEach(message => this.deliver(message));
	}

	reportRoom(room: RoomReport): void {
		this.parts.messages.report({ room }).forEach(message => this.deliver(message));
	}

	reportEvent(message: GameMessage): void {
		this.deliver(message);
	}

	fillInput(text: string): void {
		this.parts.events.emit({ type: "input", plugin: this.owner.name, text });
	}

	notify(text: string): void {
		const now = this.now();
		this.recentAlerts = this.recentAlerts.filter(time => now - time < MINUTE);
		if (this.recentAlerts.length >= CALL_LIMITS.alertsPerMinute) {
			this.print(t("hints:alertDropped", { text, limit: CALL_LIMITS.alertsPerMinute }));
			return;
		}
		this.recentAlerts.push(now);
		this.parts.events.emit({ type: "notify", plugin: this.owner.name, text });
	}

	echo(line: StyledText): void {
		this.parts.output.show(line, "plugin");
	}

	postChat(message: ChatReport): void {
		this.parts.chat.post(message);
	}

	print(text: string): void {
		this.parts.services.scripts.print(this.owner, text);
		this.parts.events.emit({ type: "print", plugin: this.owner.name, text });
	}

	getVariable(name: string, scope: VariableScope): Json | undefined {
		if (scope === "plugin") {
			return this.parts.shared.pluginVariables(this.owner.id).values.get(name);
		}
		return scope === "session" ? this.parts.variables.getLive(name) : this.parts.variables.get(name);
	}

	setVariable(name: string, value: Json | undefined, scope: VariableScope): boolean {
		if (scope === "plugin") {
			return this.parts.shared.pluginVariables(this.owner.id).set(name, value);
		}
		return scope === "session" ? this.parts.variables.setLive(name, value) : this.parts.variables.save(name, value);
	}

	watchLines(watcher: LineWatcher): Cancel {
		return this.parts.lineWatchers[watcher.source].add(this.owner, watcher);
	}

	watchMessages(name: string, handler: MessageHandler): Cancel {
		this.parts.connection.conversation?.request(name);
		return this.parts.messageWatchers.add(this.owner, name, handler);
	}

	lastMessages(name: string): readonly GameMessage[] {
		return this.parts.messageWatchers.lastMessages(name);
	}

	startTimer(interval: Seconds, repeating: boolean, tick: () => void): Cancel {
		return this.parts.timers.start(interval, repeating, tick);
	}

	widgetChanged(widget: Widget): void {
		this.parts.widgets.changed(this.owner, widget);
	}

	widgetRemoved(widget: Widget): void {
		this.parts.widgets.removed(widget);
	}

	busyChanged(): void {
		this.parts.services.scripts.busyChanged();
	}

	failed(failure: PluginFailure): void {
		this.parts.events.emit({ type: "error", plugin: this.owner.name, failure });
		this.parts.services.scripts.fail({ ...this.owner, failure });
	}

	private deliver(message: GameMessage): void {
		this.parts.events.emit({ type: "report", plugin: this.owner.name, ...message });
		this.parts.deliveries.add(this.parts.messageWatchers.prepare(message));
	}
}
