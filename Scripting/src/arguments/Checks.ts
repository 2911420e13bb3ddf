import type { Json } from "@mud-client/protocol/types/Json";
import { CALL_LIMITS } from "../api/Limits";
import { STEP_COSTS } from "../plugin/Costs";
import { ScriptError } from "../sandbox/Errors";
import type { Sandbox } from "../sandbox/Sandbox";
import { toJson } from "../sandbox/values/ToJson";
import { isNumber, LuaFunction, LuaTable, type LuaValue, typeName } from "../sandbox/values/Values";
import type { VariableScope } from "../types/PluginHost";
import { toHexWithAlpha } from "../utils/Colour";
import { nearest } from "../utils/Nearest";
import { shorten } from "../utils/Shorten";

export const MAX_NAME_LENGTH = 256;

const MAX_QUOTED_LENGTH = 40;

/** The reason why a value is invalid. The caller adds which argument or field it was. */
export class Complaint {
	constructor(readonly reason: string) {}
}

/** Turns a Lua value into what a call needs, or says why it can't. */
export type Check<Value> = (value: LuaValue, sandbox: Sandbox) => Value | Complaint;

export function quote(text: string): string {
	return `'${shorten(text, MAX_QUOTED_LENGTH)}'`;
}

export function expected(type: string, value: LuaValue): Complaint {
	return new Complaint(`${type} expected, got ${typeName(value)}`);
}

export function unknownName(noun: string, name: string, valid: readonly string[], sandbox: Sandbox): Complaint {
	sandbox.spend(STEP_COSTS.suggestion);
	return new Complaint(`unknown ${noun} ${quote(name)}, did you mean '${nearest(name, valid)}'?`);
}

export const aString: Check<string> = value => typeof value === "string" ? value : expected("string", value);
export const aNumber: Check<number> = value => isNumber(value) ? Number(value) : expected("number", value);
export const aBoolean: Check<boolean> = value => typeof value === "boolean" ? value : expected("boolean", value);
export const aTable: Check<LuaTable> = value => value instanceof LuaTable ? value : expected("table", value);
export const aFunction: Check<LuaFunction> = value => value instanceof LuaFunction ? value : expected("function", value);

/** Accepts a string or a number, as Lua's own library does wherever it needs text. */
export const aText: Check<string> = (value, sandbox) => isNumber(value) ? sandbox.toText(value) : aString(value, sandbox);

/** Accepts a label. It may come from the game, so a long one is shortened and not refused. */
export const aLabel: Check<string> = (value, sandbox) => {
	const text = aText(value, sandbox);
	return typeof text === "string" ? shorten(text, MAX_NAME_LENGTH) : text;
};

export const aName: Check<string> = value => {
	if (typeof value !== "string") {
		return expected("string", value);
	}
	return value.length > 0 && value.length <= MAX_NAME_LENGTH ? value : new Complaint(`a name of 1 to ${MAX_NAME_LENGTH} characters expected`);
};

/** Accepts a command that will be sent later, such as a link's. It is checked now, because there is no way to report an error when it is sent. */
export const aCommand: Check<string> = (value, sandbox) => {
	const text = aText(value, sandbox);
	if (typeof text !== "string" || (text.length <= CALL_LIMITS.inputCharacters && !/[\r\n]/.test(text))) {
		return text;
	}
	return new Complaint(`one line of up to ${CALL_LIMITS.inputCharacters} characters expected`);
};

export const aColour: Check<string> = (value, sandbox) => {
	if (typeof value !== "string") {
		return expected("string", value);
	}
	sandbox.spend(value.endsWith(")") ? STEP_COSTS.colourFunction : 0);
	return toHexWithAlpha(value) === null ? new Complaint(`CSS colour expected, got ${quote(value)}`) : value;
};

export function oneOf<Name extends string>(noun: string, valid: readonly Name[]): Check<Name> {
	return (value, sandbox) => {
		if (typeof value !== "string") {
			return expected("string", value);
		}
		return valid.includes(value as Name) ? value as Name : unknownName(noun, value, valid, sandbox);
	};
}

export const aScope = oneOf<VariableScope>("scope", ["profile", "session", "plugin"]);

export const aJsonValue: Check<Json | undefined> = value => {
	try {
		return toJson(value);
	}
	catch (error) {
		if (error instanceof ScriptError) {
			return new Complaint(error.message);
		}
		throw error;
	}
};
