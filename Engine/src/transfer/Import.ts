import type { Client } from "../client/Client";
import { leaveRestartNote } from "../storage/DevicePreferences";
import { draftKey } from "../storage/DraftKey";
import type { Library } from "../storage/Library";
import { deleteGroup, deleteRows, ROWS_PER_STATEMENT, upsertRows, type Statement } from "../storage/Rows";
import { PROFILE_TABLES } from "../storage/Tables";
import { inTransaction, runEach } from "../storage/Transaction";
import type { Database } from "../types/Platform";
import type { Plugin, Profile } from "../types/Records";
import { serverOf, type ExportedData, type ExportRow, type Progress } from "./ExportFormat";
import { isRefusedSetting, recordsIn, replacedPlugins, serversIn, withOwnCredentials, withOwnSettings } from "./Replacements";

interface ImportOptions {
	/** Shown when the app next opens, if the import went through. */
	readonly restartNote: string;
	readonly onProgress?: Progress;
}

/** The statements that delete what the file replaces. A profile's own row is overwritten instead, so that it keeps its place in the list. */
function clearing(library: Library, data: ExportedData): Statement[] {
	const servers = serversIn(data);
	const owned = library.startUpRows().filter(row => row.table !== "profiles" && servers.has(serverOf({ ...row, owner: {} })!));
	const replaced = replacedPlugins(library, data);
	const renamed = replaced.filter(({ own, incoming }) => own.id !== incoming.id);
	return [
		...data.header.scope === "everything" ? [deleteGroup({ table: "settings" })] : [],
		...[...new Set(owned.map(row => row.table))].flatMap(table => deleteRows({ table }, owned.filter(row => row.table === table).map(row => row.key))),
		...[...servers].flatMap(id => PROFILE_TABLES.map(table => deleteGroup({ table, owner: { profile_id: id } }))),

		// A replaced plugin's draft is deleted, or the editor would open the old code and save it over the new.
		...replaced.flatMap(({ own, incoming }) => own.source === incoming.source ? [] : deleteRows({ table: "preferences" }, [draftKey(own.id)])),

		// A replaced plugin's variables for other servers are moved to the plugin that replaces it.
		...renamed.flatMap(({ own, incoming }) => [
			...deleteRows({ table: "plugins" }, [own.id]),
			{ sql: "UPDATE OR REPLACE plugin_variables SET plugin_id = ? WHERE plugin_id = ?", parameters: [incoming.id, own.id] }
		])
	];
}

async function writeRows(database: Database, rows: readonly ExportRow[], onProgress?: Progress): Promise<void> {
	let start = 0;
	while (start < rows.length) {
		const { table, owner } = rows[start]!;
		let end = start + 1;
		while (end - start < ROWS_PER_STATEMENT && rows[end]?.table === table && rows[end]!.owner === owner) {
			end++;
		}
		await runEach(database, upsertRows({ table, owner }, rows.slice(start, end).map(row => [row.key, row.value])));
		onProgress?.(end / rows.length);
		start = end;
	}
}

/** Stores all of the file, or none of it. After it succeeds the library writes no more, and the app must restart. */
export async function importData({ library, secrets }: Pick<Client, "library" | "secrets">, data: ExportedData, options: ImportOptions): Promise<void> {
	const replaced = replacedPlugins(library, data);
	const servers = serversIn(data);
	const rows = data.rows
		.filter(row => !isRefusedSetting(row))
		.map(row => row.table === "profiles" ? { ...row, value: withOwnCredentials(library, row.value as Profile) } : row)
		.map(row => row.table === "plugins" ? { ...row, value: withOwnSettings(row.value as Plugin, replaced, servers) } : row);
	await library.replaceData(database => inTransaction(database, async () => {
		await runEach(database, clearing(library, data));
		await writeRows(database, rows, options.onProgress);
		await leaveRestartNote(database, { message: options.restartNote, isWarning: false });
	}));

	// Unused passwords are removed. A keychain failure is ignored, because no profile refers to them, so they can never be sent.
	const unused = recordsIn<Profile>({ rows }, "profiles").flatMap(({ id, passwordRef }) => passwordRef ? [] : library.profiles.get(id)?.passwordRef ?? []);
	await Promise.all(unused.map(key => secrets.remove(key).catch(() => undefined)));
}
