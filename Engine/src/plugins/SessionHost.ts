import { t } from "@mud-client/locales";
import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Cancel } from "@mud-client/protocol/types/Cancel";
import type { ChatReport, GameMessage } from "@mud-client/protocol/types/GameData";
import type { Json } from "@mud-client/protocol/types/Json";
import type { Milliseconds, Seconds } from "@mud-client/protocol/utils/Time";
import type { PluginFailure } from "@mud-client/scripting/types/PluginFailure";
import type { LineWatcher, PluginHost, Refusal, SessionFacts, VariableScope } from "@mud-client/scripting/types/PluginHost";
import type { Widget } from "@mud-client/scripting/types/Widget";
import { compileRegex } from "../patterns/Patterns";
import type { SessionParts } from "../session/SessionParts";
import type { ScriptOwner } from "../types/Session";

/** One script's way into its session. */
export class SessionHost implements PluginHost {
	readonly compileRegex = compileRegex;

	constructor(private readonly owner: ScriptOwner, private readonly parts: SessionParts) {}

	now(): Milliseconds {
		return this.parts.services.clock.now();
	}

	session(): SessionFacts {
		const { name, host, port, characterName } = this.parts.profile();
		return { name, host, port, character: characterName, connected: this.parts.connection.conversation !== null };
	}

	serverEventCount(): number {
		return this.parts.serverEventCount;
	}

	sendCommand(text: string, options: { readonly expand: boolean; readonly limit: number }): number | string {
		return this.parts.commands.sendForScript(text, options);
	}

	sendGmcp(name: string, body: string | null): Refusal {
		const { conversation } = this.parts.connection;
		return conversation ? conversation.outgoing.sendGmcp(name, body) : t("status:refusal.notConnected");
	}

	sendMsdp(command: string, value: Json | undefined): Refusal {
		const { conversation } = this.parts.connection;
		return conversation ? conversation.outgoing.sendMsdp(command, value) : t("status:refusal.notConnected");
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

	watchMessages(name: string, handler: (message: GameMessage) => void): Cancel {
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

	failed(failure: PluginFailure): void {
		this.parts.events.emit({ type: "error", plugin: this.owner.name, failure });
		this.parts.services.scripts.fail({ ...this.owner, failure });
	}
}
