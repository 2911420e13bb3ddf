import type { z } from "zod";
import type { Rule } from "../types/Records";

const faults = new WeakMap<Rule, string | null>();

function firstFault(schema: z.ZodType, fields: object): string | null {
	const issues = schema.safeParse(fields).error?.issues ?? [];

	// A record also has fields that no form shows, such as its id.
	const extra = issues.flatMap(issue => issue.code === "unrecognized_keys" && issue.path.length === 0 ? issue.keys : []);
	return extra.length > 0
		? firstFault(schema, Object.fromEntries(Object.entries(fields).filter(([name]) => !extra.includes(name))))
		: issues[0]?.message ?? null;
}

/** Why today's form would refuse a stored rule, or null if it wouldn't. */
export function ruleFault(schema: z.ZodType, rule: Rule): string | null {
	if (!faults.has(rule)) {
		// The name is not checked, because an unnamed rule takes its pattern or body as its name, which may exceed the limit for names.
		const { id: _id, priority: _priority, name: _name, lastError: _lastError, ...fields } = rule as Rule & { name?: string };
		faults.set(rule, firstFault(schema, fields));
	}
	return faults.get(rule) ?? null;
}
