import type { RoomReport } from "@mud-client/protocol/types/GameData";
import type { SavedMap } from "../storage/SavedMap";
import type { Room } from "../types/Records";
import { Live } from "../utils/Live";
import { anchorsOf } from "./Anchors";
import { AreaGrid, ISLAND_GAP, type Cell } from "./AreaGrid";
import { MAX_EXITS, MAX_FIELD_LENGTH, MAX_MAP_CHARACTERS, MAX_ROOMS, MIN_WEIGHT } from "./Limits";
import { RouteFinder, type RouteStep } from "./RouteFinder";

/** What the server says of a room. The rest is the map's or the player's. */
type RoomFacts = Pick<Room, "id" | "name" | "area" | "exits">;

export interface MapOverview {
	/** In no order. A game that names no areas has one, called "". */
	readonly areas: readonly string[];

	/** Whether a room was left out because the map is at its limit. */
	readonly isFull: boolean;
}

/** What an exit is counted as beyond its text, so that many short ones can't outgrow the limit. */
const EXIT_CHARACTERS = 16;

function charactersOf({ id, name, area, exits }: RoomFacts): number {
	return exits.reduce((total, exit) => total + EXIT_CHARACTERS + exit.direction.length + (exit.toRoomId?.length ?? 0), id.length + name.length + area.length);
}

function isWellFormed({ id, name, area, exits }: RoomFacts): boolean {
	return exits.length <= MAX_EXITS
		&& Math.max(id.length, name.length, area.length) <= MAX_FIELD_LENGTH
		&& exits.every(exit => Math.max(exit.direction.length, exit.toRoomId?.length ?? 0) <= MAX_FIELD_LENGTH);
}

function saysTheSame(a: RoomFacts, b: RoomFacts): boolean {
	return a.name === b.name && a.area === b.area && a.exits.length === b.exits.length
		&& a.exits.every((exit, index) => exit.direction === b.exits[index]!.direction && exit.toRoomId === b.exits[index]!.toRoomId);
}

/** One profile's rooms, shared by its sessions. No two rooms of an area are in one cell. */
export class GameMap {
	/** A new object after every change to any room. */
	readonly overview = new Live<MapOverview>(() => ({ areas: [...this.grids.keys()], isFull: this.isFull }));

	private readonly grids = new Map<string, AreaGrid>();

	private readonly routes = new RouteFinder();

	private eastEdge = -ISLAND_GAP;

	private characters = 0;

	private isFull = false;

	constructor(private readonly profileId: string, private readonly saved: SavedMap<Room>) {
		for (const room of saved.values()) {
			this.index(room);
			this.routes.set(room);
		}
	}

	room(id: string): Room | undefined {
		return this.saved.get(id);
	}

	rooms(): Room[] {
		return [...this.saved.values()];
	}

	roomsIn(area: string): Room[] {
		return Array.from(this.grids.get(area)?.roomIds() ?? [], id => this.saved.get(id)!);
	}

	route(fromId: string, toId: string): RouteStep[] | null {
		return this.routes.find(fromId, toId);
	}

	/** Adds or updates a room. What a report leaves out stays as it was, and a malformed report changes nothing. */
	record(report: RoomReport, previousId: string | null): void {
		if (report.id === null) {
			return;
		}
		const known = this.saved.get(report.id);
		const facts: RoomFacts = {
			id: report.id,
			name: report.name || (known?.name ?? ""),
			area: report.area || (known?.area ?? ""),
			exits: report.omitsExits && known ? known.exits : report.exits
		};
		if (!isWellFormed(facts) || (known && saysTheSame(known, facts))) {
			return;
		}
		if ((!known && this.saved.size >= MAX_ROOMS) || this.characters + charactersOf(facts) - (known ? charactersOf(known) : 0) > MAX_MAP_CHARACTERS) {
			this.isFull = true;
			this.overview.invalidate();
			return;
		}
		if (known) {
			this.unindex(known);
		}
		const { x, y, z } = known && this.isFree(facts.area, known) ? known : this.place(facts, previousId);
		const { id, name, area, exits } = facts;
		const room: Room = { id, profileId: this.profileId, area, name, exits, x, y, z, note: known?.note ?? null, weight: known?.weight ?? MIN_WEIGHT };
		this.index(room);
		this.save(room);
	}

	annotate(id: string, { note, weight }: Pick<Room, "note" | "weight">): void {
		const room = this.saved.get(id);
		if (room) {
			this.save({ ...room, note, weight });
		}
	}

	private save(room: Room): void {
		this.routes.set(room);
		this.saved.set(room.id, room);
		this.overview.invalidate();
	}

	private isFree(area: string, cell: Cell): boolean {
		return this.grids.get(area)?.isFree(cell) ?? true;
	}

	private place(facts: RoomFacts, previousId: string | null): Cell {
		const find = (id: string | null): Room | undefined => id === null || id === facts.id ? undefined : this.saved.get(id);
		const anchors = anchorsOf(facts, find(previousId), find);
		const [best] = anchors;
		const grid = this.grids.get(facts.area);
		if (!grid) {
			return best?.cell ?? { x: this.eastEdge + ISLAND_GAP, y: 0, z: 0 };
		}
		return best ? anchors.find(anchor => grid.isFree(anchor.cell))?.cell ?? grid.offset(best.cell, best.step) : grid.island(0);
	}

	private index(room: Room): void {
		const grid = this.grids.get(room.area) ?? new AreaGrid();
		this.grids.set(room.area, grid);
		grid.occupy(room, room.id);
		this.eastEdge = Math.max(this.eastEdge, room.x);
		this.characters += charactersOf(room);
	}

	private unindex(room: Room): void {
		const grid = this.grids.get(room.area)!;
		grid.vacate(room);
		if (grid.size === 0) {
			this.grids.delete(room.area);
		}
		this.characters -= charactersOf(room);
	}
}
