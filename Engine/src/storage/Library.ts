import { t } from "@mud-client/locales";
import type { Json } from "@mud-client/protocol/types/Json";
import type { Clock, Database } from "../types/Platform";
import type { Alias, CommandButton, GaugeBar, Plugin, Profile, Settings, Timer, Trigger } from "../types/Records";
import type { Emitter } from "../utils/Emitter";
import { Live } from "../utils/Live";
import { Collection } from "./Collection";
import { DEFAULT_SETTINGS, defaultGauges } from "./Defaults";
import { newId } from "./Ids";
import { migrate } from "./Migrations";
import { Notices } from "./Notices";
import { mentionsServer, withoutServer, withServerCopied } from "./PluginServers";
import { ProfileData, readProfileRows } from "./ProfileData";
import { RowReader } from "./RowReader";
import { SavedMap } from "./SavedMap";
import { asStorageError } from "./StorageError";
import { PROFILE_TABLES, START_UP_TABLES, type Table } from "./Tables";
import { asUnwritten, type Unwritten } from "./Unwritten";
import { WriteQueue } from "./WriteQueue";

interface OwnedRecord {
	readonly id: string;
	readonly profileId: string | null;
}

type OwnedCollection = Pick<Collection<OwnedRecord>, "items" | "saveAll" | "removeWhere">;

/** Everything saved. Reads come from memory; a change applies to memory at once and is queued for the database. */
export class Library {
	readonly settings: Live<Settings>;

	readonly profiles: Collection<Profile>;

	readonly triggers: Collection<Trigger>;

	readonly aliases: Collection<Alias>;

	readonly timers: Collection<Timer>;

	readonly buttons: Collection<CommandButton>;

	readonly plugins: Collection<Plugin>;

	readonly gauges: Collection<GaugeBar>;

	/** Small state of the screens, such as dock sizes and editor drafts. */
	readonly preferences: SavedMap<Json>;

	/** A message for the player while writes fail. They stay queued, and are retried. */
	readonly writeError: Live<string | null>;

	/** Fires after each batch that reached the database. */
	readonly written: Emitter;

	readonly notices = new Notices();

	private readonly queue: WriteQueue;

	private readonly reader: RowReader;

	/** The contents of the tables that are loaded at start-up. `open` fills them before anything reads them. */
	private readonly rowsByTable = new Map(START_UP_TABLES.map(table => [table, new Map<string, unknown>()]));

	/** The records that go with their profile when it is copied or deleted. */
	private readonly ownedCollections: OwnedCollection[] = [];

	/** Only the settings that the player has changed. */
	private readonly chosenSettings: SavedMap<unknown>;

	/** The profiles that have had their default gauges, so that deleted ones don't come back. */
	private readonly gaugedProfiles: SavedMap<true>;

	private readonly dataByProfile = new Map<string, Promise<ProfileData>>();

	private readonly deletedProfiles = new Set<string | null>();

	private constructor(database: Database | null, private readonly clock: Clock) {
		this.queue = new WriteQueue(database, clock);
		this.reader = new RowReader(database, this.queue, this.notices);
		this.writeError = this.queue.error;
		this.written = this.queue.written;

		const saved = <Value>(table: Table): SavedMap<Value> =>
			this.queue.follow(new SavedMap(this.rowsByTable.get(table) as Map<string, Value>), { table, busy: table === "preferences" });
		const owned = <Item extends OwnedRecord>(table: Table): Collection<Item> => {
			const collection = new Collection<Item>(saved(table), item => !this.deletedProfiles.has(item.profileId));
			this.ownedCollections.push(collection);
			return collection;
		};

		this.chosenSettings = saved("settings");
		this.settings = new Live(() => ({ ...DEFAULT_SETTINGS, ...Object.fromEntries(this.chosenSettings.entries()) }));
		this.preferences = saved("preferences");
		this.gaugedProfiles = saved("gauged_profiles");
		this.profiles = new Collection<Profile>(saved("profiles"), profile => !this.deletedProfiles.has(profile.id));
		this.triggers = owned("triggers");
		this.aliases = owned("aliases");
		this.timers = owned("timers");
		this.buttons = owned("buttons");
		this.gauges = owned("gauges");
		this.plugins = new Collection<Plugin>(saved("plugins"));
		this.profiles.removals.on(id => this.eraseProfile(id));
		this.plugins.removals.on(id => this.erasePlugin(id));
	}

