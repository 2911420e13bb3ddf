import type { MapSearch } from "@mud-client/scripting/types/PluginMap";
import FlatQueue from "flatqueue";
import type { Room } from "../types/Records";
import { ROOMS_PER_SLICE } from "./Limits";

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

	/** Each search keeps its own marks by this number, since several may be under way. */
	readonly number: number;
}

/** How a search got to a place. The start has no exit, and nothing before it. */
interface Arrival {
	readonly place: Place;
	readonly exit: Room["exits"][number] | null;
	readonly before: Arrival | null;
}

/** Finds the cheapest route with Dijkstra's algorithm. Entering a room costs that room's weight. */
export class RouteFinder {
	private readonly places = new Map<string | null, Place>();

	private placesMade = 0;

	/** Adds the room, or replaces the one with its id. */
	set(room: Room): void {
		const place = this.places.get(room.id) ?? { room, isDeleted: false, neighbours: [], number: this.placesMade++ };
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

	/** The steps of the cheapest route, or null if there is no route. Rooms that are added after it has begun are left out. */
	* find(fromId: string, toId: string): MapSearch<RouteStep[] | null> {
		const start = this.places.get(fromId);
		const goal = this.places.get(toId);
		if (!start || !goal) {
			return null;
		}
		const reached = new Uint8Array(this.placesMade);
		const frontier = new FlatQueue<Arrival>();
		let last: Arrival = { place: start, exit: null, before: null };
		reached[start.number] = 1;
		frontier.push(last, 0);

		// All exits into a room cost the same, so the first route that reaches it is the cheapest.
		while (frontier.length > 0 && last.place !== goal) {
			let rooms = 0;
			for (; rooms < ROOMS_PER_SLICE && frontier.length > 0 && last.place !== goal; rooms++) {
				last = this.explore(frontier, reached, goal);
			}
			yield rooms;
		}
		return last.place === goal ? yield* tracingBack(last) : null;
	}

	/** Takes the cheapest arrival from the frontier, and adds its neighbours. Returns the arrival at the goal, or else the one taken. */
	private explore(frontier: FlatQueue<Arrival>, reached: Uint8Array, goal: Place): Arrival {
		const cost = frontier.peekValue()!;
		const before = frontier.pop()!;
		const { neighbours, room: { exits } } = before.place;
		for (let index = 0; index < neighbours.length; index++) {
			let place = neighbours[index];
			if (!place || place.isDeleted) {
				place = this.places.get(exits[index]!.toRoomId);
				neighbours[index] = place;
			}
			if (place && reached[place.number] === 0) {
				const arrival = { place, exit: exits[index]!, before };
				if (place === goal) {
					return arrival;
				}
				reached[place.number] = 1;
				frontier.push(arrival, cost + place.room.weight);
			}
		}
		return before;
	}
}

function* tracingBack(last: Arrival): MapSearch<RouteStep[]> {
	const steps: RouteStep[] = [];
	for (let arrival = last; arrival.exit !== null; arrival = arrival.before!) {
		const { direction, commands = [direction] } = arrival.exit;
		if (steps.push({ direction, toRoomId: arrival.place.room.id, commands }) % ROOMS_PER_SLICE === 0) {
			yield ROOMS_PER_SLICE;
		}
	}
	return steps.reverse();
}
