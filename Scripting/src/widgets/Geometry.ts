import type { Length, Shape, WidgetSize } from "../types/Widget";
import { toHexWithAlpha } from "../utils/Colour";

const DEFAULT_COLOUR = "#e6e6e6";
const DEFAULT_TEXT_SIZE = 14;
const DEFAULT_STROKE_WIDTH = 1;
const MAX_DETAILED_STROKE = 64;

export const FULL_TURN = 360;

/** Colours are `#rrggbb` or `#rrggbbaa`, and null where nothing is painted. */
interface Paint {
	readonly fill: string | null;
	readonly stroke: string | null;
	readonly strokeWidth: number;
	readonly opacity: number;
	readonly id: string | null;
}

type Outline
	= | { readonly shape: "rect"; readonly x: number; readonly y: number; readonly w: number; readonly h: number; readonly radius: number }
		| { readonly shape: "circle"; readonly x: number; readonly y: number; readonly r: number }
		| { readonly shape: "line"; readonly x1: number; readonly y1: number; readonly x2: number; readonly y2: number }

		/** It starts `from` degrees clockwise from the top, and turns clockwise by `sweep`, at most 360. Its fill is a pie slice. */
		| { readonly shape: "arc"; readonly x: number; readonly y: number; readonly r: number; readonly from: number; readonly sweep: number }
		| { readonly shape: "path"; readonly d: string }
		| {
			readonly shape: "text";
			readonly x: number;
			readonly y: number;
			readonly text: string;
			readonly size: number;
			readonly align: "left" | "center" | "right";
			readonly bold: boolean;
		};

/** A shape in points, with every default filled in and no negative size. */
export type ResolvedShape = Paint & Outline;

function points(length: Length, whole: number): number {
	return typeof length === "number" ? length : parseFloat(length) / 100 * whole;
}

function resolveOutline(shape: Shape, { width, height }: WidgetSize): Outline {
	const extent = (length: Length): number => Math.max(0, points(length, Math.min(width, height)));
	if (shape.shape === "path") {
		return { shape: "path", d: shape.d };
	}
	if (shape.shape === "line") {
		return { shape: "line", x1: points(shape.x1, width), y1: points(shape.y1, height), x2: points(shape.x2, width), y2: points(shape.y2, height) };
	}
	const x = points(shape.x, width);
	const y = points(shape.y, height);
	switch (shape.shape) {
		case "rect": {
			const w = points(shape.w, width);
			const h = points(shape.h, height);
			return { shape: "rect", x: Math.min(x, x + w), y: Math.min(y, y + h), w: Math.abs(w), h: Math.abs(h), radius: extent(shape.radius ?? 0) };
		}
		case "circle":
			return { shape: "circle", x, y, r: extent(shape.r) };
		case "arc": {
			const turn = shape.to - shape.from;
			const sweep = turn >= 0 ? Math.min(turn, FULL_TURN) : FULL_TURN + turn % FULL_TURN;
			return { shape: "arc", x, y, r: extent(shape.r), from: shape.from % FULL_TURN, sweep };
		}
		case "text":
			return { shape: "text", x, y, text: shape.text, size: extent(shape.size ?? DEFAULT_TEXT_SIZE), align: shape.align ?? "left", bold: shape.bold ?? false };
	}
}

/** A shape with no colour gets a default, so that it is visible. A line has no inside, so its fill is used as its stroke. */
function resolveColours({ shape, fill, stroke }: Shape): Pick<Paint, "fill" | "stroke"> {
	const fillHex = fill === undefined ? null : toHexWithAlpha(fill);
	const strokeHex = stroke === undefined ? null : toHexWithAlpha(stroke);
	const fallback = fill === undefined && stroke === undefined ? DEFAULT_COLOUR : null;
	switch (shape) {
		case "line":
			return { fill: null, stroke: strokeHex ?? fillHex ?? fallback };
		case "arc":
			return { fill: fillHex, stroke: strokeHex ?? fallback };
		default:
			return { fill: fillHex ?? fallback, stroke: strokeHex };
	}
}

/**
 * Text and paths have a limit on stroke width.
 * Each letter or segment is stroked separately, and with a wide stroke each would cover the whole canvas.
 */
function widestStroke({ shape }: Shape): number {
	return shape === "text" || shape === "path" ? MAX_DETAILED_STROKE : Infinity;
}

/** Percentages are of the width along x, of the height along y, and of the shorter side for radii, strokes and text sizes. */
export function resolveShape(shape: Shape, size: WidgetSize): ResolvedShape {
	return Object.assign(resolveOutline(shape, size), resolveColours(shape), {
		strokeWidth: Math.min(widestStroke(shape), Math.max(0, points(shape.strokeWidth ?? DEFAULT_STROKE_WIDTH, Math.min(size.width, size.height)))),
		opacity: Math.min(1, Math.max(0, shape.opacity ?? 1)),
		id: shape.id ?? null
	});
}
