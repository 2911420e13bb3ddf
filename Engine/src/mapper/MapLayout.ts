import { DIRECTION_STEPS } from "@mud-client/protocol/dialect/Directions";
import type { Exit, Room } from "../types/Records";
import { type Anchor, anchorsOf, NO_STEP } from "./Anchors";
import { AreaGrid, type Cell, ISLAND_GAP } from "./AreaGrid";
import { MAX_ROOMS_MOVED_ASIDE } from "./Limits";
import { type Part, Parts } from "./Parts";
import type { RoomFacts } from "./RoomFacts";

interface RoomStore {
	find(id: string): Room | undefined;

	/** Saves a room that the layout has moved. */
	save(room: Room): void;
}

const shifted = (room: Room, by: Cell): Room => ({ ...room, x: room.x + by.x, y: room.y + by.y, z: room.z + by.z });

/** Decides where rooms go on the map. Two rooms of one area never share a cell. */
export class MapLayout {
	private readonly grids = new Map<string, AreaGrid>();

	private readonly parts = new Parts();

	private eastEdge = -ISLAND_GAP;

	constructor(private readonly rooms: RoomStore) {}

	areas(): string[] {
		return [...this.grids.keys()];
	}

	grid(area: string): AreaGrid | undefined {
		return this.grids.get(area);
	}

	isFree(area: string, cell: Cell): boolean {
		return this.grids.get(area)?.isFree(cell) ?? true;
	}

	/** Adds a stored room, keeping its saved position. */
	restore(room: Room): void {
		this.occupy(room);
		for (const exit of room.exits) {
			const neighbour = this.neighbourBy(room, exit);
			if (neighbour) {
				this.parts.join(neighbour.id, room.id);
			}
		}
	}

	occupy(room: Room): void {
		const grid = this.grids.get(room.area) ?? new AreaGrid();
		this.grids.set(room.area, grid);
		grid.occupy(room, room.id);
		this.eastEdge = Math.max(this.eastEdge, room.x);
	}

	vacate(room: Room): void {
		const grid = this.grids.get(room.area)!;
		grid.vacate(room);
		if (grid.size === 0) {
			this.grids.delete(room.area);
		}
	}

	/** Removes a room that was deleted or has changed its area. */
	remove(room: Room): void {
		this.vacate(room);
		this.parts.forget(room.id);
	}

	/** Chooses the cell of a room that is new to its area. */
	place(facts: RoomFacts, previousId: string | null): Cell {
		const find = (id: string | null): Room | undefined => id === null || id === facts.id ? undefined : this.rooms.find(id);
		let anchors = anchorsOf(facts, find(previousId), find);
		const grid = this.grids.get(facts.area);
		if (!grid || !anchors[0]) {
			return anchors[0]?.cell ?? grid?.island(0) ?? { x: this.eastEdge + ISLAND_GAP, y: 0, z: 0 };
		}
		const growsPart = (anchor: Anchor): boolean => anchor.step !== NO_STEP && anchor.neighbour.area === facts.area;
		if (growsPart(anchors[0]) && this.separate(anchors[0].neighbour.id, grid.roomIdAt(anchors[0].cell))) {
			anchors = anchorsOf(facts, find(previousId), find);
		}
		const free = anchors.find(anchor => grid.isFree(anchor.cell));
		const anchor = free ?? anchors[0]!;
		if (growsPart(anchor)) {
			this.parts.join(anchor.neighbour.id, facts.id);
		}
		return free?.cell ?? grid.offset(anchor.cell, anchor.step);
	}

	/** If the exit is the first to join two parts, moves the smaller part into place. */
	join(from: Room, exit: Exit): void {
		const to = this.neighbourBy(from, exit);
		if (!to || this.parts.of(from.id) === this.parts.of(to.id)) {
			return;
		}
		const step = DIRECTION_STEPS.get(exit.direction)!;
		const gap = { x: to.x - from.x - step.x, y: to.y - from.y - step.y, z: to.z - from.z - step.z };
		const moving = (gap.x !== 0 || gap.y !== 0 || gap.z !== 0) && this.partToMove(from.id, to.id);
		if (moving) {
			const [staying, by] = moving.has(from.id) ? [to, gap] : [from, { x: -gap.x, y: -gap.y, z: -gap.z }];
			this.makeWay(moving, by, this.parts.of(staying.id));
			this.shift(moving, by);
		}
		this.parts.join(from.id, to.id);
	}

	/** The room that a compass exit leads to, if it is in the same area. */
	private neighbourBy(room: Room, { direction, toRoomId }: Exit): Room | undefined {
		const neighbour = toRoomId !== null && DIRECTION_STEPS.has(direction) ? this.rooms.find(toRoomId) : undefined;
		return neighbour?.area === room.area ? neighbour : undefined;
	}

	private roomsOf(part: Part): Room[] {
		return Array.from(part, id => this.rooms.find(id)!);
	}

	/** A part stays where it is if the player has placed one of its rooms. */
	private isMovable(part: Part): boolean {
		return !this.roomsOf(part).some(room => room.isPinned);
	}

	private partToMove(firstId: string, secondId: string): Part | undefined {
		return [this.parts.of(firstId), this.parts.of(secondId)].sort((a, b) => a.size - b.size).find(part => this.isMovable(part));
	}

	/** Moves the smaller part away when two unconnected parts grow into each other, which would distort both. Returns whether a part moved. */
	private separate(roomId: string, blockerId: string | undefined): boolean {
		const part = blockerId !== undefined && this.parts.of(roomId) !== this.parts.of(blockerId) && this.partToMove(roomId, blockerId);
		if (part) {
			this.moveAway(part, 0);
		}
		return Boolean(part);
	}

	/** Moves other parts off the cells that `moving` is about to take. A very large part stays where it is, so that one room report stays cheap. */
	private makeWay(moving: Part, by: Cell, staying: Part): void {
		const rooms = this.roomsOf(moving);
		const grid = this.grids.get(rooms[0]!.area)!;
		const blockers = new Set(rooms.flatMap(room => grid.roomIdAt(shifted(room, by)) ?? []).map(id => this.parts.of(id)));
		for (const part of blockers) {
			if (part !== moving && part !== staying && part.size <= moving.size + MAX_ROOMS_MOVED_ASIDE && this.isMovable(part)) {
				this.moveAway(part, Math.max(0, by.x));
			}
		}
	}

	/** Moves a part east of its area. The gap is as wide as the part, so a part that keeps growing needs moving less and less often. */
	private moveAway(part: Part, extraGap: number): void {
		const rooms = this.roomsOf(part);
		const west = rooms.reduce((least, room) => Math.min(least, room.x), Infinity);
		const east = rooms.reduce((most, room) => Math.max(most, room.x), -Infinity);
		const newWest = this.grids.get(rooms[0]!.area)!.eastEdge + ISLAND_GAP + extraGap + east - west;
		this.shift(part, { x: newWest - west, y: 0, z: 0 });
	}

	/** Moves every room of a part. Rooms whose new cell is free are placed first, so that a displaced room can't take their cells. */
	private shift(part: Part, by: Cell): void {
		const rooms = this.roomsOf(part);
		const grid = this.grids.get(rooms[0]!.area)!;
		rooms.forEach(room => grid.vacate(room));
		const moved = rooms.map(room => shifted(room, by));
		for (const room of [...moved.filter(each => grid.isFree(each)), ...moved.filter(each => !grid.isFree(each))]) {
			const placed = grid.isFree(room) ? room : { ...room, ...grid.offset(room, NO_STEP) };
			this.occupy(placed);
			this.rooms.save(placed);
		}
	}
}
