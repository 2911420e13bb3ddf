// On V8, `Object.values` and `Object.entries` take quadratic time on number keys chosen to collide, and `Object.keys` does not.
// Use these two for whatever a server or a plugin has made.

export function valuesOf<Value>(object: Readonly<Record<string, Value>> | readonly Value[]): readonly Value[] {
	return Array.isArray(object) ? object : Object.keys(object).map(key => (object as Record<string, Value>)[key]!);
}

export function entriesOf<Value>(object: Readonly<Record<string, Value>> | readonly Value[]): [string, Value][] {
	return Object.keys(object).map(key => [key, (object as Record<string, Value>)[key]!]);
}
