import { t } from "@mud-client/locales";
import type { Json } from "@mud-client/protocol/types/Json";
import type { Refusal } from "@mud-client/scripting/types/PluginHost";
import type { Alias } from "../types/Records";
import { capturesOf, type RuleIndex } from "./RuleIndex";
import { fillIn, MAX_COMMAND_LENGTH, splitCommands, splitLines } from "./Templates";

const MAX_DEPTH = 10;
const MAX_ACTIONS = 500;
const SET_COMMAND = /^\s*#set(?:\s+|$)(\S*)\s*/i;

/** A command to send, or a variable to save. */
export type Action = string | { readonly name: string; readonly value: string };

/** What a command stands for. A refused one has no actions. */
export interface Plan {
	readonly actions: readonly Action[];
	readonly refusal: Refusal;

	/** The values that were inserted. The plan holds for as long as they do. */
	readonly variables: ReadonlyMap<string, Json | undefined>;
}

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
 * Works out what one line stands for, without doing any of it. The limits are shared by all of the line's commands.
 * Only what the player wrote is read for separators, `#set` and placeholders. Inserted text goes on as text.
 */
export class Expansion {
	private readonly actions: Action[] = [];

	/** What the line's own `#set` commands will have saved by this point. */
	private readonly assigned = new Map<string, string>();

	/** Bodies that expand to nothing count too, or they could branch without end. */
	private deadEnds = 0;

	private charactersMade = 0;

	private variables = new Map<string, Json | undefined>();

	constructor(private readonly rules: ExpansionRules) {}

	ofBody(body: string, captures: readonly string[] | null): Plan {
		return this.collect(() => this.addBody(body, { ...OUTERMOST, captures }));
	}

	/** One command that has already been split off. */
	ofCommand(template: string): Plan {
		return this.collect(() => this.addTemplate(template, OUTERMOST));
	}

	/** Text that only aliases may change. */
	ofText(text: string): Plan {
		return this.collect(() => this.addText(text, OUTERMOST));
	}

	private collect(expand: () => void): Plan {
		const first = this.actions.length;
		this.variables = new Map();
		try {
			expand();
			return { actions: this.actions.slice(first), refusal: null, variables: this.variables };
		}
		catch (error) {
			if (error instanceof ExpansionRefused) {
				return { actions: [], refusal: error.message, variables: this.variables };
			}
			throw error;
		}
	}

	private addBody(body: string, scope: Scope): void {
		const lines = body.trim() ? splitLines(body).map(line => line.trim()).filter(Boolean) : [""];
		const templates = lines.flatMap(line => splitCommands(line, this.rules.separator()));
		templates.forEach(template => this.addTemplate(template, scope));
		if (templates.length === 0) {
			this.deadEnds++;
			this.checkCount();
		}
	}

	private addTemplate(template: string, scope: Scope): void {
		const assignment = SET_COMMAND.exec(template);
		if (!assignment) {
			this.addText(this.fill(template, scope), scope);
			return;
		}
		const name = this.fill(assignment[1]!, scope);
		const valueTemplate = template.slice(assignment[0].length).trimEnd();
		if (!name || !valueTemplate) {
			throw new ExpansionRefused(t("status:refusal.setUsage"));
		}
		const value = this.fill(valueTemplate, scope);
		this.assigned.set(name, value);
		this.add({ name, value });
	}

	private addText(text: string, scope: Scope): void {
		for (const { rule, pattern } of this.rules.aliases.candidates(text)) {
			const match = pattern.match(text);
			if (!match) {
				continue;
			}
			if (rule === scope.alias) {
				break;
			}
			if (scope.depth === MAX_DEPTH) {
				throw new ExpansionRefused(t("status:refusal.tooDeep", { pattern: rule.pattern, limit: MAX_DEPTH }));
			}
			this.addBody(rule.body, { captures: capturesOf(text, match), alias: rule, depth: scope.depth + 1 });
			return;
		}
		this.add(text);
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
		this.checkCount();
	}

	private checkCount(): void {
		if (this.actions.length + this.deadEnds > MAX_ACTIONS) {
			throw new ExpansionRefused(t("status:refusal.tooMany", { limit: MAX_ACTIONS }));
		}
	}
}
