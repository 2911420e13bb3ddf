import { t } from "@mud-client/locales";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Refusal } from "@mud-client/scripting/types/PluginHost";
import { type Action, Expansion, type ExpansionRules } from "../automation/Expansion";
import { fillIn, splitCommands, splitLines } from "../automation/Templates";
import type { Conversation } from "../connection/Conversation";
import { LineInFlight } from "../lines/LineInFlight";
import type { LineWatchers } from "../plugins/LineWatchers";
import type { Clock } from "../types/Platform";
import type { SessionVariables } from "../variables/SessionVariables";
import { History } from "./History";
import type { Output } from "./Output";
import { straighten } from "./PhonePunctuation";

interface CommandsHost extends Omit<ExpansionRules, "variable"> {
	readonly clock: Clock;
	readonly output: Output;
	readonly variables: SessionVariables;
	readonly watchers: LineWatchers;
	conversation(): Conversation | null;
}

/** Every way that a command reaches the server: typed, from a rule's body, or from a plugin. */
export class Commands {
	readonly history = new History();

	private readonly rules: ExpansionRules;

	constructor(private readonly host: CommandsHost) {
		this.rules = { aliases: host.aliases, separator: host.separator, variable: name => host.variables.get(name) };
	}

	submit(typed: string): void {
		const conversation = this.host.conversation();
		if (conversation && (conversation.takeTurn() || conversation.login.isRetype(typed))) {
			conversation.login.sendTyped(typed);
			return;
		}
		const text = straighten(typed);
		this.history.add(text);
		splitLines(text).forEach(line => this.explain(this.runTyped(line)));
	}

	/** Runs a trigger's or a timer's commands. */
	runBody(body: string, captures: readonly string[] | null): void {
		const actions = new Expansion(this.rules).ofBody(body, captures);
		const refusal = typeof actions === "string" ? actions : this.perform(actions, "automation");

		// A timer would repeat its complaint for as long as the player took over the password.
		this.explain(refusal && refusal !== this.refusal("automation") ? refusal : null);
	}

	/** Returns how many commands were sent, or why none was. Past the limit, it sends nothing and returns how many there are. */
	sendForScript(text: string, { expand, limit }: { readonly expand: boolean; readonly limit: number }): number | string {
		const actions = expand ? new Expansion(this.rules).ofBody(text, null) : [text];
		if (typeof actions === "string") {
			return actions;
		}
		return actions.length > limit ? actions.length : this.perform(actions, "automation") ?? actions.length;
	}

	private runTyped(line: string): Refusal {
		// The whole line is tried first, so that a fault anywhere in it sends nothing.
		const whole = new Expansion(this.rules).ofTyped(line);
		if (typeof whole === "string") {
			return whole;
		}
		let refusal: Refusal = null;
		for (const command of splitCommands(line, this.host.separator())) {
			const actions = this.offerToPlugins(command);
			refusal = (typeof actions === "string" ? actions : this.perform(actions, "player")) ?? refusal;
		}
		return refusal;
	}

	private offerToPlugins(command: string): readonly Action[] | string {
		const content = StyledText.plain(fillIn(command, null, this.rules.variable) ?? command);
		const input = new LineInFlight(content, "input", false, this.host.clock.now());
		this.host.watchers.apply(input);
		if (input.gagged) {
			return [];
		}
		const expansion = new Expansion(this.rules);
		return input.content === content ? expansion.ofCommand(command) : expansion.ofText(input.text);
	}

	private perform(actions: readonly Action[], sender: "player" | "automation"): Refusal {
		let refusal: Refusal = null;
		for (const action of actions) {
			if (typeof action !== "string") {
				if (!this.host.variables.save(action.name, action.value)) {
					this.host.output.notice(t("status:variablesFull", { name: action.name }));
				}
				continue;
			}
			refusal = this.refusal(sender);
			if (!refusal) {
				this.host.conversation()?.sendCommand(action, sender);
			}
		}
		return refusal;
	}

	private refusal(sender: "player" | "automation"): Refusal {
		const conversation = this.host.conversation();
		if (!conversation) {
			return t("status:refusal.notConnected");
		}
		return sender === "automation" && conversation.login.isAsking ? t("status:refusal.passwordWanted") : null;
	}

	private explain(refusal: Refusal): void {
		if (refusal) {
			this.host.output.notice(t("status:notSent", { reason: refusal }));
		}
	}
}
