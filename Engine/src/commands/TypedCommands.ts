import { t } from "@mud-client/locales";
import { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Seconds } from "@mud-client/protocol/utils/Time";
import type { Refusal } from "@mud-client/scripting/types/PluginHost";
import type { Action, Plan } from "../automation/Actions";
import { Expansion, type ExpansionRules } from "../automation/Expansion";
import { fillIn, splitCommands, splitLines } from "../automation/Templates";
import type { Conversation } from "../connection/Conversation";
import { LineInFlight } from "../lines/LineInFlight";
import type { LineRules } from "../lines/LineRules";
import { isCommonCommand } from "../login/CommandWords";
import type { SessionLogin } from "../login/SessionLogin";
import type { Clock } from "../types/Platform";
import { History } from "./History";
import { straighten } from "./PhonePunctuation";
import { splitTyped } from "./TypedLine";

interface TypedCommandsHost {
	readonly clock: Clock;
	readonly rules: ExpansionRules;
	readonly watchers: LineRules;
	readonly login: SessionLogin;
	conversation(): Conversation | null;

	/** Why nothing that the player types can be sent now, or null if it can. */
	refusal(): Refusal;
	perform(actions: readonly Action[]): Refusal;
	wait(delay: Seconds, then: () => void): Refusal;
	explain(refusal: Refusal): void;
}

/**
 * Where a line of input came from.
 * - typed: it is split at the separator, has its smart punctuation undone and is kept in history.
 * - verbatim: it is one command that bypasses the separator, aliases, plugins and history.
 * - link: it is handled like typed text, but a plugin wrote it, so it is never a password and is not kept in history.
 */
type EntryKind = "typed" | "verbatim" | "link";

interface Entry {
	readonly line: string;
	readonly kind: EntryKind;
}

interface Command {
	readonly raw: string;

	/** Null for a command that is sent as it is, unseen by aliases and plugins. */
	readonly plan: Plan | null;

	/** Set for a link's or a button's command, which is taken as written and never guessed to be a secret. */
	readonly author?: "plugin" | "player";
}

const refusalOf = (commands: readonly Command[]): Refusal => commands.find(({ plan }) => plan?.refusal)?.plan?.refusal ?? null;

/** Passes typed commands through plugins and aliases in order. Passwords bypass both. If a command waits for a plugin, later lines queue behind it. */
export class TypedCommands {
	readonly history = new History();

	private queue: Generator<void, Refusal>[] = [];

	/** Works through the queue, and yields whenever a command has to wait. */
	private running: Generator<void, void> | null = null;

	constructor(private readonly host: TypedCommandsHost) {}

	submit(text: string, kind: EntryKind): void {
		this.enqueue(splitLines(text).map(line => kind === "link" ? this.runLink(line) : this.runEntry({ line, kind })));
	}

	/** Runs the commands of a button, a key or a tap. `isKept` puts them in history. */
	press(commands: string, isKept: boolean): void {
		this.enqueue([this.runPress(commands, isKept)]);
	}

	sendPassword(password: string): void {
		const refusal = this.host.refusal();
		this.host.login.imitation.answered();
		this.host.explain(refusal);
		if (!refusal) {
			const conversation = this.host.conversation()!;
			conversation.takeTurn();
			conversation.login.commands.sendTyped(password);
		}
	}

	private readonly resume = (): void => void this.running?.next();

	private enqueue(entries: readonly Generator<void, Refusal>[]): void {
		entries.forEach(entry => this.queue.push(entry));
		if (!this.running) {
			this.running = this.runQueue();
			this.resume();
		}
	}

	private* runQueue(): Generator<void, void> {
		try {
			for (const entry of this.queue) {
				this.host.explain(yield* entry);
			}
		}
		finally {
			this.queue = [];
			this.running = null;
		}
	}

	private* runLink(line: string): Generator<void, Refusal> {
		const { rules } = this.host;
		const expansion = new Expansion(rules, "plugin");
		const commands = splitCommands(line, rules.separator()).map(raw => ({ raw, plan: expansion.ofCommand(raw), author: "plugin" as const }));
		return refusalOf(commands) ?? (yield* this.runUnattended(commands));
	}

