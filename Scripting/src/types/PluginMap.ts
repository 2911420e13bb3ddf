import type { RoomReport } from "@mud-client/protocol/types/GameData";

export interface MappedRoom extends Pick<RoomReport, "name" | "area" | "exits"> {
	readonly id: string;
	readonly x: number;
	readonly y: number;
	readonly z: number;
	readonly note: string | null;
}

/** Work that may cover the whole map, in slices. Each slice yields how many rooms it looked at, and the map may change before the next. */
export type MapSearch<Result> = Generator<number, Result, void>;

/** The map of a plugin's server. */
export interface PluginMap {
	/** A large map reads as empty for the first moments of a session. */
	isLoading(): boolean;
	room(id: string): MappedRoom | undefined;
	find(text: string, limit: number): MapSearch<readonly MappedRoom[]>;
	near(id: string, cells: number): readonly MappedRoom[];

	/** The commands that lead from one room to the other, or null if none do. */
	route(fromId: string, toId: string): MapSearch<string[] | null>;

	/** Starts a walk to the room. Returns null on success, or the reason why it couldn't start. */
	walk(id: string): MapSearch<string | null>;
}
