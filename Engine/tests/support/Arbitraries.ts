import fc from "fast-check";

const ODD_TEXTS = ["__proto__", "a\0b", "\ud800", "\ufeff", "one\ntwo\r\n", "\u2028", "🐉", "'); --", "{{name}} $t(x)"];

export const text = fc.oneof(fc.string({ unit: "binary", maxLength: 8 }), fc.constantFrom(...ODD_TEXTS));

/** Through JSON and back, which has no negative zero. */
const json = fc.oneof(text, fc.jsonValue({ maxDepth: 3 })).map(value => JSON.parse(JSON.stringify(value)));

function numberOf(schema) {
	const whole = fc.integer({ min: -1000, max: 70_000 });
	return fc.oneof(whole, whole.map(value => value / 8 + 0), fc.nat(10)).filter(value => schema.safeParse(value).success);
}

/** Makes values from a stored shape, so that a new field or table is tested without a change here. */
export function arbitraryOf(schema) {
	const { def } = schema;
	switch (def.type) {
		case "string": return text.filter(value => schema.safeParse(value).success);
		case "number": return numberOf(schema);
		case "boolean": return fc.boolean();
		case "null": return fc.constant(null);
		case "enum": return fc.constantFrom(...Object.values(def.entries));
		case "literal": return fc.constantFrom(...def.values);
		case "unknown": return json;
		case "nullable": return fc.option(arbitraryOf(def.innerType), { freq: 3 });
		case "optional": return fc.option(arbitraryOf(def.innerType), { freq: 3, nil: undefined });
		case "pipe": return arbitraryOf(def.in);
		case "union": return fc.oneof(...def.options.map(arbitraryOf));
		case "array": return fc.array(arbitraryOf(def.element), { maxLength: 3 });
		case "record": return fc.dictionary(arbitraryOf(def.keyType).filter(key => key !== "__proto__"), arbitraryOf(def.valueType), { maxKeys: 3 });
		case "object": return fc.record(Object.fromEntries(Object.entries(def.shape).map(([name, field]) => [name, arbitraryOf(field)])));
		default:
			if (!def.innerType) {
				throw new Error(`Add a generator for zod's ${def.type}.`);
			}
			return arbitraryOf(def.innerType);
	}
}
