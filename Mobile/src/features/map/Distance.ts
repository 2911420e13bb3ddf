import type { Room } from "@mud-client/engine/storage";
import type { Point } from "@mud-client/scripting/widgets/HitTest";

export const distanceBetween = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** `rooms` must not be empty. */
export function nearestRoom(rooms: readonly Room[], point: Point): Room {
	return rooms.reduce((nearest, room) => distanceBetween(room, point) < distanceBetween(nearest, point) ? room : nearest);
}
