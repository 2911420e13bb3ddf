import type { Database, SqlValue } from "../types/Platform";

/** Each call to the database is a round trip to a worker on the web, so a statement carries many rows. */
const ROWS_PER_STATEMENT = 200;

/** A table, or the part of one that belongs to a profile or a plugin. */
export interface RowGroup {
	readonly table: string;
	readonly owner?: { readonly profile_id?: string; readonly plugin_id?: string };
}

export interface Statement {
	readonly sql: string;
	readonly parameters: readonly SqlValue[];
}

/** Not every Hermes escapes a lone surrogate, which UTF-8 can't hold. Escaping them all also gives a key one spelling on every engine. */
const encode = (value: unknown): string => JSON.stringify(value).replace(/[\ud800-\udfff]/g, unit => `\\u${unit.charCodeAt(0).toString(16)}`);

const placeholders = (count: number): string => `(${Array<string>(count).fill("?").join(", ")})`;

function select({ table, owner = {} }: RowGroup): Statement {
	const conditions = Object.keys(owner).map(column => `${column} = ?`);
	return { sql: `FROM ${table} WHERE ${conditions.join(" AND ") || "1"}`, parameters: Object.values(owner) };
}

function inChunks<Item>(items: readonly Item[]): Item[][] {
	return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
		items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT));
}

/** In the order in which the keys were first written. */
export async function readRows<Value>(database: Database, group: RowGroup): Promise<Map<string, Value>> {
	const { sql, parameters } = select(group);
	const rows = await database.all<{ key: string; value: string }>(`SELECT key, value ${sql} ORDER BY rowid`, parameters);
	return new Map(rows.map(row => [JSON.parse(row.key) as string, JSON.parse(row.value) as Value]));
}

export function upsertRows({ table, owner = {} }: RowGroup, rows: readonly (readonly [string, unknown])[]): Statement[] {
	const keyColumns = [...Object.keys(owner), "key"];
	const ownerIds = Object.values(owner);
	const row = placeholders(keyColumns.length + 1);
	return inChunks(rows).map(chunk => ({
		sql: `INSERT INTO ${table} (${keyColumns.join(", ")}, value) VALUES ${chunk.map(() => row).join(", ")}`
			+ ` ON CONFLICT (${keyColumns.join(", ")}) DO UPDATE SET value = excluded.value`,
		parameters: chunk.flatMap(([key, value]) => [...ownerIds, encode(key), encode(value)])
	}));
}

export function deleteGroup(group: RowGroup): Statement {
	const { sql, parameters } = select(group);
	return { sql: `DELETE ${sql}`, parameters };
}

export function deleteRows(group: RowGroup, keys: readonly string[]): Statement[] {
	const { sql, parameters } = deleteGroup(group);
	return inChunks(keys).map(chunk => ({
		sql: `${sql} AND key IN ${placeholders(chunk.length)}`,
		parameters: [...parameters, ...chunk.map(key => encode(key))]
	}));
}
