import { t } from "@mud-client/locales";
import { PRACTICE_PROFILE } from "../practice/PracticeProfile";
import type { Library } from "../storage/Library";
import { countRows } from "../storage/Rows";
import { PROFILE_TABLES, TABLES, type Table } from "../storage/Tables";
import type { Plugin, Profile } from "../types/Records";
import { describeCounts, type Counts } from "./Contents";
import { serverOf, type ExportedData, type ExportRow } from "./ExportFormat";
import { hasSameDestination, isRefusedSetting, recordsIn, replacedPlugins, serversIn } from "./Replacements";

/** What an import would do, as lines for the player. */
export interface ImportPreview {
	readonly holds: string;
	readonly servers: readonly string[];

	/** Every plugin and script, since they are code from whoever made the file. */
	readonly code: readonly string[];
	readonly replaces: readonly string[];
}

const MAX_NAME_SHOWN = 100;

/** A name from a file stays on one short line, so that it can't push others out of sight. */
const shown = (name: string): string => name.slice(0, MAX_NAME_SHOWN).replace(/[\s\u202a-\u202e\u2066-\u2069]+/g, " ");

const addressOf = ({ host, port }: Profile): string => `${shown(host)}:${port}`;

function count(rows: readonly { readonly table: Table }[]): Counts {
	const counts: Counts = {};
	for (const { table } of rows) {
		counts[table] = (counts[table] ?? 0) + 1;
	}
	return counts;
}

function codeIn(data: ExportedData): string[] {
	const state = (enabled: boolean): string => t(enabled ? "transfer:preview.on" : "transfer:preview.off");
	const scripts = data.rows
		.filter(row => TABLES[row.table].holdsRecords)
		.map(row => row.value as { action?: string; name?: string; pattern?: string; enabled: boolean })
		.filter(rule => rule.action === "script");
	return [
		...recordsIn<Plugin>(data, "plugins").map(({ name, enabled }) => t("transfer:preview.plugin", { name: shown(name), state: state(enabled) })),
		...scripts.map(({ name, pattern = "", enabled }) => t("transfer:preview.script", { name: shown(name || pattern), state: state(enabled) }))
	];
}

async function replacedServer(library: Library, id: string, incoming: Profile | undefined, ownRows: readonly ExportRow[]): Promise<string[]> {
	const own = id === PRACTICE_PROFILE.id ? PRACTICE_PROFILE : library.profiles.get(id);
	if (!own) {
		return [];
	}
	const counts = count(ownRows.filter(row => row.table !== "profiles" && serverOf(row) === id));
	await library.whileWritesWait(async database => {
		for (const table of PROFILE_TABLES) {
			counts[table] = await countRows(database, { table, owner: { profile_id: id } });
		}
	});
	const contents = describeCounts(counts);
	const { name } = own;
	if (contents === "" && own === PRACTICE_PROFILE) {
		return [];
	}
	return [
		contents === "" ? t("transfer:preview.server", { name }) : t("transfer:preview.serverWith", { name, contents }),
		...incoming && !hasSameDestination(own, incoming) ? [t("transfer:preview.moved", { name, from: addressOf(own), to: addressOf(incoming) })] : []
	];
}

/** The rows on this device that the file would overwrite, other than those of its servers and the plugins. */
function overwritten(data: ExportedData, ownRows: readonly ExportRow[], servers: ReadonlySet<string | null>): ExportRow[] {
	const incoming = new Set(data.rows.filter(row => !TABLES[row.table].owners).map(({ table, key }) => `${table} ${key}`));
	return ownRows.filter(row => row.table === "settings" && data.header.scope === "everything"
		? true
		: row.table !== "plugins" && !servers.has(serverOf(row)) && incoming.has(`${row.table} ${row.key}`));
}

export async function previewImport(library: Library, data: ExportedData): Promise<ImportPreview> {
	const profiles = recordsIn<Profile>(data, "profiles");
	const servers = serversIn(data);
	const ownRows = library.startUpRows().map(row => ({ ...row, owner: {} }));
	const replaces: string[] = [];
	for (const id of servers) {
		replaces.push(...await replacedServer(library, id, library.profiles.get(id) && profiles.find(profile => profile.id === id), ownRows));
	}
	replaces.push(
		...replacedPlugins(library, data).map(({ own }) => t("transfer:preview.ownPlugin", { name: own.name })),
		describeCounts(count(overwritten(data, ownRows, servers)))
	);
	const refused = data.rows.filter(isRefusedSetting).length;
	return {
		holds: [describeCounts(count(data.rows)) || t("transfer:preview.nothing"), refused > 0 ? t("transfer:preview.refusedSettings", { count: refused }) : ""].join(" ").trim(),
		servers: profiles.map(profile => `${shown(profile.name)} (${addressOf(profile)})`),
		code: codeIn(data),
		replaces: replaces.filter(Boolean)
	};
}
