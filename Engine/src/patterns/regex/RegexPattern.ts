import { t } from "@mud-client/locales";
import type { TextMatch, TextPattern } from "@mud-client/scripting/types/PluginHost";
import { ACCEPTED_MATCH_STEPS, GUARANTEED_LINE_LENGTH, LINEAR_STATE_STEPS, MAX_MATCH_STEPS, SMALL_MATCH_STEPS, STEPS_PER_PLUGIN_STEP } from "../Limits";
import { attemptBound, backtrackingBound } from "./BacktrackingBound";
import { valueAt, type Growth } from "./Growth";
import { NON_ASCII } from "./Letters";
import { linearProgram, type LinearNode } from "./LinearProgram";
import { LinearRegex } from "./LinearRegex";
import { reachIn } from "./Reach";
import { readRegex } from "./RegexReader";
import { RegexRefusal } from "./RegexRefusal";
import { toJavaScript, withEveryScript } from "./RegexSource";
import type { RegexTree } from "./RegexTree";
import { requiredLiterals } from "./RequiredLiterals";

const MAX_LINEAR_WIDTH = ACCEPTED_MATCH_STEPS / LINEAR_STATE_STEPS / GUARANTEED_LINE_LENGTH;

/**
 * A regex that can't freeze the app. It runs on the platform's backtracking engine when its worst case on the text is cheap,
 * and otherwise on a linear-time engine. If both could be too slow, which needs a very long line, the line does not match.
 */
export class RegexPattern implements TextPattern {
	readonly literals: readonly string[];

	private readonly native: RegExp;

	private readonly hasWordEscapes: boolean;

	/** A slower version of `native` whose `\w` and `\b` know non-ASCII letters. It is compiled on first use. */
	private nativeForEveryScript: RegExp | undefined;

	private readonly tree: RegexTree;

	private readonly bound: Growth;

	/** The regex rewritten for the linear engine, or null if that engine can't run it. It is built on first use. */
	private program: LinearNode | null | undefined;

	private linear: LinearRegex | undefined;

	/** @throws RegexRefusal if the regex is invalid or could be too slow. */
	constructor(source: string) {
		const { body, ignoreCase } = toJavaScript(source);
		try {
			this.tree = readRegex(body, ignoreCase);
			this.native = new RegExp(this.tree.unnamedSource, ignoreCase ? "gi" : "g");
		}
		catch (error) {
			throw error instanceof SyntaxError ? new RegexRefusal(t("patterns:invalid", { reason: error.message.split(": ").pop()!.toLowerCase() })) : error;
		}
		this.hasWordEscapes = /\\[wb]/i.test(body);
		this.literals = requiredLiterals(this.tree.root);
		this.bound = backtrackingBound(this.tree.root);
		if (valueAt(this.bound, GUARANTEED_LINE_LENGTH) > ACCEPTED_MATCH_STEPS && !this.linearProgram()) {
			throw new RegexRefusal(t(this.tree.needsBacktracking ? "patterns:risky" : "patterns:tooLarge"));
		}
	}

	match(text: string, from = 0): TextMatch | null {
		const found = this.matchSafely(text, from);
		const { groupNames } = this.tree;
		if (found && groupNames.length > 0) {
			Object.assign(found.captures, { groups: Object.fromEntries(groupNames.map(([name, index]) => [name, found.captures[index]])) });
		}
		return found;
	}

	steps(textLength: number): number {
		const nativeSteps = valueAt(this.bound, textLength);
		const steps = nativeSteps <= SMALL_MATCH_STEPS ? nativeSteps : Math.min(nativeSteps, this.linearSteps(textLength), MAX_MATCH_STEPS);
		return Math.ceil(steps / STEPS_PER_PLUGIN_STEP);
	}

	private matchSafely(text: string, from: number): TextMatch | null {
		if (valueAt(this.bound, text.length) <= SMALL_MATCH_STEPS) {
			return this.matchNatively(text, from);
		}
		const nativeSteps = this.nativeStepsOn(text);
		const linearSteps = this.linearSteps(text.length);
		if (Math.min(nativeSteps, linearSteps) > MAX_MATCH_STEPS) {
			return null;
		}
		if (nativeSteps <= linearSteps) {
			return this.matchNatively(text, from);
		}
		this.linear ??= new LinearRegex(this.linearProgram()!, this.tree.captureCount);
		return this.linear.match(text, from);
	}

	private linearProgram(): LinearNode | null {
		if (this.program === undefined) {
			this.program = this.tree.needsBacktracking ? null : linearProgram(this.tree.root, MAX_LINEAR_WIDTH);
		}
		return this.program;
	}

	private linearSteps(textLength: number): number {
		return (this.linearProgram()?.width ?? Infinity) * (textLength + 1) * LINEAR_STATE_STEPS;
	}

	/** The native engine's worst case on this text. For example, `(\w+) \1` is cheap on a long line of short words, because no attempt reads far. */
	private nativeStepsOn(text: string): number {
		const { root } = this.tree;
		const anyText = valueAt(this.bound, text.length);
		return text.length <= GUARANTEED_LINE_LENGTH ? anyText : Math.min(anyText, valueAt(attemptBound(root), reachIn(text, root)) * (text.length + 1));
	}

	private nativeFor(text: string): RegExp {
		if (!this.hasWordEscapes || !NON_ASCII.test(text)) {
			return this.native;
		}
		this.nativeForEveryScript ??= new RegExp(withEveryScript(this.native.source), this.native.flags);
		return this.nativeForEveryScript;
	}

	private matchNatively(text: string, from: number): TextMatch | null {
		const native = this.nativeFor(text);
		native.lastIndex = from;
		const found = native.exec(text);
		if (!found) {
			return null;
		}
		const captures: string[] = [];
		for (let index = 1; index < found.length; index++) {
			captures.push(found[index] ?? "");
		}
		return { start: found.index, end: found.index + found[0].length, captures };
	}
}
