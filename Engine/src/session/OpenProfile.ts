import type { Json } from "@mud-client/protocol/types/Json";
import { nextTurn } from "../clock/NextTurn";
import { GameMap } from "../mapper/GameMap";
import type { ProfileData } from "../storage/ProfileData";
import type { SavedMap } from "../storage/SavedMap";
import type { Clock } from "../types/Platform";
import { VariableStore } from "../variables/VariableStore";

async function runInTurns(slices: Iterator<void>, clock: Clock): Promise<void> {
	while (!slices.next().done) {
		await nextTurn(clock);
	}
}

/** What all the sessions of one profile share. */
export class OpenProfile {
	readonly variables: VariableStore;

	readonly map: GameMap;

	private readonly pluginStores = new WeakMap<SavedMap<Json>, VariableStore>();

	private loadingMap: Promise<void> | null = null;

	constructor(profileId: string, private readonly data: ProfileData) {
		this.variables = new VariableStore(data.variables);
		this.map = new GameMap(profileId);
	}

	/** Reads and indexes the stored map in slices, once. After a failure, the next call tries again. */
	loadMap(clock: Clock): Promise<void> {
		this.loadingMap ??= this.data.loadRooms().then(rooms => runInTurns(this.map.load(rooms), clock), (error: unknown) => {
			this.loadingMap = null;
			throw error;
		});
		return this.loadingMap;
	}

	pluginVariables(pluginId: string): VariableStore {
		const values = this.data.pluginVariables(pluginId);
		const store = this.pluginStores.get(values) ?? new VariableStore(values);
		this.pluginStores.set(values, store);
		return store;
	}
}
