import { DIRECTION_STEPS, oppositeDirection } from "@mud-client/protocol/dialect/Directions";
import type { RoomReport } from "@mud-client/protocol/types/GameData";
import type { MapSearch } from "@mud-client/scripting/types/PluginMap";
import { atOnce } from "@mud-client/scripting/utils/AtOnce";
import { SavedMap } from "../storage/SavedMap";
import type { Room } from "../types/Records";
import { Emitter } from "../utils/Emitter";
import { Live } from "../utils/Live";
import { MAX_MAP_CHARACTERS, MAX_ROOMS, MIN_WEIGHT, ROOMS_PER_SLICE } from "./Limits";
import { MapLayout } from "./MapLayout";
import { charactersOf, exitOf, factsAfter, isWellFormed, type RoomFacts, saysTheSame, withLink } from "./RoomFacts";
import { RouteFinder, type RouteStep } from "./RouteFinder";

interface MapOverview {
	/** The areas' names, in no order. A game that names no areas has one area, called "". */
	readonly areas: readonly string[];

	/** Whether a room was left out because the map is at its limit. */
	readonly isFull: boolean;
	readonly isLoading: boolean;
}

/** The parts of a room that the player can edit. `commands` maps a direction to the commands that a walk sends in its place. */
interface RoomEdits extends Pick<Room, "note" | "weight"> {
	readonly commands?: ReadonlyMap<string, readonly string[]>;
}

/** One profile's rooms, shared by its sessions. It reads as empty, and records nothing, until `load` has finished. */
export class GameMap {
	/** A new object after every change to any room. */
	readonly overview = new Live<MapOverview>(() => ({ areas: this.layout.areas(), isFull: this.isFull, isLoading: this.isLoading }));

	readonly loaded = new Emitter();

	/** Fires after the player has deleted rooms. */
	readonly roomsDeleted = new Emitter();

	isLoading = true;

	private saved = new SavedMap<Room>();

	private layout = this.layoutOver(this.saved);

	private routes = new RouteFinder();

	private characters = 0;

	private isFull = false;

	constructor(private readonly profileId: string) {}

	/** Indexes the stored rooms, and yields after each slice of them so that the caller can let input through. */
	* load(saved: SavedMap<Room>): Generator<void, void> {
		const layout = this.layoutOver(saved);
		const routes = new RouteFinder();
		let count = 0;
		for (const room of saved.values()) {
			layout.restore(room);
			routes.set(room);
			this.characters += charactersOf(room);
			if (++count % ROOMS_PER_SLICE === 0) {
				yield;
			}
		}
		this.saved = saved;
		this.layout = layout;
		this.routes = routes;
		this.isLoading = false;
		this.overview.invalidate();
		this.loaded.emit();
	}

	get size(): number {
		return this.saved.size;
	}

	room(id: string): Room | undefined {
		return this.saved.get(id);
	}

	rooms(): Room[] {
		return [...this.saved.values()];
	}

	roomsIn(area: string): Room[] {
		return Array.from(this.layout.grid(area)?.roomIds() ?? [], id => this.saved.get(id)!);
	}

	/** The first rooms whose name or note holds the text, in any letter case. */
	find(text: string, limit: number): Room[] {
		return atOnce(this.finding(text, limit));
	}

	* finding(text: string, limit: number): MapSearch<Room[]> {
		const wanted = text.toLowerCase();
		const found: Room[] = [];
		let rooms = 0;
		for (const room of this.saved.values()) {
			if (found.length >= limit) {
				break;
			}
			if (room.name.toLowerCase().includes(wanted) || room.note?.toLowerCase().includes(wanted)) {
				found.push(room);
			}
			if (++rooms % ROOMS_PER_SLICE === 0) {
				yield ROOMS_PER_SLICE;
			}
		}
		yield rooms % ROOMS_PER_SLICE;
		return found;
	}

	/** The rooms in the same area and level that are at most `cells` away along each axis, including the room itself. */
	near(id: string, cells: number): Room[] {
		const centre = this.saved.get(id);
		return centre ? this.layout.grid(centre.area)!.around(centre, cells).map(other => this.saved.get(other)!) : [];
	}

