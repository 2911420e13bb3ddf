import { t } from "@mud-client/locales";
import { isJsonObject, type Json, type JsonObject } from "@mud-client/protocol/types/Json";
import { valuesOf } from "@mud-client/protocol/utils/Untrusted";
import { MAX_ROOMS } from "../mapper/Limits";
import { isDeviceKey } from "../storage/DevicePreferences";
import { reshaped } from "../storage/Migrations";
import { MIGRATIONS } from "../storage/migrations/All";
import type { Migration } from "../storage/migrations/Migration";
import { decode } from "../storage/Rows";
import { checkShape, TABLE_NAMES, TABLES } from "../storage/Tables";
import { FORMAT, HEADER, serverIds, serverOf, VERSIONED, type ExportedData, type ExportHeader, type ExportRow } from "./ExportFormat";

const MAX_HEADER_LENGTH = 10_000;
const MAX_LINE_LENGTH = 64 * 2 ** 20;
const MAX_FIELD_SHOWN = 60;

/** Far more than a plugin can store, and far less than would overflow the stack of the code that walks a value. */
const MAX_DEPTH = 200;

function nestsWithin(value: unknown, depth: number): boolean {
	return typeof value !== "object" || value === null || (depth > 0 && valuesOf(value as JsonObject).every(entry => nestsWithin(entry, depth - 1)));
}

/** Reads an exported file a piece at a time, and checks all of it. Its errors are for the player, and name the cause. */
export class ExportReader {
	private header: ExportHeader | null = null;

	private laterMigrations: readonly Migration[] = [];

	private readonly rows: ExportRow[] = [];

	/** The keys of each table, for each of its owners. */
	private readonly groups = new Map<string, { readonly owner: ExportRow["owner"]; readonly keys: Set<string> }>();

	private declaredRows: number | null = null;

	private unfinishedLine = "";

	private lineNumber = 0;

	constructor(private readonly migrations = MIGRATIONS) {}

	push(text: string): void {
		const lines = text.split("\n");
		lines[0] = this.unfinishedLine + lines[0]!;
		this.unfinishedLine = lines.pop()!;
		lines.forEach(line => this.readLine(line));
		if (this.unfinishedLine.length > (this.header ? MAX_LINE_LENGTH : MAX_HEADER_LENGTH)) {
			throw new Error(this.header ? t("transfer:refused.longLine", { line: this.lineNumber + 1 }) : t("transfer:refused.foreign"));
		}
	}

	finish(): ExportedData {
		if (this.header && this.declaredRows === null && decode(this.unfinishedLine) === undefined) {
			throw new Error(t("transfer:refused.cutShort"));
		}
		this.readLine(this.unfinishedLine);
		const { header, rows, declaredRows } = this;
		if (!header) {
			throw new Error(t("transfer:refused.empty"));
		}
		if (declaredRows !== rows.length) {
			throw new Error(declaredRows === null ? t("transfer:refused.cutShort") : t("transfer:refused.count", { found: rows.length, declared: declaredRows }));
		}

		// Every row must belong to a server that the file lists.
		// Otherwise a file could change a server on this device without naming it in the preview.
		const servers = serverIds(rows.filter(row => row.table === "profiles").map(row => row.key));
		if (!rows.every(row => servers.has(serverOf(row)))) {
			throw new Error(t("transfer:refused.noServer"));
		}
		return { header, rows: rows.filter(row => row.table !== "preferences" || !isDeviceKey(row.key)) };
	}

	private readLine(text: string): void {
		this.lineNumber++;
		if (!/\S/.test(text)) {
			return;
		}
		const line = decode(text);
		if (!this.header && (line !== undefined || !text.includes(FORMAT))) {
			this.readHeader(line);
		}
		else if (this.declaredRows !== null) {
			throw new Error(t("transfer:refused.afterEnd", { line: this.lineNumber }));
		}
		else if (!isJsonObject(line)) {
			throw new Error(t("transfer:refused.notJson", { line: this.lineNumber }));
		}
		else if (typeof line.rows === "number") {
			this.declaredRows = line.rows;
		}
		else {
			this.rows.push(this.readRow(line));
		}
	}

	private readHeader(line: Json | undefined): void {
		const version = VERSIONED.safeParse(line).data?.version;
		if (version !== undefined && version > this.migrations.length) {
			throw new Error(t("transfer:refused.newer"));
		}
		const { data, error } = HEADER.safeParse(line);
		if (!data) {
			const [field = "format"] = error.issues[0]!.path;
			throw field === "format" ? new Error(t("transfer:refused.foreign")) : this.badField(String(field));
		}
		this.header = data;
		this.laterMigrations = this.migrations.slice(data.version);
	}

	private readRow(line: JsonObject): ExportRow {
		const table = TABLE_NAMES.find(name => name === line.table);
		if (!table) {
			throw this.badField("table");
		}
		const { owners = [], holdsRecords } = TABLES[table];
		const key = this.textIn(line, "key");
		const checked = checkShape(table, key, this.laterMigrations.reduce((value, migration) => reshaped(migration, table, value), line.value));
		if (checked.fault !== undefined) {
			throw this.badField(checked.fault);
		}
		if ((!holdsRecords || table === "plugins") && !nestsWithin(checked.value, MAX_DEPTH)) {
			throw new Error(t("transfer:refused.tooDeep", { line: this.lineNumber }));
		}

		const ownerIds = owners.map(column => this.textIn(line, column));
		const groupName = JSON.stringify([table, ...ownerIds]);
		const group = this.groups.get(groupName) ?? { owner: Object.fromEntries(owners.map((column, index) => [column, ownerIds[index]])), keys: new Set() };
		this.groups.set(groupName, group);
		if (group.keys.has(key)) {
			throw new Error(t("transfer:refused.repeated", { line: this.lineNumber }));
		}
		if (group.keys.add(key).size > MAX_ROOMS && table === "rooms") {
			throw new Error(t("transfer:refused.tooManyRooms", { max: MAX_ROOMS }));
		}
		return { table, owner: group.owner, key, value: checked.value };
	}

	private textIn(line: JsonObject, field: string): string {
		const value = line[field];
		if (typeof value !== "string") {
			throw this.badField(field);
		}
		return value;
	}

	private badField(field: string): Error {
		return new Error(t("transfer:refused.badField", { line: this.lineNumber, field: field.slice(0, MAX_FIELD_SHOWN) }));
	}
}
