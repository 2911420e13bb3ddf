import { z } from "zod";
import { t } from "@mud-client/locales";
import type { Json } from "@mud-client/protocol/types/Json";
import { valuesOf } from "@mud-client/protocol/utils/Untrusted";
import { LIMITS } from "@mud-client/scripting/sandbox/Limits";
import { readDecimal } from "../utils/Numbers";
import { variableNameFault } from "../variables/VariableNames";
import { decimalFault, refuse, textField } from "./Fields";

export const VARIABLE_TYPES = ["text", "number", "boolean", "table"] as const;

export interface VariableForm {
	name: string;
	type: typeof VARIABLE_TYPES[number];
	value: string;
}

type Reading = { value: Json } | { fault: string };

/** Whether a plugin could have saved this table. */
function withinLimits(table: Json): boolean {
	const fits = (value: Json, depth: number): boolean => {
		if (typeof value !== "object" || value === null) {
			return typeof value !== "number" || Number.isFinite(value);
		}
		return depth <= LIMITS.savedVariableDepth && valuesOf(value).every(entry => fits(entry, depth + 1));
	};
	return fits(table, 1);
}

function readTable(text: string): Reading {
	let value: Json = null;
	try {
		value = JSON.parse(text);
	}
	catch {
		// Refused below, like any other text that isn't a table.
	}
	if (typeof value !== "object" || value === null) {
		return { fault: t("validation:variable.table") };
	}
	return withinLimits(value) ? { value } : { fault: t("validation:variable.tableSize", { depth: LIMITS.savedVariableDepth }) };
}

const READERS: Record<VariableForm["type"], (text: string) => Reading> = {
	text: value => ({ value }),
	number: text => Number.isFinite(readDecimal(text)) ? { value: readDecimal(text) } : { fault: decimalFault(text, t("validation:variable.number")) },
	boolean: text => /^(true|false)$/i.test(text.trim()) ? { value: /true/i.test(text) } : { fault: t("validation:boolean") },
	table: readTable
};

export function variableSchema(isTaken: (name: string) => boolean): z.ZodType<{ name: string; value: Json }, VariableForm> {
	return z.object({
		name: textField.trim().superRefine((name, context) => {
			const message = variableNameFault(name) ?? (isTaken(name) ? t("validation:variable.taken") : null);
			if (message !== null) {
				context.addIssue({ code: "custom", message });
			}
		}),
		type: z.enum(VARIABLE_TYPES),
		value: textField.max(LIMITS.stringBytes, t("validation:variable.size", { mebibytes: LIMITS.stringBytes / 2 ** 20 }))
	}).transform(({ name, type, value }, context) => {
		const reading = READERS[type](value);
		if ("fault" in reading) {
			refuse(context, "value", reading.fault);
			return z.NEVER;
		}
		return { name, value: reading.value };
	});
}

/** The form values for editing this variable. */
export function variableForm(name: string, value: Json): VariableForm {
	if (typeof value === "string") {
		return { name, type: "text", value };
	}
	const scalarType = typeof value === "number" ? "number" : "boolean";
	return { name, type: typeof value === "object" ? "table" : scalarType, value: JSON.stringify(value) };
}
