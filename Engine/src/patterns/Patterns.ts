import { t } from "@mud-client/locales";
import type { TextPattern } from "@mud-client/scripting/types/PluginHost";
import { MAX_PATTERN_LENGTH } from "./Limits";
import { RegexPattern } from "./regex/RegexPattern";
import { RegexRefusal } from "./regex/RegexRefusal";
import { WildcardPattern } from "./WildcardPattern";

const tooLong = (): string => t("patterns:tooLong", { limit: MAX_PATTERN_LENGTH });

/** JavaScript's syntax, with the common forms of other dialects. Returns the reason when the regex is refused. */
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

/** A plain pattern matches anywhere in a line, and the whole of a command. A regex says so itself. Returns the reason when the pattern is refused. */
export function compileRule(rule: { readonly pattern: string; readonly isRegex: boolean }, scope: "line" | "command"): TextPattern | string {
	if (rule.isRegex) {
		return compileRegex(rule.pattern);
	}
	return rule.pattern.length > MAX_PATTERN_LENGTH ? tooLong() : new WildcardPattern(rule.pattern, scope === "command");
}
