import type { GameMessage } from "@mud-client/protocol/types/GameData";
import { isJsonObject, type Json, type JsonObject } from "@mud-client/protocol/types/Json";
import { jsonSize } from "@mud-client/scripting/utils/JsonSize";
import { BoundedMap } from "../utils/BoundedMap";

const MIB = 1024 * 1024;
const VALUE_LIMITS = { entries: 20_000, bytes: 8 * MIB };
const PACKAGE_LIMITS = { entries: 10_000, bytes: 8 * MIB };
const FIELD_LIMITS = { entries: 20_000, bytes: 2 * MIB };

/** No real variable name has more dotted parts than this, and a lookup tries each one. */
const MAX_NAME_PARTS = 12;

interface Package {
	/** As the server last spelt it. */
	name: string;
	readonly fields: BoundedMap<Json>;

	/** The body, if it is not an object. Otherwise a cache of the fields as one table, built on first use. */
	whole: Json | undefined;
	hasFields: boolean;
}

function descend(value: Json | undefined, path: readonly string[]): Json | undefined {
	return path.reduce((parent, key) => isJsonObject(parent) && Object.hasOwn(parent, key) ? parent[key] : undefined, value);
}

/** What the server has reported on this connection: `HEALTH`, `hp`, or `Char.Vitals.hp` with its package in any letter case. */
export class ProtocolValues {
	private readonly values = new BoundedMap<Json>(VALUE_LIMITS);

	private readonly packages = new BoundedMap<Package>(PACKAGE_LIMITS);

	setValue(name: string, value: Json): void {
		this.values.set(name, value, jsonSize(value));
	}

	/** An object's fields merge with those already known, because many games send only what has changed. */
	setPackage({ name, data }: GameMessage): void {
		if (data === undefined) {
			return;
		}
		const key = name.toLowerCase();
		const entry = this.packages.get(key) ?? { name, fields: new BoundedMap<Json>(FIELD_LIMITS), whole: undefined, hasFields: false };
		entry.name = name;
		entry.hasFields = isJsonObject(data);
		if (isJsonObject(data)) {
			entry.whole = undefined;
			Object.keys(data).forEach(field => entry.fields.set(field, data[field]!, jsonSize(data[field])));
		}
		else {
			entry.whole = data;
			entry.fields.clear();
		}
		this.packages.set(key, entry, entry.fields.bytes + jsonSize(entry.whole));
	}

	get(name: string): Json | undefined {
		const value = this.values.get(name);
		if (value !== undefined || !name.includes(".")) {
			return value ?? (this.isUndottedPackage(name) ? this.inPackage(name, []) : undefined);
		}
		const parts = name.split(".", MAX_NAME_PARTS);
		for (let length = parts.length; length > 0; length--) {
			const found = this.inPackage(parts.slice(0, length).join("."), parts.slice(length));
			if (found !== undefined) {
				return found;
			}
		}
		return descend(this.values.get(parts[0]!), parts.slice(1));
	}

	delete(name: string): void {
		this.values.delete(name);
		const dot = name.lastIndexOf(".");
		if (dot > 0 || this.isUndottedPackage(name)) {
			this.packages.delete(name.toLowerCase());
		}
		const parent = dot > 0 ? this.packages.get(name.slice(0, dot).toLowerCase()) : undefined;
		if (parent?.hasFields) {
			parent.fields.delete(name.slice(dot + 1));
			parent.whole = undefined;
		}
	}

	clear(): void {
		this.values.clear();
		this.packages.clear();
	}

	entries(): [string, Json][] {
		const fromPackages = this.packages.toArray().flatMap(([, { name, fields, whole, hasFields }]): [string, Json][] =>
			hasFields ? fields.toArray().map(([field, value]) => [`${name}.${field}`, value]) : [[name, whole!]]);
		return [...this.values.toArray(), ...fromPackages];
	}

	/** A package with no dot, such as `Group`, must match in exact case, so that it doesn't hide a player's own `group` variable. */
	private isUndottedPackage(name: string): boolean {
		return this.packages.get(name.toLowerCase())?.name === name;
	}

	private inPackage(packageName: string, [field, ...deeper]: readonly string[]): Json | undefined {
		const entry = this.packages.get(packageName.toLowerCase());
		if (!entry) {
			return undefined;
		}
		if (field !== undefined) {
			return descend(entry.fields.get(field), deeper);
		}
		if (entry.hasFields) {
			entry.whole ??= Object.fromEntries(entry.fields.toArray()) satisfies JsonObject;
		}
		return entry.whole;
	}
}
