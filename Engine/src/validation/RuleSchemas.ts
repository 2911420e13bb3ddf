import { z } from "zod";
import { t } from "@mud-client/locales";
import { seconds } from "@mud-client/protocol/utils/Time";
import { checkSyntax } from "@mud-client/scripting/plugin/SyntaxCheck";
import { toHex } from "@mud-client/scripting/utils/Colour";
import { compileRule } from "../patterns/Patterns";
import { DEFAULT_HIGHLIGHT } from "../storage/Defaults";
import { BODY_ACTIONS, TRIGGER_ACTIONS } from "../types/Records";
import { decimalField, optionalNameField, refuse, switchField, textField } from "./Fields";
import { keyName } from "./KeyNames";

/** The longest is a week, well inside the 24 days after which a JavaScript timer overflows. */
const INTERVAL_SECONDS = { min: 0.1, max: 604_800 };

const MAX_LABEL_LENGTH = 20;

const ownership = {
	group: optionalNameField.optional().transform(group => group || undefined),
	profileId: textField.nullable().default(null),
	enabled: switchField.default(true)
};

// Spaces are not trimmed, as they are part of what a pattern matches.
const matching = {
	pattern: textField.regex(/\S/, t("validation:pattern")),
	isRegex: switchField.default(false)
};

const name = optionalNameField.default("");
const oneOf = <const Values extends readonly string[]>(values: Values): z.ZodEnum<{ [Value in Values[number]]: Value }> =>
	z.enum(values, { error: t("validation:oneOf", { allowed: values.join(", ") }) });

/** What an alias or a timer does. */
const effect = { action: oneOf(BODY_ACTIONS).default("send"), body: textField };

function patternFault(rule: { pattern: string; isRegex: boolean }, scope: "line" | "command"): string | null {
	const compiled = rule.pattern.trim() === "" ? null : compileRule(rule, scope);
	return typeof compiled === "string" ? compiled : null;
}

/** The last syntax check is cached, because forms validate on every key, and a file's triggers often share one body. */
let lastCheck: { source: string; fault: ReturnType<typeof checkSyntax> } | undefined;

function scriptFault(source: string): string | null {
	if (source.trim() === "") {
		return t("validation:script");
	}
	if (lastCheck?.source !== source) {
		lastCheck = { source, fault: checkSyntax(source) };
	}
	const { fault } = lastCheck;
	return fault && (fault.line === null ? fault.message : t("validation:scriptLine", { line: fault.line, message: fault.message }));
}

/** A trigger without a name takes its pattern as its name. */
export const triggerSchema = z.strictObject({
	name,
	...matching,
	action: oneOf(TRIGGER_ACTIONS),
	body: textField.default(""),
	colour: textField.trim().nullable().default(null),
	...ownership
}).superRefine((trigger, context) => {
	refuse(context, "pattern", patternFault(trigger, "line"));
	if (trigger.action === "script") {
		refuse(context, "body", scriptFault(trigger.body));
	}
	if (trigger.action === "highlight" && trigger.colour && !toHex(trigger.colour)) {
		refuse(context, "colour", t("validation:colour"));
	}
}).transform(trigger => ({
	...trigger,
	name: trigger.name || trigger.pattern,
	colour: trigger.action === "highlight" ? trigger.colour || DEFAULT_HIGHLIGHT : null
}));

function bodyFault({ action, body }: { action: string; body: string }): string | null {
	if (action === "script") {
		return scriptFault(body);
	}
	return body.trim() === "" ? t("validation:commands") : null;
}

export const aliasSchema = z.strictObject({ ...matching, ...effect, ...ownership }).superRefine((alias, context) => {
	refuse(context, "pattern", patternFault(alias, "command"));
	refuse(context, "body", bodyFault(alias));
});

/** A timer without a name takes its body as its name. */
export const timerSchema = z.strictObject({
	name,
	intervalSec: decimalField(INTERVAL_SECONDS.min, INTERVAL_SECONDS.max, t("validation:interval", INTERVAL_SECONDS)).transform(seconds),
	repeat: switchField.default(false),
	...effect,
	...ownership
}).superRefine((timer, context) => refuse(context, "body", bodyFault(timer))).transform(timer => ({ ...timer, name: timer.name || timer.body }));

export const buttonSchema = z.strictObject({
	label: optionalNameField.refine(label => label !== "" && [...label].length <= MAX_LABEL_LENGTH, t("validation:label", { max: MAX_LABEL_LENGTH })),
	body: textField.regex(/\S/, t("validation:commands")),
	holdBody: textField.optional().transform(body => body?.trim() ? body : undefined),
	key: textField.trim().refine(key => key === "" || keyName(key) !== null, t("validation:key")).optional().transform(key => keyName(key ?? "") ?? undefined),
	...ownership
});
