import { t } from "@mud-client/locales";
import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Cancel } from "@mud-client/protocol/types/Cancel";
import type { TextMatch, TextPattern } from "@mud-client/scripting/types/PluginHost";
import { PatternIndex } from "../patterns/PatternIndex";
import { compileRule } from "../patterns/Patterns";
import type { Collection } from "../storage/Collection";
import type { Alias, Rule, Trigger } from "../types/Records";

export interface CompiledRule<Kind> {
	readonly rule: Kind;
	readonly pattern: TextPattern;
	readonly position: number;
}

interface RuleIndexOptions {
	readonly profileId: string;
	readonly scope: "line" | "command";
	notice(text: string): void;
}

const byPosition = (a: CompiledRule<unknown>, b: CompiledRule<unknown>): number => a.position - b.position;

export function runsFor(rule: Rule, profileId: string): boolean {
	return rule.enabled && (rule.profileId === null || rule.profileId === profileId);
}

/** The values of `%0`, `%1` and so on. */
export function capturesOf(text: string, match: TextMatch): string[] {
	return [text.slice(match.start, match.end), ...match.captures];
}

/** A profile's enabled triggers or aliases, compiled, and kept in step with the saved ones. */
export class RuleIndex<Kind extends Trigger | Alias> {
	private rules: readonly Kind[] | null = null;

	private index = new PatternIndex<CompiledRule<Kind>>(byPosition);

	/** Null for a rule whose pattern was refused. */
	private readonly indexed = new Map<Kind, Cancel | null>();

	private readonly patterns = new WeakMap<Kind, TextPattern | string>();

	constructor(private readonly saved: Collection<Kind>, private readonly options: RuleIndexOptions) {
		this.current();
	}

	/** The rules that might match, by priority. */
	candidates(text: StyledText | string): readonly CompiledRule<Kind>[] {
		return this.current().candidates(text);
	}

	/** The first rule that matches a command. The command is also tried trimmed, because phone keyboards add spaces. */
	firstMatch(command: string): { readonly rule: Kind; readonly text: string; readonly match: TextMatch } | null {
		const texts = new Set([command.trim(), command]);
		for (const { rule, pattern } of this.candidates(command)) {
			for (const text of texts) {
				const match = pattern.match(text);
				if (match) {
					return { rule, text, match };
				}
			}
		}
		return null;
	}

	/** False once the rule has been edited, switched off or deleted. */
	isCurrent(rule: Kind): boolean {
		return this.saved.get(rule.id) === rule;
	}

	private current(): PatternIndex<CompiledRule<Kind>> {
		const rules = this.saved.items.get();
		if (rules !== this.rules) {
			this.rules = rules;
			this.follow(rules.filter(rule => runsFor(rule, this.options.profileId)));
		}
		return this.index;
	}

	/** Updates the index. If rules were only removed, it is not rebuilt, because a flood can switch off a thousand faulty scripts one by one. */
	private follow(running: readonly Kind[]): void {
		if (running.every(rule => this.indexed.has(rule))) {
			const kept = new Set(running);
			this.indexed.forEach((unindex, rule) => {
				if (!kept.has(rule)) {
					unindex?.();
					this.indexed.delete(rule);
				}
			});
			return;
		}
		this.index = new PatternIndex<CompiledRule<Kind>>(byPosition);
		this.indexed.clear();
		running.forEach((rule, position) => {
			const pattern = this.patterns.get(rule) ?? this.compile(rule);
			this.indexed.set(rule, typeof pattern === "string" ? null : this.index.add({ rule, pattern, position }, pattern.literals));
		});
	}

	private compile(rule: Kind): TextPattern | string {
		const pattern = compileRule(rule, this.options.scope);
		this.patterns.set(rule, pattern);
		if (typeof pattern === "string") {
			this.options.notice(t("status:ruleRefused", { pattern: rule.pattern, reason: pattern }));
		}
		return pattern;
	}
}