	private* runPress(body: string, isKept: boolean): Generator<void, Refusal> {
		const expansion = new Expansion(this.host.rules);
		const commands = splitLines(body).map(line => line.trim()).filter(Boolean).flatMap(line => this.split(line))
			.map(raw => ({ raw, plan: this.isSecret(raw) ? null : expansion.ofCommand(raw), author: "player" as const }));
		if (isKept && commands.every(({ plan }) => plan !== null)) {
			this.history.add(body);
		}
		return refusalOf(commands) ?? (yield* this.runUnattended(commands));
	}

	/** For commands that the player is not typing right now, which must not answer a password prompt. */
	private* runUnattended(commands: readonly Command[]): Generator<void, Refusal> {
		return this.host.conversation()?.takeTurn() ? t("status:refusal.passwordWanted") : (yield* this.runCommands(commands)).refusal;
	}

	private* runEntry({ line, kind }: Entry): Generator<void, Refusal> {
		const isVerbatim = kind === "verbatim";
		const { login, rules } = this.host;
		const conversation = this.host.conversation();
		if (conversation ? conversation.takeTurn() : login.takeStrayAnswer(line)) {
			this.sendPassword(line);
			return null;
		}
		const texts = isVerbatim ? [line] : this.split(line);

		// The whole line is expanded first, so that a fault anywhere in it sends nothing.
		const expansion = new Expansion(rules);
		const commands = texts.map(raw => ({ raw, plan: isVerbatim || this.isSecret(raw) ? null : expansion.ofCommand(straighten(raw)) }));
		const refusal = refusalOf(commands);

		// A line that is refused at the name prompt may be `name;password`, so it is kept out of history.
		const isUnsent = refusal !== null || this.host.refusal() !== null;
		const mayHoldSecret = isUnsent && texts.length > 1 && conversation?.login.awaitsName === true;
		const outcome = refusal ? { refusal, guessed: false } : yield* this.runCommands(commands);
		if (!mayHoldSecret && !outcome.guessed && commands.every(({ plan }) => plan !== null)) {
			this.history.add(straighten(line));
		}
		return outcome.refusal;
	}

	private* runCommands(commands: readonly Command[]): Generator<void, { refusal: Refusal; guessed: boolean }> {
		let refusal: Refusal = null;
		let guessed = false;
		for (const [index, { raw, plan, author }] of commands.entries()) {
			if (plan && plan.delay !== null) {
				return { refusal: this.host.wait(plan.delay, () => this.enqueue([this.runUnattended(commands.slice(index + 1))])) ?? refusal, guessed };
			}
			const outgoing = this.host.conversation()?.login.commands;
			if (!author && outgoing?.guessesSecret(raw) && !this.isSecret(raw) && !this.isAlias(raw)) {
				guessed = true;
				refusal = this.host.refusal();
				if (!refusal) {
					outgoing.sendGuess(raw);
				}
			}
			else {
				refusal = (plan ? yield* this.runCommand(author ? raw : straighten(raw), plan, author) : this.host.perform([raw])) ?? refusal;
			}
		}
		return { refusal, guessed };
	}

	private* runCommand(command: string, planned: Plan, author: Command["author"]): Generator<void, Refusal> {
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
			// A variable in the command has changed since it was expanded, during a wait or in a plugin's handler.
			plan = new Expansion(rules, author).ofCommand(command);
		}
		return plan.refusal ?? this.host.perform(plan.actions);
	}

	private split(line: string): string[] {
		const judges = {
			carriesPassword: (command: string) => this.host.login.commands.find(command) !== null,
			isFamiliar: (command: string) => isCommonCommand(command) || this.isAlias(command)
		};
		return this.isKnownPassword(line) ? [line] : splitTyped(line, this.host.rules.separator(), judges);
	}

	private isKnownPassword(text: string): boolean {
		return this.host.login.isStoredPassword(text) || (this.host.conversation()?.login.mask.guards(text) ?? false);
	}

	private isSecret(command: string): boolean {
		return this.isKnownPassword(command) || Boolean(this.host.login.commands.find(command)?.passwords.length);
	}

	private isAlias(command: string): boolean {
		return this.host.rules.aliases.firstMatch(command) !== null;
	}
}
