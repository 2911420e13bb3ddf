import { t } from "@mud-client/locales";
import type { Seconds } from "@mud-client/protocol/utils/Time";
import type { Refusal, SendOptions, SendResult } from "@mud-client/scripting/types/PluginHost";
import type { Action, Plan } from "../automation/Actions";
import { Expansion, type ExpansionRules } from "../automation/Expansion";
import type { RuleScripts } from "../automation/RuleScripts";
import type { ConnectedTimers } from "../clock/ConnectedTimers";
import type { Conversation } from "../connection/Conversation";
import type { LineRules } from "../lines/LineRules";
import type { Output } from "../lines/Output";
import type { Sending } from "../login/LoginCommands";
import type { SessionLogin } from "../login/SessionLogin";
import type { Clock } from "../types/Platform";
import type { SessionVariables } from "../variables/SessionVariables";
import { TypedCommands } from "./TypedCommands";

const BY_PLAYER: Sending = { sender: "player", echo: true };
const BY_RULE: Sending = { sender: "automation", echo: true };
const MAX_WAITING_LISTS = 200;

interface CommandsHost extends Omit<ExpansionRules, "variable"> {
	readonly clock: Clock;
	readonly output: Output;
	readonly variables: SessionVariables;
	readonly watchers: LineRules;
	readonly login: SessionLogin;
	readonly scripts: RuleScripts;
	readonly timers: ConnectedTimers;

	/** Runs a task once the script that is running has returned. */
	afterScript(task: () => void): void;

	/** Returns false if the group has no rule for this server. */
	switchGroup(name: string, isOn: boolean): boolean;
	conversation(): Conversation | null;
	online(): boolean;
}

/** Every way that a command reaches the server: typed, from a rule's body, or from a plugin. */
export class Commands {
	readonly typed: TypedCommands;

	private readonly rules: ExpansionRules;

	private waitingLists = 0;

	constructor(private readonly host: CommandsHost) {
		this.rules = { aliases: host.aliases, separator: host.separator, variable: name => host.variables.get(name) };
		this.typed = new TypedCommands({
			...host,
			rules: this.rules,
			refusal: () => this.refusal(BY_PLAYER),
			perform: actions => this.perform(actions, BY_PLAYER),
			wait: (delay, then) => this.wait(delay, then),
			explain: refusal => this.explain(refusal)
		});
	}

	/** Runs a trigger's or a timer's commands, and returns how many there are. If there are more than `limit`, none is sent. */
	runBody(body: string, captures: readonly string[] | null, limit: number): number {
		const plan = new Expansion(this.rules).ofBody(body, captures);
		const count = plan.refusal || this.refusal(BY_RULE) ? 0 : plan.count;
		const refusal = plan.refusal ?? (count > limit ? null : this.perform(plan.actions, BY_RULE));

		// Refusals such as "a password is wanted" are not shown, because a timer would repeat them on every tick.
		this.explain(refusal && refusal !== this.refusal(BY_RULE) ? refusal : null);
		return count;
	}

	/** Sends a script's commands. If there are more than `limit`, they are only counted, and none is sent. */
	sendForScript(text: string, { expand, limit, echo }: SendOptions): SendResult {
		const { actions, refusal, count } = expand ? new Expansion(this.rules, "plugin").ofBody(text, null) : { actions: [text], refusal: null, count: 1 };
		if (refusal || count > limit) {
			return { count, refusal };
		}

		// Lua must not be re-entered, so an alias's script and the actions after it wait until the calling script has returned.
		const sending: Sending = { sender: "automation", echo };
		const firstScript = actions.findIndex(action => typeof action !== "string" && action.kind === "script");
		if (firstScript >= 0) {
			this.host.afterScript(() => this.explain(this.perform(actions.slice(firstScript), sending)));
		}
		return { count, refusal: this.perform(firstScript < 0 ? actions : actions.slice(0, firstScript), sending) };
	}

	private perform(actions: readonly Action[], sending: Sending): Refusal {
		let refusal: Refusal = null;
		for (const action of actions) {
			refusal = (typeof action === "string" ? this.send(action, sending) : this.act(action, sending)) ?? refusal;
		}
		return refusal;
	}

	private send(command: string, sending: Sending): Refusal {
		const refusal = this.refusal(sending);
		if (!refusal) {
			this.host.conversation()?.sendCommand(command, sending);
		}
		return refusal;
	}

	private act(action: Exclude<Action, string>, sending: Sending): Refusal {
		const { variables, output, scripts } = this.host;
		switch (action.kind) {
			case "set":
				if (!variables.save(action.name, action.value)) {
					output.notice(t("status:variablesFull", { name: action.name }));
				}
				return null;
			case "switch":
				if (!this.host.switchGroup(action.group, action.isOn)) {
					output.notice(t("automation:noSuchGroup", { name: action.group }));
				}
				return null;
			case "script":
				scripts.runAlias(action.alias, action.text, action.captures);
				return null;
			case "wait":
				// Delayed commands count as automation, so that they are never sent as the answer to a password prompt.
				return this.wait(action.delay, () => this.performLater(action.rest(), { ...sending, sender: "automation" }));
		}
	}

	private performLater({ actions, refusal }: Plan, sending: Sending): void {
		this.explain(refusal ?? this.perform(actions, sending));
	}

	/** Runs `then` after the delay, unless the connection has changed. That keeps delayed commands out of the next login. */
	private wait(delay: Seconds, then: () => void): Refusal {
		const conversation = this.host.conversation();
		if (!conversation) {
			return t("status:refusal.notConnected");
		}
		if (this.waitingLists === MAX_WAITING_LISTS) {
			return t("automation:refusal.tooManyWaits", { limit: MAX_WAITING_LISTS });
		}
		this.waitingLists++;
		this.host.timers.start(delay, false, () => {
			this.waitingLists--;
			if (this.host.conversation() === conversation) {
				then();
			}
		});
		return null;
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
