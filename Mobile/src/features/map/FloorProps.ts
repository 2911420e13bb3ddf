import type { GameMap } from "@mud-client/engine/map";
import type { Floor, FloorChoice } from "./UseFloor";

export interface FloorProps {
	map: GameMap;
	floor: Floor;

	/** The player's room, if it is known. */
	hereId: string | null;
	onChoose: (choice: FloorChoice | null) => void;
	onOpenRoom: (roomId: string) => void;
}
