import type { Room } from "@mud-client/engine/storage";
import { DIRECTION_STEPS } from "@mud-client/protocol/dialect/Directions";
import type { Point } from "@mud-client/scripting/widgets/HitTest";
import { distanceBetween } from "../Distance";

/** An exit that spans more cells than this is drawn as a stub, because its line would cross too many other rooms. */
const MAX_LINK_LENGTH = 6;
const STUB_LENGTH = 0.48;

/** A line for an exit, in cell coordinates. A stub is an exit whose other end is not drawn, because it is unexplored, far away or on another floor. */
export interface Link {
	readonly kind: "twoWay" | "oneWay" | "stub";
	readonly from: Point;
	readonly to: Point;
}

/** The lines for one floor's exits. Up and down are marked on the room itself. */
export function linksOf(rooms: readonly Room[]): Link[] {
	const roomsById = new Map<string | null, Room>(rooms.map(room => [room.id, room]));
	const links: Link[] = [];
	for (const from of rooms) {
		for (const { direction, toRoomId } of from.exits) {
			const to = roomsById.get(toRoomId);
			const step = DIRECTION_STEPS.get(direction);
			if (to && to !== from && distanceBetween(from, to) <= MAX_LINK_LENGTH) {
				const isTwoWay = to.exits.some(exit => exit.toRoomId === from.id);
				if (!isTwoWay || from.id < to.id) {
					links.push({ kind: isTwoWay ? "twoWay" : "oneWay", from, to });
				}
			}
			else if (step?.z === 0) {
				links.push({ kind: "stub", from, to: { x: from.x + step.x * STUB_LENGTH, y: from.y + step.y * STUB_LENGTH } });
			}
		}
	}
	return links;
}
