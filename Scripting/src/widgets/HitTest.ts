import type { Shape, WidgetSize } from "../types/Widget";
import { FULL_TURN, resolveShape, type ResolvedShape } from "./Geometry";

/** How far from a thin line a finger may land. */
const MIN_STROKE_REACH = 8;

/** A monospace character's width, as a share of the text size. */
const CHARACTER_WIDTH = 0.6;

/** The share of a text's width that lies left of its x, for each alignment. */
export const TEXT_ANCHORS = { left: 0, center: 0.5, right: 1 };

export interface Point {
	readonly x: number;
	readonly y: number;
}

/** Whether SVG path data encloses a point. The canvas library, which already parses paths, answers it. */
type PathTest = (d: string, point: Point) => boolean;

type Resolved<Name> = Extract<ResolvedShape, { shape: Name }>;

function strokeReach(shape: ResolvedShape): number {
	return Math.max(MIN_STROKE_REACH, shape.strokeWidth / 2);
}

function touchesLine(line: Resolved<"line">, { x, y }: Point): boolean {
	const dx = line.x2 - line.x1;
	const dy = line.y2 - line.y1;
	const along = Math.min(1, Math.max(0, ((x - line.x1) * dx + (y - line.y1) * dy) / (dx * dx + dy * dy || 1)));
	return Math.hypot(x - line.x1 - along * dx, y - line.y1 - along * dy) <= strokeReach(line);
}

function touchesArc(arc: Resolved<"arc">, { x, y }: Point): boolean {
	const bearing = Math.atan2(x - arc.x, arc.y - y) * FULL_TURN / (2 * Math.PI);
	const distance = Math.hypot(x - arc.x, y - arc.y);
	const withinSweep = (bearing - arc.from + 2 * FULL_TURN) % FULL_TURN <= arc.sweep;
	const inSlice = arc.fill !== null && distance <= arc.r;
	const onRim = arc.stroke !== null && Math.abs(distance - arc.r) <= strokeReach(arc);
	return withinSweep && (inSlice || onRim);
}

function touchesText(text: Resolved<"text">, { x, y }: Point): boolean {
	const width = text.text.length * text.size * CHARACTER_WIDTH;
	const left = text.x - width * TEXT_ANCHORS[text.align];
	return x >= left && x <= left + width && Math.abs(y - text.y) <= Math.max(MIN_STROKE_REACH, text.size / 2);
}

function touches(shape: ResolvedShape, point: Point, pathContains: PathTest): boolean {
	switch (shape.shape) {
		case "rect":
			return point.x >= shape.x && point.x <= shape.x + shape.w && point.y >= shape.y && point.y <= shape.y + shape.h;
		case "circle":
			return Math.hypot(point.x - shape.x, point.y - shape.y) <= shape.r;
		case "line":
			return touchesLine(shape, point);
		case "arc":
			return touchesArc(shape, point);
		case "path":
			return pathContains(shape.d, point);
		case "text":
			return touchesText(shape, point);
	}
}

/** The id of the topmost shape at a point, among those that have one. */
export function hitTest(shapes: readonly Shape[], size: WidgetSize, point: Point, pathContains: PathTest): string | null {
	for (let index = shapes.length - 1; index >= 0; index--) {
		const shape = shapes[index]!;
		if (shape.id !== undefined && touches(resolveShape(shape, size), point, pathContains)) {
			return shape.id;
		}
	}
	return null;
}
