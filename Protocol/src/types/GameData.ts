import type { Json } from "./Json";

/** A GMCP message, or one MSDP variable under the name `MSDP.<NAME>`. */
export interface GameMessage {
	readonly name: string;

	/** Undefined without a body. A body that is not JSON is its text. */
	readonly data: Json | undefined;
}

export type Vitals = Partial<Record<"hp" | "maxhp" | "mana" | "maxmana" | "moves" | "maxmoves", number>>;

export interface RoomReport {
	/** Null where the room can't be mapped. */
	readonly id: string | null;
	readonly name: string;
	readonly area: string;

	/** Directions are long (`north`). */
	readonly exits: readonly { readonly direction: string; readonly toRoomId: string | null }[];

	/** The report said nothing of exits, which is not the same as having none. */
	readonly omitsExits?: true;

	/**
	 * The direction that led here, or null if no exit did. Only plugins set this.
	 * Without it, the mapper infers the direction from the commands sent.
	 */
	readonly via?: string | null;
}

export interface ChatReport {
	readonly channel: string;
	readonly from: string | null;
	readonly text: string;
	readonly ansi: string;
}
