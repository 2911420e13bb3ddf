import type { RoomReport } from "@mud-client/protocol/types/GameData";
import { GameMap } from "../../../src/mapper/GameMap";
import { SavedMap } from "../../../src/storage/SavedMap";
import type { Room } from "../../../src/types/Records";

export function report(id: string | null, exits: Record<string, string | null> = {}, rest: Partial<RoomReport> = {}): RoomReport {
	return { id, name: `Room ${id}`, area: "Town", exits: Object.entries(exits).map(([direction, toRoomId]) => ({ direction, toRoomId })), ...rest };
}

/** The map after a walk through these rooms. */
export function mapOf(reports: readonly RoomReport[], saved = new SavedMap<Room>()) {
	const map = new GameMap("profile");
	Array.from(map.load(saved));
	reports.forEach((next, index) => map.record(next, reports[index - 1]?.id ?? null));
	return map;
}

/** A rectangle of rooms with ids from 1, row by row, each joined to its neighbours. */
export function lattice(columns: number, rows: number) {
	return Array.from({ length: columns * rows }, (_unused, index) => {
		const [x, y] = [index % columns, Math.floor(index / columns)];
		const ways = [["north", y > 0, -columns], ["east", x < columns - 1, 1], ["south", y < rows - 1, columns], ["west", x > 0, -1]] as const;
		const exits = ways.filter(([, open]) => open).map(([direction, , step]) => [direction, String(index + 1 + step)]);
		return report(String(index + 1), Object.fromEntries(exits));
	});
}
