import { STEP_COSTS } from "../plugin/Costs";
import { ScriptError } from "../sandbox/Errors";
import type { Sandbox } from "../sandbox/Sandbox";
import { type LuaTable, type LuaValue, typeName } from "../sandbox/values/Values";
import type { Work } from "../sandbox/vm/Resumable";
import { aTable, Complaint, unknownName, type Check } from "./Checks";

/** A table's fields, each with its check. */
export type Schema = Readonly<Record<string, Check<unknown>>>;

export type FieldsOf<Fields extends Schema> = { -readonly [Key in keyof Fields]?: Exclude<ReturnType<Fields[Key]>, Complaint> };

/** Reads a table in one pass. A field that is false counts as left out, so that `id = open and "north"` works. */
export function readFields<Fields extends Schema>(table: LuaTable, schema: Fields, noun: string, sandbox: Sandbox): FieldsOf<Fields> | Complaint {
	const fields: Record<string, unknown> = {};
	const entries = table.entries();
	for (let index = 0; index < entries.length; index++) {
		const key = entries[index]![0];
		const value = entries[index]![1];
		if (typeof key !== "string") {
			return new Complaint(`${noun} name expected, got a ${typeName(key)} key`);
		}
		if (!Object.hasOwn(schema, key)) {
			return unknownName(noun, key, Object.keys(schema), sandbox);
		}
		const checked = schema[key]!(value, sandbox);
		if (!(checked instanceof Complaint)) {
			fields[key] = checked;
		}
		else if (value !== false) {
			return new Complaint(`${noun} '${key}': ${checked.reason}`);
		}
	}
	return fields as FieldsOf<Fields>;
}

/** One call's arguments. Positions start at 1, as in the errors, and don't count a method's `self`. */
export class Arguments {
	constructor(private readonly callName: string, readonly values: readonly LuaValue[], private readonly sandbox: Sandbox) {}

	at(position: number): LuaValue {
		return this.values[position - 1];
	}

	error(position: number, reason: string): ScriptError {
		this.sandbox.spend(STEP_COSTS.complaint);
		return new ScriptError(`bad argument #${position} to '${this.callName}' (${reason})`);
	}

	required<Value>(position: number, check: Check<Value>): Value {
		const checked = check(this.at(position), this.sandbox);
		if (checked instanceof Complaint) {
			throw this.error(position, position > this.values.length ? checked.reason.replace(/nil$/, "no value") : checked.reason);
		}
		return checked;
	}

	optional<Value>(position: number, check: Check<Value>): Value | undefined {
		return this.at(position) === undefined ? undefined : this.required(position, check);
	}

	/** Runs pausable work on an argument, and reports any error as a bad argument at that position. */
	* reading<Value>(position: number, work: Work<Value>, where = ""): Work<Value> {
		try {
			return yield* work;
		}
		catch (error) {
			throw error instanceof ScriptError ? this.error(position, where + error.message) : error;
		}
	}

	options<Fields extends Schema>(position: number, schema: Fields): FieldsOf<Fields> {
		const table = this.optional(position, aTable);
		return table ? this.required(position, () => readFields(table, schema, "option", this.sandbox)) : {};
	}
}
