import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Refusal } from "@mud-client/scripting/types/PluginHost";
import { type Action, Expansion, type ExpansionRules, type Plan } from "../automation/Expansion";
import { fillIn, splitCommands, splitLines } from "../automation/Templates";
import type { Conversation } from "../connection/Conversation";
import { LineInFlight } from "../lines/LineInFlight";
import type { LineRules } from "../lines/LineRules";
import type { Clock } from "../types/Platform";
import type { History } from "./History";
import { straighten } from "./PhonePunctuation";

interface TypedCommandsHost {
	readonly clock: Clock;
	readonly rules: ExpansionRules;
	readonly watchers: LineRules;
	readonly history: History;
	conversation(): Conversation | null;
	perform(actions: readonly Action[]): Refusal;
	explain(refusal: Refusal): void;
}

/** Takes what the player types through plugins and aliases, in order. Later commands queue behind one that waits for a plugin. */
export class TypedCommands {
	private readonly queue: string[] = [];

	/** The text that is being worked through. It yields whenever a command has to wait. */
	private running: Generator<void, void> | null = null;

	constructor(private readonly host: TypedCommandsHost) {}

	submit(typed: string): void {
		this.queue.push(typed);
		if (!this.running) {
			this.running = this.runQueue();
			this.resume();
		}
	}

	private readonly resume = (): void => void this.running?.next();

	private* runQueue(): Generator<void, void> {
		try {
			for (let typed = this.queue.shift(); typed !== undefined; typed = this.queue.shift()) {
				yield* this.runText(typed);
			}
		}
		finally {
			this.running = null;
		}
	}

	private* runText(typed: string): Generator<void, void> {
		const conversation = this.host.conversation();
		if (conversation && (conversation.takeTurn() || conversation.login.isRetype(typed))) {
			conversation.login.sendTyped(typed);
			return;
		}
		const text = straighten(typed);
		this.host.history.add(text);
		for (const line of splitLines(text)) {
			this.host.explain(yield* this.runCommands(splitCommands(line, this.host.rules.separator())));
		}
	}

	private* runCommands(commands: readonly string[]): Generator<void, Refusal> {
		// The whole line is expanded first, so that a fault anywhere in it sends nothing.
		const expansion = new Expansion(this.host.rules);
		const plans: Plan[] = [];
		for (const command of commands) {
			const plan = expansion.ofCommand(command);
			if (plan.refusal) {
				return plan.refusal;
			}
			plans.push(plan);
		}
		let refusal: Refusal = null;
		for (const [index, command] of commands.entries()) {
			refusal = (yield* this.runCommand(command, plans[index]!)) ?? refusal;
		}
		return refusal;
	}

	private* runCommand(command: string, planned: Plan): Generator<void, Refusal> {
		const { rules, watchers, clock } = this.host;
		const content = StyledText.plain(fillIn(command, null, rules.variable) ?? command);
		const input = new LineInFlight(content, "input", false, clock.now());
		if (watchers.apply(input, this.resume) === "pending") {
			yield;
		}
		if (input.gagged) {
			return null;
		}
		let plan = planned;
		if (input.content !== content) {
			plan = new Expansion(rules).ofText(input.text);
		}
		else if ([...planned.variables].some(([name, value]) => rules.variable(name) !== value)) {
			// A plugin has changed a variable that the command holds.
			plan = new Expansion(rules).ofCommand(command);
		}
		return plan.refusal ?? this.host.perform(plan.actions);
	}
}
