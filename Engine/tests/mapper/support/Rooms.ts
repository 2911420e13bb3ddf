import { GameMap } from "../../../src/mapper/GameMap";
import { SavedMap } from "../../../src/storage/SavedMap";

export function report(id, exits = {}, rest = {}) {
	return { id, name: `Room ${id}`, area: "Town", exits: Object.entries(exits).map(([direction, toRoomId]) => ({ direction, toRoomId })), ...rest };
}

/** The map after a walk through these rooms. */
export function mapOf(reports, saved = new SavedMap()) {
	const map = new GameMap("profile", saved);
	reports.forEach((next, index) => map.record(next, reports[index - 1]?.id ?? null));
	return map;
}
