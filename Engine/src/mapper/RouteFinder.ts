import FlatQueue from "flatqueue";
import type { Room } from "../types/Records";

export interface RouteStep {
	readonly direction: string;
	readonly toRoomId: string;

	/** The commands to send, which are the exit's own commands if it has any, or else its direction. */
	readonly commands: readonly string[];
}

interface Place {
	room: Room;

	/** Other places may still list a deleted place among their `neighbours`. */
	isDeleted: boolean;

	/** The place that each exit leads to, cached by the exit's index. */
	neighbours: (Place | undefined)[];

	/** The number of the last search that reached this place, and the place that it came from. */
	search: number;
	cameFrom: Place | null;
}

/** Finds the cheapest route with Dijkstra's algorithm. Entering a room costs that room's weight. */
export class RouteFinder {
	private readonly places = new Map<string | null, Place>();

	private search = 0;

	/** Adds the room, or replaces the one with its id. */
	set(room: Room): void {
		const place = this.places.get(room.id) ?? { room, isDeleted: false, neighbours: [], search: 0, cameFrom: null };
		this.places.set(room.id, place);
		place.room = room;
		place.neighbours = room.exits.map(exit => this.places.get(exit.toRoomId));

		// Most exits have a way back. Caching those links now saves the first search a lookup for each.
		for (const neighbour of place.neighbours) {
			const back = neighbour?.room.exits.findIndex(exit => exit.toRoomId === room.id) ?? -1;
			if (back >= 0) {
				neighbour!.neighbours[back] = place;
			}
		}
	}

	delete(id: string): void {
		const place = this.places.get(id)!;
		place.isDeleted = true;
		place.neighbours = [];
		this.places.delete(id);
	}

	/** The steps of the cheapest route, or null if there is no route. */
	find(fromId: string, toId: string): RouteStep[] | null {
		const start = this.places.get(fromId);
		const goal = this.places.get(toId);
		if (!start || !goal) {
			return null;
		}
		const search = ++this.search;
		start.search = search;
		const frontier = new FlatQueue<Place>();
		frontier.push(start, 0);

		// All exits into a room cost the same, so the first route that reaches it is the cheapest.
		while (frontier.length > 0 && goal.search !== search) {
			const cost = frontier.peekValue()!;
			const place = frontier.pop()!;
			for (let index = 0; index < place.neighbours.length; index++) {
				let next = place.neighbours[index];
				if (!next || next.isDeleted) {
					next = this.places.get(place.room.exits[index]!.toRoomId);
					place.neighbours[index] = next;
				}
				if (next && next.search !== search) {
					next.search = search;
					next.cameFrom = place;
					frontier.push(next, cost + next.room.weight);
				}
			}
		}
		return goal.search === search ? traceBack(start, goal) : null;
	}
}

function traceBack(start: Place, goal: Place): RouteStep[] {
	const steps: RouteStep[] = [];
	for (let place = goal; place !== start; place = place.cameFrom!) {
		const { room, neighbours } = place.cameFrom!;
		const { direction, commands = [direction] } = room.exits[neighbours.indexOf(place)]!;
		steps.push({ direction, toRoomId: place.room.id, commands });
	}
	return steps.reverse();
}
