import { t } from "@mud-client/locales";
import type { TextPattern } from "@mud-client/scripting/types/PluginHost";
import { MAX_PATTERN_LENGTH } from "./Limits";
import { RegexPattern } from "./regex/RegexPattern";
import { RegexRefusal } from "./regex/RegexRefusal";
import { WildcardPattern } from "./WildcardPattern";

const tooLong = (): string => t("patterns:tooLong", { limit: MAX_PATTERN_LENGTH });

/** Compiles a regex in JavaScript's syntax, with common PCRE and RE2 forms allowed too. Returns the reason as a string if the regex is refused. */
export function compileRegex(source: string): TextPattern | string {
	if (source.length > MAX_PATTERN_LENGTH) {
		return tooLong();
	}
	try {
		return new RegexPattern(source);
	}
	catch (error) {
		if (error instanceof RegexRefusal) {
			return error.message;
		}
		throw error;
	}
}

/**
 * Compiles a trigger's or alias's pattern, or returns the reason why it is refused.
 * A plain pattern can match anywhere in a line, but must match the whole of a command. A regex sets its own anchors.
 */
export function compileRule(rule: { readonly pattern: string; readonly isRegex: boolean }, scope: "line" | "command"): TextPattern | string {
	if (rule.isRegex) {
		return compileRegex(rule.pattern);
	}
	return rule.pattern.length > MAX_PATTERN_LENGTH ? tooLong() : new WildcardPattern(rule.pattern, scope === "command");
}
