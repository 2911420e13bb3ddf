import type { Room } from "@mud-client/engine/storage";
import type { Point } from "@mud-client/scripting/widgets/HitTest";
import type { Link } from "./Links";

/** The map is painted in square tiles of this many points. Panning only moves the tiles, so it repaints very little. */
export const TILE_SIZE = 256;

export interface Drawing {
	readonly rooms: readonly Room[];
	readonly links: readonly Link[];
}

export function isSameDrawing(a: Drawing, b: Drawing): boolean {
	const isSamePoint = (p: Point, q: Point): boolean => p.x === q.x && p.y === q.y;
	const isSameLink = (p: Link, q: Link): boolean => p.kind === q.kind && isSamePoint(p.from, q.from) && isSamePoint(p.to, q.to);
	return a.rooms.length === b.rooms.length && a.rooms.every((room, index) => room === b.rooms[index])
		&& a.links.length === b.links.length && a.links.every((link, index) => isSameLink(link, b.links[index]!));
}

/** The rooms and links that overlap one tile, when a cell is `cellSize` points wide. */
export function drawingIn({ rooms, links }: Drawing, column: number, row: number, cellSize: number): Drawing {
	const cells = TILE_SIZE / cellSize;
	const [left, right, top, bottom] = [column * cells - 0.5, (column + 1) * cells + 0.5, row * cells - 0.5, (row + 1) * cells + 0.5];
	const touches = (a: Point, b: Point): boolean => (a.x >= left || b.x >= left) && (a.x <= right || b.x <= right)
		&& (a.y >= top || b.y >= top) && (a.y <= bottom || b.y <= bottom);
	return { rooms: rooms.filter(room => touches(room, room)), links: links.filter(link => touches(link.from, link.to)) };
}
