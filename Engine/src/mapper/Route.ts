import FlatQueue from "flatqueue";
import type { Room } from "../types/Records";

export interface RouteStep {
	readonly direction: string;
	readonly toRoomId: string;
}

/** The cheapest way by Dijkstra's method, where entering a room costs its weight. Null if there is none. */
export function findRoute(rooms: { get(id: string): Room | undefined }, fromId: string, toId: string): RouteStep[] | null {
	const start = rooms.get(fromId);
	if (!start) {
		return null;
	}

	// Every way into a room costs the same, so the first to reach it is the cheapest.
	const cameFrom = new Map<string, Room | null>([[fromId, null]]);
	const frontier = new FlatQueue<Room>();
	frontier.push(start, 0);
	while (frontier.length > 0 && !cameFrom.has(toId)) {
		const cost = frontier.peekValue()!;
		const room = frontier.pop()!;
		for (let index = 0; index < room.exits.length; index++) {
			const { toRoomId } = room.exits[index]!;
			const next = toRoomId === null || cameFrom.has(toRoomId) ? undefined : rooms.get(toRoomId);
			if (next) {
				cameFrom.set(next.id, room);
				frontier.push(next, cost + next.weight);
			}
		}
	}
	return cameFrom.has(toId) ? traceBack(cameFrom, toId) : null;
}

function traceBack(cameFrom: ReadonlyMap<string, Room | null>, toId: string): RouteStep[] {
	const steps: RouteStep[] = [];
	let toRoomId = toId;
	for (let room = cameFrom.get(toRoomId); room; room = cameFrom.get(toRoomId)) {
		steps.push({ direction: room.exits.find(exit => exit.toRoomId === toRoomId)!.direction, toRoomId });
		toRoomId = room.id;
	}
	return steps.reverse();
}
