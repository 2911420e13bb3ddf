import { FULL_TURN, type ResolvedShape } from "@mud-client/scripting/widgets/Geometry";
import { type Point, TEXT_ANCHORS } from "@mud-client/scripting/widgets/HitTest";
import { PaintStyle, type SkCanvas, Skia, type SkPaint, type SkPath, StrokeJoin } from "@shopify/react-native-skia";
import { Platform } from "react-native";
import type { Typefaces } from "@/components/canvas/Typefaces";
import { MONO_METRICS } from "@/theme/Tokens";

/** Skia's angles start at three o'clock, and a widget's at the top. */
const TOP_ANGLE = -90;

/** Parses a path, runs `work` on it and frees it, because Skia's objects live outside the JavaScript heap. Returns undefined for invalid path data. */
function withPath<Result>(d: string, work: (path: SkPath) => Result): Result | undefined {
	let path: SkPath | null = null;
	try {
		path = Skia.Path.MakeFromSVGString(d);
	}
	catch {
		// For invalid data, Skia throws on a phone and returns null in a browser.
	}
	const result = path ? work(path) : undefined;
	path?.dispose();
	return result;
}

export function pathContains(d: string, { x, y }: Point): boolean {
	return withPath(d, path => path.contains(x, y)) ?? false;
}

function drawText(canvas: SkCanvas, shape: Extract<ResolvedShape, { shape: "text" }>, paint: SkPaint, typefaces: Typefaces): void {
	const font = Skia.Font(shape.bold ? typefaces.bold : typefaces.regular, shape.size);
	font.setLinearMetrics(true);
	// Subpixel positioning evens out letters on a low-density screen. On phones the binding throws, and their screens don't need it.
	if (Platform.OS === "web") {
		font.setSubpixel(true);
	}
	const shift = shape.align === "left" ? 0 : font.getTextWidth(shape.text) * TEXT_ANCHORS[shape.align];
	canvas.drawText(shape.text, shape.x - shift, shape.y + shape.size * MONO_METRICS.baselineDrop, paint, font);
	font.dispose();
}

function drawShape(canvas: SkCanvas, shape: ResolvedShape, paint: SkPaint, style: PaintStyle, typefaces: Typefaces): void {
	switch (shape.shape) {
		case "rect":
			canvas.drawRRect({ rect: { x: shape.x, y: shape.y, width: shape.w, height: shape.h }, rx: shape.radius, ry: shape.radius }, paint);
			break;
		case "circle":
			canvas.drawCircle(shape.x, shape.y, shape.r, paint);
			break;
		case "line":
			canvas.drawLine(shape.x1, shape.y1, shape.x2, shape.y2, paint);
			break;
		case "arc": {
			const oval = { x: shape.x - shape.r, y: shape.y - shape.r, width: 2 * shape.r, height: 2 * shape.r };
			canvas.drawArc(oval, TOP_ANGLE + shape.from, shape.sweep, style === PaintStyle.Fill && shape.sweep < FULL_TURN, paint);
			break;
		}
		case "path":
			withPath(shape.d, path => canvas.drawPath(path, paint));
			break;
		case "text":
			if (shape.text !== "") {
				drawText(canvas, shape, paint, typefaces);
			}
			break;
	}
}

/** Draws shapes in order, each filled and then stroked, and can be paused between them. */
export function* paintShapes(canvas: SkCanvas, shapes: Iterable<ResolvedShape>, typefaces: Typefaces): Generator<void, void> {
	const fill = Skia.Paint();
	const stroke = Skia.Paint();
	stroke.setStyle(PaintStyle.Stroke);
	stroke.setStrokeJoin(StrokeJoin.Round);

	function coloured(paint: SkPaint, hex: string, opacity: number): SkPaint {
		const colour = Skia.Color(hex);
		colour[3]! *= opacity;
		paint.setColor(colour);
		return paint;
	}

	try {
		for (const shape of shapes) {
			if (shape.fill !== null) {
				drawShape(canvas, shape, coloured(fill, shape.fill, shape.opacity), PaintStyle.Fill, typefaces);
			}
			// A stroke of width 0 is skipped, because Skia would draw it as a hairline.
			if (shape.stroke !== null && shape.strokeWidth > 0) {
				stroke.setStrokeWidth(shape.strokeWidth);
				drawShape(canvas, shape, coloured(stroke, shape.stroke, shape.opacity), PaintStyle.Stroke, typefaces);
			}
			yield;
		}
	}
	finally {
		fill.dispose();
		stroke.dispose();
	}
}
