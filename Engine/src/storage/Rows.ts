import type { Json } from "@mud-client/protocol/types/Json";
import type { Database, SqlValue } from "../types/Platform";

/** Each call to the database is a round trip to a worker on the web, so a statement carries many rows. */
export const ROWS_PER_STATEMENT = 200;

/** Few enough that a phone parses and checks a page of rooms within a frame or two. */
const ROWS_PER_PAGE = 500;

/** A table, or the part of one that belongs to a profile or a plugin. */
export interface RowGroup {
	readonly table: string;
	readonly owner?: { readonly profile_id?: string; readonly plugin_id?: string };
}

export interface StoredRow {
	readonly position: number;
	readonly profile_id?: string;
	readonly plugin_id?: string;
	readonly key: string;
	readonly value: string;
}

export interface Statement {
	readonly sql: string;
	readonly parameters: readonly SqlValue[];
}

/**
 * Serialises a value with every surrogate escaped. UTF-8 can't hold a lone surrogate, and not every Hermes version escapes one.
 * Escaping all of them also gives a key the same text on every engine.
 */
const encode = (value: unknown): string => JSON.stringify(value).replace(/[\ud800-\udfff]/g, unit => `\\u${unit.charCodeAt(0).toString(16)}`);

/** Undefined for text that is not JSON. */
export function decode(text: string): Json | undefined {
	try {
		return JSON.parse(text);
	}
	catch {
		return undefined;
	}
}

const placeholders = (count: number): string => `(${Array<string>(count).fill("?").join(", ")})`;

function select({ table, owner = {} }: RowGroup): Statement {
	const conditions = Object.keys(owner).map(column => `${column} = ?`);
	return { sql: `FROM ${table} WHERE ${conditions.join(" AND ") || "1"}`, parameters: Object.values(owner) };
}

function inChunks<Item>(items: readonly Item[]): Item[][] {
	return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
		items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT));
}

/** Hands over a group's rows a page at a time, oldest first, and waits for `visit` before it reads on. */
export async function readPages(database: Database, group: RowGroup, visit: (rows: StoredRow[], isLast: boolean) => void | Promise<void>): Promise<void> {
	const { sql, parameters } = select(group);
	let after = 0;
	let isLast = false;
	while (!isLast) {
		const rows = await database.all<StoredRow>(`SELECT rowid AS position, * ${sql} AND rowid > ? ORDER BY rowid LIMIT ${ROWS_PER_PAGE}`, [...parameters, after]);
		isLast = rows.length < ROWS_PER_PAGE;
		after = rows.at(-1)?.position ?? after;
		await visit(rows, isLast);
	}
}

export async function countRows(database: Database, group: RowGroup): Promise<number> {
	const { sql, parameters } = select(group);
	const [row] = await database.all<{ count: number }>(`SELECT count(*) AS count ${sql}`, parameters);
	return row!.count;
}

/** Changes the values of the rows at these positions. */
export function updateRows(table: string, rows: readonly (readonly [number, unknown])[]): Statement[] {
	return inChunks(rows).map(chunk => ({
		sql: `UPDATE ${table} SET value = changed.column2 FROM (VALUES ${chunk.map(() => placeholders(2)).join(", ")}) AS changed WHERE ${table}.rowid = changed.column1`,
		parameters: chunk.flatMap(([position, value]) => [position, encode(value)])
	}));
}

export function setAsideRows({ table, owner = {} }: RowGroup, positions: readonly number[]): Statement[] {
	return inChunks(positions).flatMap(chunk => {
		const rows = `FROM ${table} WHERE rowid IN ${placeholders(chunk.length)}`;
		return [
			{ sql: `INSERT INTO set_aside SELECT ?, ?, ?, key, value ${rows}`, parameters: [table, owner.profile_id ?? null, owner.plugin_id ?? null, ...chunk] },
			{ sql: `DELETE ${rows}`, parameters: chunk }
		];
	});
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
