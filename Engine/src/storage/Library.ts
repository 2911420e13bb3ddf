import type { Json } from "@mud-client/protocol/types/Json";
import type { Clock, Database } from "../types/Platform";
import type { Alias, GaugeBar, Plugin, Profile, Settings, Timer, Trigger } from "../types/Records";
import type { Emitter } from "../utils/Emitter";
import { Live } from "../utils/Live";
import { Collection } from "./Collection";
import { DEFAULT_SETTINGS, defaultGauges } from "./Defaults";
import { newId } from "./Ids";
import { migrate } from "./Migrations";
import { PROFILE_TABLES, ProfileData, readProfileRows } from "./ProfileData";
import { readRows } from "./Rows";
import { SavedMap } from "./SavedMap";
import { StorageError } from "./StorageError";
import { asUnwritten, writeUnwritten, type Unwritten } from "./Unwritten";
import { WriteQueue } from "./WriteQueue";

/** The tables that are read whole at start-up. */
const TABLES = ["settings", "preferences", "profiles", "triggers", "aliases", "timers", "plugins", "gauges", "gauged_profiles"] as const;

type Table = typeof TABLES[number];

interface OwnedRecord {
	readonly id: string;
	readonly profileId: string | null;
}

type OwnedCollection = Pick<Collection<OwnedRecord>, "items" | "saveAll" | "removeWhere">;

function asStorageError(error: unknown): never {
	throw error instanceof StorageError ? error : new StorageError("damaged", error);
}

async function readTables(database: Database, unwritten: Unwritten | null): Promise<Map<Table, Map<string, unknown>>> {
	await migrate(database);
	await writeUnwritten(database, unwritten);
	return new Map(await Promise.all(TABLES.map(async table => [table, await readRows(database, { table })] as const)));
}

/** Everything saved. Reads come from memory; a change applies to memory at once and is queued for the database. */
export class Library {
	readonly settings: Live<Settings>;

	readonly profiles: Collection<Profile>;

	readonly triggers: Collection<Trigger>;

	readonly aliases: Collection<Alias>;

	readonly timers: Collection<Timer>;

	readonly plugins: Collection<Plugin>;

	readonly gauges: Collection<GaugeBar>;

	/** Small state of the screens, such as dock sizes and editor drafts. */
	readonly preferences: SavedMap<Json>;

	/** A message for the player while writes fail. They stay queued, and are retried. */
	readonly writeError: Live<string | null>;

	/** Fires after each batch that reached the database. */
	readonly written: Emitter;

	private readonly queue: WriteQueue;

	/** Only the settings that the player has changed. */
	private readonly chosenSettings: SavedMap<unknown>;

	/** The profiles that have had their default gauges, so that deleted ones don't come back. */
	private readonly gaugedProfiles: SavedMap<true>;

	private readonly dataByProfile = new Map<string, Promise<ProfileData>>();

	private readonly deletedProfiles = new Set<string | null>();

	private constructor(private readonly database: Database | null, clock: Clock, tables?: Map<Table, Map<string, unknown>>) {
		this.queue = new WriteQueue(database, clock);
		this.writeError = this.queue.error;
		this.written = this.queue.written;

		const saved = <Value>(table: Table): SavedMap<Value> =>
			this.queue.follow(new SavedMap(tables?.get(table) as Map<string, Value> | undefined), { table, busy: table === "preferences" });
		const ownerExists = (item: OwnedRecord): boolean => !this.deletedProfiles.has(item.profileId);

		this.chosenSettings = saved("settings");
		this.settings = new Live(() => ({ ...DEFAULT_SETTINGS, ...Object.fromEntries(this.chosenSettings.entries()) }));
		this.preferences = saved("preferences");
		this.gaugedProfiles = saved("gauged_profiles");
		this.profiles = new Collection<Profile>(saved("profiles"), profile => !this.deletedProfiles.has(profile.id));
		this.triggers = new Collection<Trigger>(saved("triggers"), ownerExists);
		this.aliases = new Collection<Alias>(saved("aliases"), ownerExists);
		this.timers = new Collection<Timer>(saved("timers"), ownerExists);
		this.gauges = new Collection<GaugeBar>(saved("gauges"), ownerExists);
		this.plugins = new Collection<Plugin>(saved("plugins"));
		this.profiles.removals.on(id => this.eraseProfile(id));
		this.plugins.removals.on(id => this.erasePlugin(id));
	}