	route(fromId: string, toId: string): RouteStep[] | null {
		return atOnce(this.routing(fromId, toId));
	}

	routing(fromId: string, toId: string): MapSearch<RouteStep[] | null> {
		return this.routes.find(fromId, toId);
	}

	/**
	 * Adds or updates a room. A malformed report changes nothing.
	 * @param step The direction that led here from the previous room, for games that don't report where exits lead.
	 */
	record(report: RoomReport, previousId: string | null, step: string | null = null): void {
		const { id } = report;
		if (id === null || this.isLoading) {
			return;
		}
		const known = this.saved.get(id);
		const previous = previousId === null || previousId === id ? undefined : this.saved.get(previousId);
		let facts = factsAfter(id, report, known);
		if (!isWellFormed(facts)) {
			return;
		}
		if (previous && step !== null) {
			const back = oppositeDirection(step);
			facts = back !== undefined && exitOf(facts, back)?.toRoomId === null ? withLink(facts, back, previous.id) : facts;
			this.update(withLink(previous, step, id), previous, null);
		}
		this.update(facts, known, previousId);
		this.joinParts(id);
		if (previous) {
			this.joinParts(previous.id);
		}
	}

	edit(id: string, { note, weight, commands }: RoomEdits): void {
		const room = this.saved.get(id);
		if (room) {
			const exits = room.exits.map(({ commands: before, ...exit }) => {
				const after = commands?.get(exit.direction) ?? before;
				return after?.length ? { ...exit, commands: after } : exit;
			});
			this.save({ ...room, note, weight, exits });
		}
	}

	/** Moves a room to the next free cell in a compass direction. The map never moves it again by itself. */
	move(id: string, direction: string): void {
		const room = this.saved.get(id);
		const step = DIRECTION_STEPS.get(direction);
		if (!room || !step) {
			return;
		}
		let moved: Room = { ...room, isPinned: true };
		while (!this.layout.isFree(room.area, moved)) {
			moved = { ...moved, x: moved.x + step.x, y: moved.y + step.y, z: moved.z + step.z };
		}
		this.layout.occupy(moved);
		this.layout.vacate(room);
		this.save(moved);
	}

	/** Exits that led to these rooms count as unexplored, until the rooms are visited again. */
	delete(rooms: readonly Pick<Room, "id">[]): void {
		for (const room of rooms.flatMap(({ id }) => this.saved.get(id) ?? [])) {
			this.layout.remove(room);
			this.routes.delete(room.id);
			this.saved.delete(room.id);
			this.characters -= charactersOf(room);
		}
		this.isFull = false;
		this.overview.invalidate();
		this.roomsDeleted.emit();
	}

	private layoutOver(saved: SavedMap<Room>): MapLayout {
		return new MapLayout({ find: id => saved.get(id), save: room => this.save(room) });
	}

	private update(facts: RoomFacts, known: Room | undefined, previousId: string | null): void {
		if (!isWellFormed(facts) || (known && saysTheSame(known, facts))) {
			return;
		}
		const characters = this.characters + charactersOf(facts) - (known ? charactersOf(known) : 0);
		if ((!known && this.saved.size >= MAX_ROOMS) || characters > MAX_MAP_CHARACTERS) {
			this.isFull = true;
			this.overview.invalidate();
			return;
		}
		this.characters = characters;
		const { id, name, area, exits } = facts;
		if (known?.area === area) {
			this.save({ ...known, name, exits });
			return;
		}
		if (known) {
			this.layout.remove(known);
		}
		const { x, y, z } = known && this.layout.isFree(area, known) ? known : this.layout.place(facts, previousId);
		const room: Room = known
			? { ...known, area, name, exits, x, y, z }
			: { id, profileId: this.profileId, area, name, exits, x, y, z, note: null, weight: MIN_WEIGHT };
		this.layout.occupy(room);
		this.save(room);
	}

	private joinParts(id: string): void {
		// The room is looked up again for each exit, because joining the previous exit may have moved it.
		for (const exit of this.saved.get(id)?.exits ?? []) {
			this.layout.join(this.saved.get(id)!, exit);
		}
	}

	private save(room: Room): void {
		this.routes.set(room);
		this.saved.set(room.id, room);
		this.overview.invalidate();
	}
}
