import type { Sandbox } from "../sandbox/Sandbox";
import { LuaTable, type LuaValue } from "../sandbox/values/Values";
import type { Length, Shape } from "../types/Widget";
import { readFields, type Schema } from "./Arguments";
import { isNumber } from "../sandbox/values/Values";
import { aBoolean, aColour, aLabel, aNumber, aString, Complaint, expected, oneOf, quote, type Check } from "./Checks";

/** Matches a number as Lua prints it, with an optional percent sign. */
const LENGTH = /^ *(?:([-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[-+]?\d+)?)|-?nan|-?inf) *(%?) *$/i;
const MAX_LENGTH_TEXT = 64;
const NOT_FINITE_IN_PATH = /nan|inf/i;

const aLength: Check<Length> = value => {
	if (typeof value !== "string") {
		return isNumber(value) ? Number(value) : expected("number or percentage", value);
	}
	const parts = value.length <= MAX_LENGTH_TEXT ? LENGTH.exec(value) : null;
	if (!parts) {
		return new Complaint(`number or percentage expected, got ${quote(value)}`);
	}
	const amount = Number(parts[1]);
	return parts[2] === "%" && Number.isFinite(amount) ? `${amount}%` : amount;
};

/** Path data is parsed at every paint, so it costs a step a character. */
const aPath: Check<string> = (value, sandbox) => {
	sandbox.spend(typeof value === "string" ? value.length : 0);
	return aString(value, sandbox);
};

const aPaint: Check<string> = (value, sandbox) => aColour(value === "none" ? "transparent" : value, sandbox);

export const STYLE_FIELDS = { fill: aPaint, stroke: aPaint, strokeWidth: aLength, opacity: aNumber, id: aLabel };

interface ShapeKind {
	readonly schema: Schema;

	/** The names of the coordinates, which default to 0. */
	readonly positions: readonly string[];
	readonly required: readonly string[];
}

function shapeKind(positions: readonly string[], required: Schema, optional: Schema = {}): ShapeKind {
	const schema = { shape: aString, ...Object.fromEntries(positions.map(name => [name, aLength])), ...required, ...optional, ...STYLE_FIELDS };
	return { schema, positions, required: Object.keys(required) };
}

export const SHAPE_KINDS: Readonly<Record<Shape["shape"], ShapeKind>> = {
	rect: shapeKind(["x", "y"], { w: aLength, h: aLength }, { radius: aLength }),
	circle: shapeKind(["x", "y"], { r: aLength }),
	line: shapeKind(["x1", "y1", "x2", "y2"], {}),
	arc: shapeKind(["x", "y"], { r: aLength, from: aNumber, to: aNumber }),
	path: shapeKind([], { d: aPath }),
	text: shapeKind(["x", "y"], { text: aLabel }, { size: aLength, align: oneOf("alignment", ["left", "center", "right"]), bold: aBoolean })
};

const aShapeName = oneOf("shape", Object.keys(SHAPE_KINDS) as Shape["shape"][]);

function isDrawable(fields: Record<string, unknown>): fields is Record<string, unknown> & Shape {
	for (const name in fields) {
		if (typeof fields[name] === "number" && !Number.isFinite(fields[name])) {
			return false;
		}
	}
	return typeof fields.d !== "string" || !NOT_FINITE_IN_PATH.test(fields.d);
}

/** Reads one shape. Returns null, so that the shape is skipped, if one of its numbers is NaN or infinite. */
export function readShape(value: LuaValue, sandbox: Sandbox): Shape | null | Complaint {
	if (!(value instanceof LuaTable)) {
		return expected("table", value);
	}
	const nameValue = value.get("shape");
	const name = aShapeName(nameValue, sandbox);
	if (name instanceof Complaint) {
		return typeof nameValue === "string" ? name : new Complaint(`field 'shape': ${name.reason}`);
	}
	const { schema, positions, required } = SHAPE_KINDS[name];
	const fields: Record<string, unknown> | Complaint = readFields(value, schema, "field", sandbox);
	if (fields instanceof Complaint) {
		return fields;
	}
	const missing = required.find(field => fields[field] === undefined);
	if (missing !== undefined) {
		return new Complaint(`a ${name} needs the field '${missing}'`);
	}
	for (let index = 0; index < positions.length; index++) {
		fields[positions[index]!] ??= 0;
	}
	return isDrawable(fields) ? fields : null;
}
