import type { Json } from "@mud-client/protocol/types/Json";
import type { Database } from "../types/Platform";
import type { Room } from "../types/Records";
import { readRows } from "./Rows";
import { SavedMap } from "./SavedMap";
import type { WriteQueue } from "./WriteQueue";

export const PROFILE_TABLES = ["variables", "plugin_variables", "rooms"] as const;

interface ProfileRows {
	readonly variables?: Map<string, Json>;
	readonly rooms?: Map<string, Room>;
	readonly pluginVariables?: Map<string, Map<string, Json>>;
}

interface Owners {
	readonly profileId: string;
	profileExists(): boolean;
	pluginExists(pluginId: string): boolean;
}

export async function readProfileRows(database: Database, profileId: string): Promise<ProfileRows> {
	const owner = { profile_id: profileId };
	const plugins = await database.all<{ plugin_id: string }>("SELECT DISTINCT plugin_id FROM plugin_variables WHERE profile_id = ?", [profileId]);
	const pluginVariables = new Map<string, Map<string, Json>>();
	for (const plugin of plugins) {
		pluginVariables.set(plugin.plugin_id, await readRows(database, { table: "plugin_variables", owner: { ...owner, plugin_id: plugin.plugin_id } }));
	}
	return {
		variables: await readRows(database, { table: "variables", owner }),
		rooms: await readRows(database, { table: "rooms", owner }),
		pluginVariables
	};
}

/** The bulky part of a profile, which all its sessions share. It is loaded when first needed. */
export class ProfileData {
	readonly variables: SavedMap<Json>;

	readonly rooms: SavedMap<Room>;

	private readonly variablesByPlugin = new Map<string, SavedMap<Json>>();

	constructor(private readonly rows: ProfileRows, private readonly queue: WriteQueue, private readonly owners: Owners) {
		const destination = { owner: { profile_id: owners.profileId }, busy: true, wanted: owners.profileExists };
		this.variables = queue.follow(new SavedMap(rows.variables), { ...destination, table: "variables" });
		this.rooms = queue.follow(new SavedMap(rows.rooms), { ...destination, table: "rooms" });
	}

	/** Stored only while the plugin is installed. */
	pluginVariables(pluginId: string): SavedMap<Json> {
		let variables = this.variablesByPlugin.get(pluginId);
		if (!variables) {
			const { profileId, profileExists, pluginExists } = this.owners;
			variables = this.queue.follow(new SavedMap(this.rows.pluginVariables?.get(pluginId)), {
				table: "plugin_variables",
				owner: { profile_id: profileId, plugin_id: pluginId },
				busy: true,
				wanted: () => profileExists() && pluginExists(pluginId)
			});
			this.variablesByPlugin.set(pluginId, variables);
		}
		return variables;
	}

	forgetPlugin(pluginId: string): void {
		this.variablesByPlugin.delete(pluginId);
		this.rows.pluginVariables?.delete(pluginId);
	}
}
