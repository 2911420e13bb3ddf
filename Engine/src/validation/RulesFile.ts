import { z } from "zod";
import { t } from "@mud-client/locales";
import { newId } from "../storage/Ids";
import type { Alias, LoginStep, Timer, Trigger } from "../types/Records";
import { describeError } from "../utils/Errors";
import { loginStepSchema } from "./LoginStepsSchema";
import { aliasSchema, timerSchema, triggerSchema } from "./RuleSchemas";

const LIST = z.array(z.unknown(), { error: t("validation:file.list") }).default([]);

const FILE = z.strictObject({ triggers: LIST, aliases: LIST, timers: LIST, login: LIST }, { error: t("validation:file.shape") });

/** The fields that forms don't have. An `id` is allowed so that exported records load unchanged, but it is replaced. */
const PLACEMENT = z.looseObject({
	id: z.unknown().optional(),
	lastError: z.unknown().optional(),
	priority: z.int({ error: t("validation:file.priority") }).optional()
}, { error: t("validation:file.object") });

/** Keeps a message on one line, and keeps a file's control characters off the terminal. */
function failure(message: string): Error {
	return new Error(message.replace(/[\x00-\x1f\x7f-\x9f]+/g, " "));
}

function parse<Value>(schema: z.ZodType<Value>, input: unknown, place: (fault: string) => string): Value {
	const result = schema.safeParse(input);
	if (result.success) {
		return result.data;
	}

	// A misspelt field causes both an unknown-field error and a missing-field error. The first is more helpful.
	const { issues } = result.error;
	const issue = issues.find(({ code }) => code === "unrecognized_keys") ?? issues[0]!;
	if (issue.code === "unrecognized_keys") {
		throw failure(place(t("validation:file.unknownField", { field: issue.keys[0] })));
	}
	const [field] = issue.path;
	if (field === undefined) {
		throw failure(place(issue.message));
	}
	const missing = (input as Record<PropertyKey, unknown>)[field] === undefined;
	throw failure(place(t(missing ? "validation:file.missingField" : "validation:file.badField", { field, message: issue.message })));
}

function parseRules<Fields>(kind: "trigger" | "alias" | "timer", schema: z.ZodType<Fields>, rules: readonly unknown[]): (Fields & Pick<Alias, "id" | "priority">)[] {
	return rules.map((rule, position) => {
		const place = (fault: string): string => t(`validation:file.${kind}`, { number: position + 1, fault });
		const { id: _id, lastError: _lastError, priority = position, ...fields } = parse(PLACEMENT, rule, place);

		// The file's rules serve the one session that it is loaded into, whichever profile they were written for.
		return { ...parse(schema, fields, place), id: newId(), priority, profileId: null };
	});
}

function parseJson(json: string): unknown {
	try {
		return JSON.parse(json.replace(/^\ufeff/, ""));
	}
	catch (error) {
		throw failure(t("validation:file.json", { reason: describeError(error) }));
	}
}

/** Reads the file that `play --rules` takes. Throws an Error whose one line names the rule and the field at fault. */
export function parseRulesFile(json: string): { triggers: Trigger[]; aliases: Alias[]; timers: Timer[]; login: LoginStep[] } {
	const file = parse(FILE, parseJson(json), fault => fault);
	return {
		triggers: parseRules("trigger", triggerSchema, file.triggers),
		aliases: parseRules("alias", aliasSchema, file.aliases),
		timers: parseRules("timer", timerSchema, file.timers),
		login: file.login.map((step, position) => parse(loginStepSchema, step, fault => t("validation:file.login", { number: position + 1, fault })))
	};
}
