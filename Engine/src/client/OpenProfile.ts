import type { Json } from "@mud-client/protocol/types/Json";
import { GameMap } from "../mapper/GameMap";
import type { ProfileData } from "../storage/ProfileData";
import type { SavedMap } from "../storage/SavedMap";
import { VariableStore } from "../variables/VariableStore";

/** What all the sessions of one profile share. */
export class OpenProfile {
	readonly variables: VariableStore;

	readonly map: GameMap;

	private readonly pluginStores = new WeakMap<SavedMap<Json>, VariableStore>();

	constructor(profileId: string, private readonly data: ProfileData) {
		this.variables = new VariableStore(data.variables);
		this.map = new GameMap(profileId, data.rooms);
	}

	pluginVariables(pluginId: string): VariableStore {
		const values = this.data.pluginVariables(pluginId);
		const store = this.pluginStores.get(values) ?? new VariableStore(values);
		this.pluginStores.set(values, store);
		return store;
	}
}
