import { t } from "@mud-client/locales";
import type { Refusal, SendOptions, SendResult } from "@mud-client/scripting/types/PluginHost";
import { type Action, Expansion, type ExpansionRules } from "../automation/Expansion";
import type { Conversation } from "../connection/Conversation";
import type { LineRules } from "../lines/LineRules";
import type { Sending } from "../login/LoginCommands";
import type { SessionLogin } from "../login/SessionLogin";
import type { Clock } from "../types/Platform";
import type { SessionVariables } from "../variables/SessionVariables";
import type { Output } from "./Output";
import { TypedCommands } from "./TypedCommands";

const BY_PLAYER: Sending = { sender: "player", echo: true };
const BY_RULE: Sending = { sender: "automation", echo: true };

interface CommandsHost extends Omit<ExpansionRules, "variable"> {
	readonly clock: Clock;
	readonly output: Output;
	readonly variables: SessionVariables;
	readonly watchers: LineRules;
	readonly login: SessionLogin;
	conversation(): Conversation | null;
	online(): boolean;
}

/** The other actions only set variables. */
function countCommands(actions: readonly Action[]): number {
	return actions.filter(action => typeof action === "string").length;
}

/** Every way that a command reaches the server: typed, from a rule's body, or from a plugin. */
export class Commands {
	readonly typed: TypedCommands;

	private readonly rules: ExpansionRules;

	constructor(private readonly host: CommandsHost) {
		this.rules = { aliases: host.aliases, separator: host.separator, variable: name => host.variables.get(name) };
		this.typed = new TypedCommands({
			...host,
			rules: this.rules,
			refusal: () => this.refusal(BY_PLAYER),
			perform: actions => this.perform(actions, BY_PLAYER),
			explain: refusal => this.explain(refusal)
		});
	}

	/** Runs a trigger's or a timer's commands, and returns how many it sent. Past the limit, it sends nothing and only counts them. */
	runBody(body: string, captures: readonly string[] | null, limit: number): number {
		const plan = new Expansion(this.rules).ofBody(body, captures);
		const count = plan.refusal || this.refusal(BY_RULE) ? 0 : countCommands(plan.actions);
		const refusal = plan.refusal ?? (count > limit ? null : this.perform(plan.actions, BY_RULE));

		// A timer would repeat its complaint for as long as the player took over the password.
		this.explain(refusal && refusal !== this.refusal(BY_RULE) ? refusal : null);
		return count;
	}

	/** Past the limit, it sends nothing and only counts the commands. */
	sendForScript(text: string, { expand, limit, echo }: SendOptions): SendResult {
		const { actions, refusal } = expand ? new Expansion(this.rules).ofBody(text, null) : { actions: [text], refusal: null };
		const count = countCommands(actions);
		return { count, refusal: refusal ?? (count > limit ? null : this.perform(actions, { sender: "automation", echo })) };
	}

	private perform(actions: readonly Action[], sending: Sending): Refusal {
		let refusal: Refusal = null;
		for (const action of actions) {
			if (typeof action !== "string") {
				if (!this.host.variables.save(action.name, action.value)) {
					this.host.output.notice(t("status:variablesFull", { name: action.name }));
				}
				continue;
			}
			refusal = this.refusal(sending);
			if (!refusal) {
				this.host.conversation()?.sendCommand(action, sending);
			}
		}
		return refusal;
	}

	private refusal({ sender }: Sending): Refusal {
		const conversation = this.host.conversation();
		if (!conversation) {
			return t("status:refusal.notConnected");
		}
		if (!this.host.online()) {
			return t("status:refusal.noNetwork");
		}
		return sender === "automation" && conversation.login.isAsking ? t("status:refusal.passwordWanted") : null;
	}

	private explain(refusal: Refusal): void {
		if (refusal) {
			this.host.output.notice(t("status:notSent", { reason: refusal }));
		}
	}
}
