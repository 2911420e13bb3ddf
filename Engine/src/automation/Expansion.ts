import { t } from "@mud-client/locales";
import type { Json } from "@mud-client/protocol/types/Json";
import { seconds, type Seconds } from "@mud-client/protocol/utils/Time";
import type { Alias } from "../types/Records";
import { readDecimal } from "../utils/Numbers";
import { variableNameFault } from "../variables/VariableNames";
import type { Action, Plan } from "./Actions";
import { capturesOf, type RuleIndex } from "./RuleIndex";
import { fillIn, MAX_COMMAND_LENGTH, splitCommands, splitLines } from "./Templates";

const MAX_DEPTH = 10;
const MAX_ACTIONS = 500;
const MAX_WAIT_SECONDS = 3600;
const CLIENT_COMMAND = /^\s*#(set|on|off|wait|\d+)(?:\s+|$)/i;

export interface ExpansionRules {
	readonly aliases: RuleIndex<Alias>;
	separator(): string;
	variable(name: string): Json | undefined;
}

interface Scope {
	readonly captures: readonly string[] | null;
	readonly alias: Alias | null;
	readonly depth: number;
}

const OUTERMOST: Scope = { captures: null, alias: null, depth: 0 };

class ExpansionRefused extends Error {}

/**
 * Expands one line into actions without performing them. All of the line's commands share the limits.
 * Separators, `#` commands and placeholders only count in the text as written, never in an inserted capture or variable.
 */
export class Expansion {
	private readonly actions: Action[] = [];

	/** What the line's own `#set` commands will have saved by this point. */
	private assigned = new Map<string, string>();

	/** The count towards `MAX_ACTIONS`. An alias that expands to nothing counts too, or such aliases could branch without limit. */
	private size = 0;

	private count = 0;

	private charactersMade = 0;

	private variables = new Map<string, Json | undefined>();

	/** @param author Who wrote the outermost text. A plugin's own text may not switch the player's rules, though an alias that it uses may. */
	constructor(private readonly rules: ExpansionRules, private readonly author: "player" | "plugin" = "player") {}

	ofBody(body: string, captures: readonly string[] | null): Plan {
		return this.collect(() => this.addBody(body, { ...OUTERMOST, captures }));
	}

	/** Expands one command that has already been split from its line. */
	ofCommand(template: string): Plan {
		return this.collect(() => this.addTemplate(template, OUTERMOST));
	}

	/** Expands aliases only, leaving separators, `#` commands and placeholders as text. */
	ofText(text: string): Plan {
		return this.collect(() => this.addText(text, OUTERMOST));
	}

	private collect(expand: () => Seconds | void): Plan {
		const first = this.actions.length;
		this.count = 0;
		this.variables = new Map();
		try {
			const delay = expand() ?? null;
			return { actions: this.actions.slice(first), refusal: null, count: this.count, delay, variables: this.variables };
		}
		catch (error) {
			if (error instanceof ExpansionRefused) {
				return { actions: [], refusal: error.message, count: 0, delay: null, variables: this.variables };
			}
			throw error;
		}
	}

	private addBody(body: string, scope: Scope): void {
		const lines = body.trim() ? splitLines(body).map(line => line.trim()).filter(Boolean) : [""];
		const templates = lines.flatMap(line => splitCommands(line, this.rules.separator()));
		this.addList(templates, scope);
		if (templates.length === 0) {
			this.grow();
		}
	}

	private addList(templates: readonly string[], scope: Scope): void {
		for (let index = 0; index < templates.length; index++) {
			const delay = this.addTemplate(templates[index]!, scope);
			if (delay !== undefined) {
				this.addDelayed(delay, templates.slice(index + 1), scope);
				return;
			}
		}
	}

	/** The rest is expanded now to check and count it, and again after the wait, when variables may have changed. */
	private addDelayed(delay: Seconds, templates: readonly string[], scope: Scope): void {
		const { rules, author, assigned } = this;
		const rest = (): Plan => {
			const later = new Expansion(rules, author);
			return later.collect(() => later.addList(templates, scope));
		};
		this.add({ kind: "wait", delay, rest });
		const kept = this.actions.length;
		this.assigned = new Map(assigned);
		this.addList(templates, scope);
		this.assigned = assigned;
		this.actions.length = kept;
	}