	/** Throws a `StorageError`, having written nothing, when the database is newer than the app or can't be read. */
	static async open(database: Database, clock: Clock, unwritten: Unwritten | null = null): Promise<Library> {
		return new Library(database, clock, await readTables(database, unwritten).catch(asStorageError));
	}

	/** A library that stores nothing. */
	static inMemory(clock: Clock): Library {
		return new Library(null, clock);
	}

	saveSettings(changes: Partial<Settings>): void {
		const current = this.settings.get();
		for (const [name, value] of Object.entries(changes)) {
			if (value !== undefined && value !== current[name as keyof Settings]) {
				this.chosenSettings.set(name, value);
			}
		}
		this.settings.invalidate();
	}

	/** Always the same object for one profile. Rejects with a `StorageError` when its rows can't be read. */
	profileData(profileId: string): Promise<ProfileData> {
		let data = this.dataByProfile.get(profileId);
		if (!data) {
			data = this.loadProfile(profileId).catch(error => {
				this.dataByProfile.delete(profileId);
				return asStorageError(error);
			});
			this.dataByProfile.set(profileId, data);
		}
		return data;
	}

	/** Gives a new profile copies of another's own rules and gauges. */
	copyRules(fromProfileId: string, toProfileId: string): void {
		this.giveDefaultGauges(fromProfileId);
		this.gaugedProfiles.set(toProfileId, true);
		for (const collection of this.ownedCollections()) {
			const originals = collection.items.get().filter(item => item.profileId === fromProfileId);
			collection.saveAll(originals.map(item => ({ ...item, id: newId(), profileId: toProfileId })));
		}
	}

	/** Writes what is queued now, and resolves to whether that worked. Never rejects. */
	flush(): Promise<boolean> {
		return this.queue.flush();
	}

	/** For an app that is ending with no time to flush: what to hand to the next `open`. */
	unwritten(): Unwritten | null {
		return asUnwritten(this.queue.unwritten());
	}

	private ownedCollections(): OwnedCollection[] {
		return [this.triggers, this.aliases, this.timers, this.gauges];
	}

	private async loadProfile(profileId: string): Promise<ProfileData> {
		const rows = this.database ? await readProfileRows(this.database, profileId) : {};
		this.giveDefaultGauges(profileId);
		return new ProfileData(rows, this.queue, {
			profileId,
			profileExists: () => !this.deletedProfiles.has(profileId),
			pluginExists: pluginId => this.plugins.get(pluginId) !== undefined
		});
	}

	private giveDefaultGauges(profileId: string): void {
		if (!this.gaugedProfiles.get(profileId) && !this.deletedProfiles.has(profileId)) {
			this.gaugedProfiles.set(profileId, true);
			this.gauges.saveAll(defaultGauges(profileId));
		}
	}

	private eraseProfile(profileId: string): void {
		this.deletedProfiles.add(profileId);
		this.dataByProfile.delete(profileId);
		this.gaugedProfiles.delete(profileId);
		this.ownedCollections().forEach(collection => collection.removeWhere(item => item.profileId === profileId));
		PROFILE_TABLES.forEach(table => this.queue.erase({ table, owner: { profile_id: profileId } }));
	}

	private erasePlugin(pluginId: string): void {
		this.queue.erase({ table: "plugin_variables", owner: { plugin_id: pluginId } });

		// A load that fails is reported to whoever asked for it.
		this.dataByProfile.forEach(loading => void loading.then(data => data.forgetPlugin(pluginId), () => undefined));
	}
}
