import type { Json } from "@mud-client/protocol/types/Json";
import { nextTurn } from "../clock/NextTurn";
import type { Clock } from "../types/Platform";
import type { Room } from "../types/Records";
import type { RowReader } from "./RowReader";
import { SavedMap } from "./SavedMap";
import { asStorageError } from "./StorageError";
import type { Destination, WriteQueue } from "./WriteQueue";

interface ProfileRows {
	readonly variables: Map<string, Json>;
	readonly pluginVariables: Map<string, Map<string, Json>>;
}

interface Owners {
	readonly profileId: string;
	profileExists(): boolean;
	pluginExists(pluginId: string): boolean;
}

interface Storage {
	readonly reader: RowReader;
	readonly queue: WriteQueue;
	readonly clock: Clock;
}

export async function readProfileRows(reader: RowReader, profileId: string): Promise<ProfileRows> {
	const owner = { profile_id: profileId };
	const pluginVariables = new Map<string, Map<string, Json>>();
	for (const pluginId of await reader.pluginsOf(profileId)) {
		pluginVariables.set(pluginId, await reader.read({ table: "plugin_variables", owner: { ...owner, plugin_id: pluginId } }));
	}
	return {
		variables: await reader.read({ table: "variables", owner }),
		pluginVariables
	};
}

/** The bulky part of a profile, which all its sessions share. It is loaded when first needed. */
export class ProfileData {
	readonly variables: SavedMap<Json>;

	private readonly variablesByPlugin = new Map<string, SavedMap<Json>>();

	private loadingRooms: Promise<SavedMap<Room>> | null = null;

	constructor(private readonly rows: ProfileRows, private readonly storage: Storage, private readonly owners: Owners) {
		this.variables = storage.queue.follow(new SavedMap(rows.variables), this.destination("variables"));
	}

	/**
	 * Loads the rooms in pages, yielding to input between pages. Every call resolves to the same map.
	 * After a `StorageError`, the next call tries again.
	 */
	loadRooms(): Promise<SavedMap<Room>> {
		const { reader, queue, clock } = this.storage;
		const destination = this.destination("rooms");
		this.loadingRooms ??= reader.read<Room>({ ...destination, table: "rooms" }, () => nextTurn(clock)).then(
			rooms => queue.follow(new SavedMap(rooms), destination),
			(error: unknown) => {
				this.loadingRooms = null;
				return asStorageError(error);
			}
		);
		return this.loadingRooms;
	}

	/** A plugin's variables for this profile. They are only written to the database while the plugin is installed. */
	pluginVariables(pluginId: string): SavedMap<Json> {
		let variables = this.variablesByPlugin.get(pluginId);
		if (!variables) {
			const { profileId, profileExists, pluginExists } = this.owners;
			variables = this.storage.queue.follow(new SavedMap(this.rows.pluginVariables.get(pluginId)), {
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
		this.rows.pluginVariables.delete(pluginId);
	}

	private destination(table: string): Destination {
		return { table, owner: { profile_id: this.owners.profileId }, busy: true, wanted: this.owners.profileExists };
	}
}