	/** Returns the delay if the command is a `#wait`. */
	private addTemplate(template: string, scope: Scope): Seconds | void {
		const [head, word] = CLIENT_COMMAND.exec(template) ?? [];
		if (head === undefined) {
			return this.addText(this.fill(template, scope), scope);
		}
		const argument = template.slice(head.length).trimEnd();
		switch (word!.toLowerCase()) {
			case "set":
				return this.addAssignment(argument, scope);
			case "on":
				return this.addSwitch(argument, true, scope);
			case "off":
				return this.addSwitch(argument, false, scope);
			case "wait":
				return this.delayOf(argument, scope);
			default:
				return this.addRepeat(Number(word), argument, scope);
		}
	}

	private addAssignment(argument: string, scope: Scope): void {
		const [, nameTemplate, valueTemplate] = /^(\S+)\s+([^]+)/.exec(argument) ?? [];
		if (valueTemplate === undefined) {
			throw new ExpansionRefused(t("status:refusal.setUsage"));
		}
		const name = this.fill(nameTemplate!, scope);
		const fault = variableNameFault(name);
		if (fault !== null) {
			throw new ExpansionRefused(fault);
		}
		const value = this.fill(valueTemplate, scope);
		this.assigned.set(name, value);
		this.add({ kind: "set", name, value });
	}

	private addSwitch(argument: string, isOn: boolean, scope: Scope): void {
		const group = this.fill(argument, scope).trim();
		if (this.author === "plugin" && scope.alias === null) {
			throw new ExpansionRefused(t("automation:refusal.switchByPlugin"));
		}
		if (group === "") {
			throw new ExpansionRefused(t("automation:refusal.switchUsage"));
		}
		this.add({ kind: "switch", group, isOn });
	}

	private delayOf(argument: string, scope: Scope): Seconds {
		const delay = readDecimal(this.fill(argument, scope));
		if (!(delay >= 0 && delay <= MAX_WAIT_SECONDS)) {
			throw new ExpansionRefused(t("automation:refusal.waitUsage", { limit: MAX_WAIT_SECONDS }));
		}
		return seconds(delay);
	}

	private addRepeat(times: number, template: string, scope: Scope): void {
		if (times < 1 || template === "" || CLIENT_COMMAND.test(template)) {
			throw new ExpansionRefused(t("automation:refusal.repeatUsage"));
		}
		for (let round = 0; round < times; round++) {
			this.addText(this.fill(template, scope), scope);
		}
	}

	private addText(text: string, scope: Scope): void {
		const found = this.rules.aliases.firstMatch(text);
		if (!found || found.rule === scope.alias) {
			this.count++;
			this.add(text);
		}
		else if (found.rule.action === "script") {
			this.count++;
			this.add({ kind: "script", alias: found.rule, text: found.text, captures: found.match.captures });
		}
		else if (scope.depth === MAX_DEPTH) {
			throw new ExpansionRefused(t("status:refusal.tooDeep", { pattern: found.rule.pattern, limit: MAX_DEPTH }));
		}
		else {
			this.addBody(found.rule.body, { captures: capturesOf(found.text, found.match), alias: found.rule, depth: scope.depth + 1 });
		}
	}

	private fill(template: string, { captures }: Scope): string {
		const text = fillIn(template, captures, name => {
			const value = this.assigned.get(name) ?? this.rules.variable(name);
			this.variables.set(name, value);
			return value;
		});
		this.charactersMade += text?.length ?? Infinity;
		if (text === null || this.charactersMade > MAX_COMMAND_LENGTH) {
			throw new ExpansionRefused(t("status:refusal.tooLong", { limit: MAX_COMMAND_LENGTH }));
		}
		return text;
	}

	private add(action: Action): void {
		this.actions.push(action);
		this.grow();
	}

	private grow(): void {
		if (++this.size > MAX_ACTIONS) {
			throw new ExpansionRefused(t("status:refusal.tooMany", { limit: MAX_ACTIONS }));
		}
	}
}
