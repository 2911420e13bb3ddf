import type { Json } from "@mud-client/protocol/types/Json";
import { TABLE_SIZES } from "@mud-client/scripting/utils/JsonSize";
import { jsonText } from "@mud-client/scripting/utils/WideJson";
import type { Database, SqlValue } from "../types/Platform";

/** Each call to the database is a round trip to a worker on the web, so a statement carries many rows. */
export const ROWS_PER_STATEMENT = 200;

/** A statement takes no more rows once they hold this much, so that serialising it stays brief. */
const BYTES_PER_STATEMENT = 256 * 1024;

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

const SURROGATE = /[\ud800-\udfff]/g;
const LONE_SURROGATE = /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;

const escapeUnit = (unit: string): string => `\\u${unit.charCodeAt(0).toString(16)}`;

/** UTF-8 can't hold a lone surrogate, and not every Hermes version escapes one. */
const encode = (value: unknown): string => jsonText(value).replace(LONE_SURROGATE, escapeUnit);

/** Every surrogate in a key is escaped, which gives it the same text on every engine and in every release. */
const encodeKey = (key: string): string => JSON.stringify(key).replace(SURROGATE, escapeUnit);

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

function inChunks<Item>(items: readonly Item[], sizeOf = (_item: Item): number => 0): Item[][] {
	const chunks: Item[][] = [];
	let room = 0;
	for (const item of items) {
		const last = chunks[chunks.length - 1];
		if (last && last.length < ROWS_PER_STATEMENT && room > 0) {
			last.push(item);
		}
		else {
			chunks.push([item]);
			room = BYTES_PER_STATEMENT;
		}
		room -= sizeOf(item);
	}
	return chunks;
}

/** Only a variable can be very large, and its size is already known. */
function knownSizeOf([, value]: readonly [string, unknown]): number {
	return typeof value === "string" ? value.length : TABLE_SIZES.get(value as object) ?? 0;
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
	return inChunks(rows, knownSizeOf).map(chunk => ({
		sql: `INSERT INTO ${table} (${keyColumns.join(", ")}, value) VALUES ${chunk.map(() => row).join(", ")}`
			+ ` ON CONFLICT (${keyColumns.join(", ")}) DO UPDATE SET value = excluded.value`,

		// Rows are serialised when their statement runs, so that a large batch doesn't do it all in one task.
		get parameters() {
			return chunk.flatMap(([key, value]) => [...ownerIds, encodeKey(key), encode(value)]);
		}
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
		parameters: [...parameters, ...chunk.map(key => encodeKey(key))]
	}));
}
