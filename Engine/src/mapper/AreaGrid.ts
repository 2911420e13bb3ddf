import type { Step } from "@mud-client/protocol/dialect/Directions";

export interface Cell {
	readonly x: number;
	readonly y: number;
	readonly z: number;
}

/** A room with no mapped neighbour is an island. Islands go east of the other rooms, this many cells apart, in columns. */
export const ISLAND_GAP = 3;
const ISLANDS_PER_COLUMN = 32;

const OFFSET_RADIUS = 3;
const SPAN = Array.from({ length: OFFSET_RADIUS * 2 + 1 }, (_unused, index) => index - OFFSET_RADIUS);
const NEAREST_FIRST = SPAN.flatMap(y => SPAN.map(x => ({ x, y }))).sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y) || b.x - a.x);

const keyOf = (cell: Cell): string => `${cell.x} ${cell.y} ${cell.z}`;

/** Which room is in each cell of one area. Finding a free cell looks at a fixed number of cells, however many rooms there are. */
export class AreaGrid {
	/** The largest x that any room in this area has had. */
	eastEdge = -Infinity;

	private readonly roomIdsByCell = new Map<string, string>();

	private lastIsland: Cell | null = null;

	get size(): number {
		return this.roomIdsByCell.size;
	}

	roomIds(): IterableIterator<string> {
		return this.roomIdsByCell.values();
	}

	/** The ids of the rooms within `cells` of the centre on its level, row by row. */
	around(centre: Cell, cells: number): string[] {
		const ids: string[] = [];
		for (let y = centre.y - cells; y <= centre.y + cells; y++) {
			for (let x = centre.x - cells; x <= centre.x + cells; x++) {
				const id = this.roomIdAt({ x, y, z: centre.z });
				if (id !== undefined) {
					ids.push(id);
				}
			}
		}
		return ids;
	}

	roomIdAt(cell: Cell): string | undefined {
		return this.roomIdsByCell.get(keyOf(cell));
	}

	isFree(cell: Cell): boolean {
		return !this.roomIdsByCell.has(keyOf(cell));
	}

	occupy(cell: Cell, roomId: string): void {
		this.roomIdsByCell.set(keyOf(cell), roomId);
		this.eastEdge = Math.max(this.eastEdge, cell.x);
	}

	vacate(cell: Cell): void {
		this.roomIdsByCell.delete(keyOf(cell));
	}

	/**
	 * Finds a free cell near the `taken` cell that `step` led to.
	 * The cell is never straight ahead, because the exit's line would then seem to end at the taken cell.
	 */
	offset(taken: Cell, step: Step): Cell {
		const isLevel = step.x !== 0 || step.y !== 0;
		for (const { x, y } of NEAREST_FIRST) {
			const cell = { x: taken.x + x, y: taken.y + y, z: taken.z };
			const suits = !isLevel || (x * step.y !== y * step.x && x * step.x + y * step.y >= 0);
			if (suits && this.isFree(cell)) {
				return cell;
			}
		}
		return this.island(taken.z);
	}

	/** Finds a free cell away from the area's other rooms. The area must have at least one room. */
	island(z: number): Cell {
		const below = this.lastIsland && { x: this.lastIsland.x, y: this.lastIsland.y + ISLAND_GAP, z };
		const fits = below && below.x === this.eastEdge && below.y < ISLANDS_PER_COLUMN * ISLAND_GAP && this.isFree(below);
		this.lastIsland = fits ? below : { x: this.eastEdge + ISLAND_GAP, y: 0, z };
		return this.lastIsland;
	}
}