	/** Throws a `StorageError` when the database is newer than the app or can't be read. */
	static async open(database: Database, clock: Clock, unwritten: Unwritten | null = null): Promise<Library> {
		const library = new Library(database, clock);
		await library.load(database, unwritten).catch(asStorageError);
		return library;
	}

	/** A library that stores nothing. */
	static inMemory(clock: Clock): Library {
		return new Library(null, clock);
	}

	/** True once `replaceData` has succeeded. */
	get isReplaced(): boolean {
		return this.queue.isClosed;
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

	/** Loads a profile's data, and returns the same object on every call. Rejects with a `StorageError` when the rows can't be read. */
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
		for (const collection of this.ownedCollections) {
			const originals = collection.items.get().filter(item => item.profileId === fromProfileId);
			collection.saveAll(originals.map(item => ({ ...item, id: newId(), profileId: toProfileId })));
		}
		this.plugins.saveAll(this.pluginsOf(fromProfileId).map(plugin => withServerCopied(plugin, fromProfileId, toProfileId)));
	}

	/** Writes what is queued now, and resolves to whether that worked. Never rejects. */
	flush(): Promise<boolean> {
		return this.queue.flush();
	}

	/** The rows of the tables that are held in memory. */
	startUpRows(): { readonly table: Table; readonly key: string; readonly value: unknown }[] {
		return [...this.rowsByTable].flatMap(([table, rows]) => Array.from(rows, ([key, value]) => ({ table, key, value })));
	}

	/** Runs `read` while writes are paused, so that it sees a consistent database. */
	whileWritesWait<Result>(read: (database: Database) => Promise<Result>): Promise<Result> {
		return this.queue.exclusively(read);
	}

	/**
	 * Rewrites the database for an import or a restore.
	 * After it succeeds the data in memory is stale, so the library stops writing and must be reopened.
	 */
	replaceData(write: (database: Database) => Promise<void>): Promise<void> {
		return this.queue.exclusively(async (database, isFlushed) => {
			if (!isFlushed) {
				throw new Error(this.writeError.get()!);
			}
			await write(database);
			this.queue.isClosed = true;
		});
	}

	/** The changes that are not yet written. An app that is closing with no time to flush keeps them, and passes them to the next `open`. */
	unwritten(): Unwritten | null {
		return asUnwritten(this.queue.unwritten());
	}

	private async load(database: Database, unwritten: Unwritten | null): Promise<void> {
		if (!await migrate(database, unwritten)) {
			this.notices.add(t("storage:lastChangesLost"));
		}
		await Promise.all([...this.rowsByTable].map(async ([table, rows]) => {
			(await this.reader.read({ table })).forEach((value, key) => rows.set(key, value));
		}));
	}

	private async loadProfile(profileId: string): Promise<ProfileData> {
		const rows = await readProfileRows(this.reader, profileId);
		this.giveDefaultGauges(profileId);
		return new ProfileData(rows, { reader: this.reader, queue: this.queue, clock: this.clock }, {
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

	private pluginsOf(profileId: string): Plugin[] {
		return this.plugins.items.get().filter(plugin => mentionsServer(plugin, profileId));
	}

	private eraseProfile(profileId: string): void {
		this.deletedProfiles.add(profileId);
		this.dataByProfile.delete(profileId);
		this.gaugedProfiles.delete(profileId);
		this.ownedCollections.forEach(collection => collection.removeWhere(item => item.profileId === profileId));
		this.plugins.saveAll(this.pluginsOf(profileId).map(plugin => withoutServer(plugin, profileId)));
		[...PROFILE_TABLES, "set_aside"].forEach(table => this.queue.erase({ table, owner: { profile_id: profileId } }));
	}

	private erasePlugin(pluginId: string): void {
		this.queue.erase({ table: "plugin_variables", owner: { plugin_id: pluginId } });

		// A failed load is ignored here, because it is reported to the code that started it.
		this.dataByProfile.forEach(loading => void loading.then(data => data.forgetPlugin(pluginId), () => undefined));
	}
}
