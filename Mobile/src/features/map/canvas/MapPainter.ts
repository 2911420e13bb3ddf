import type { Room } from "@mud-client/engine/storage";
import type { Point } from "@mud-client/scripting/widgets/HitTest";
import { PaintStyle, type SkCanvas, type SkFont, Skia, type SkPaint, type SkTypeface, StrokeCap } from "@shopify/react-native-skia";
import type { Colours } from "@/theme/Colours";
import { MONO_METRICS } from "@/theme/Tokens";
import { distanceBetween } from "../Distance";
import { roomName } from "../Names";
import { wrapLabel } from "./Label";
import type { Link } from "./Links";
import type { Drawing } from "./Tiles";

export interface MapLook {
	readonly cellSize: number;
	readonly labels: boolean;
	readonly colours: Colours;
	readonly typeface: SkTypeface;
}

/** Room names are left out below the first cell size, and marks and outlines below the second, because they would be too small to read. */
const LABELS_FROM = 56;
const DETAIL_FROM = 24;

/** Half a room's width and height, in cells. */
const LABELLED_ROOM = { x: 0.42, y: 0.29 };
const PLAIN_ROOM = { x: 0.25, y: 0.25 };

const LABEL_LINES = 3;
const LABEL_LINE_SPACING = 1.25;

/**
 * Draws rooms and links with the origin at cell (0, 0).
 * A painter is used once, because it frees its Skia objects, which live outside the JavaScript heap, when it finishes.
 */
export class MapPainter {
	private readonly paints = new Map<string, SkPaint>();

	private readonly font: SkFont | null;

	private readonly half: Point;

	private readonly markSize: number;

	constructor(private readonly canvas: SkCanvas, private readonly look: MapLook) {
		const { cellSize, labels, typeface } = look;
		this.font = labels && cellSize >= LABELS_FROM ? Skia.Font(typeface, Math.min(14, Math.max(8, Math.round(cellSize / 8.8)))) : null;
		this.font?.setLinearMetrics(true);
		const half = this.font ? LABELLED_ROOM : PLAIN_ROOM;
		this.half = { x: Math.round(half.x * cellSize), y: Math.round(half.y * cellSize) };
		this.markSize = Math.min(6, cellSize / 14 + 1);
	}

	* paint({ rooms, links }: Drawing, hereId: string | null): Generator<void, void> {
		try {
			links.forEach(link => this.drawLink(link));
			for (const room of rooms) {
				this.drawRoom(room, room.id === hereId);
				yield;
			}
		}
		finally {
			this.paints.forEach(paint => paint.dispose());
			this.font?.dispose();
		}
	}

	private pen(colour: keyof Colours, strokeWidth = 0): SkPaint {
		let paint = this.paints.get(colour + strokeWidth);
		if (!paint) {
			paint = Skia.Paint();
			paint.setColor(Skia.Color(this.look.colours[colour]));
			paint.setStyle(strokeWidth > 0 ? PaintStyle.Stroke : PaintStyle.Fill);
			paint.setStrokeWidth(strokeWidth);
			paint.setStrokeCap(StrokeCap.Square);
			this.paints.set(colour + strokeWidth, paint);
		}
		return paint;
	}

	private toPoints(cell: Point): Point {
		return { x: cell.x * this.look.cellSize, y: cell.y * this.look.cellSize };
	}

	private drawLink(link: Link): void {
		const from = this.toPoints(link.from);
		const to = this.toPoints(link.to);
		const pen = this.pen(link.kind === "stub" ? "outline" : "muted", 2);
		this.canvas.drawLine(from.x, from.y, to.x, to.y, pen);
		if (link.kind === "oneWay" && this.look.cellSize >= DETAIL_FROM) {
			const length = distanceBetween(from, to);
			const heading = { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
			const toEdge = Math.min(this.half.x / Math.abs(heading.x), this.half.y / Math.abs(heading.y)) + 2;
			this.drawChevron({ x: to.x - heading.x * toEdge, y: to.y - heading.y * toEdge }, heading, pen);
		}
	}

	private drawChevron(tip: Point, heading: Point, pen: SkPaint): void {
		const { canvas, markSize } = this;
		for (const side of [-1, 1]) {
			canvas.drawLine(tip.x, tip.y, tip.x - (heading.x + heading.y * side) * markSize, tip.y - (heading.y - heading.x * side) * markSize, pen);
		}
	}

	private drawRoom(room: Room, isHere: boolean): void {
		const { canvas, half, look } = this;
		const centre = this.toPoints(room);
		const rect = { x: centre.x - half.x, y: centre.y - half.y, width: 2 * half.x, height: 2 * half.y };
		if (look.cellSize < DETAIL_FROM) {
			canvas.drawRect(rect, this.pen(isHere ? "accent" : "outline"));
		}
		else {
			const box = { rect, rx: this.markSize, ry: this.markSize };
			canvas.drawRRect(box, this.pen(isHere ? "accent" : "dialog"));
			canvas.drawRRect(box, isHere ? this.pen("text", 2) : this.pen("outline", 1));
			this.drawMarks(room, centre);
			this.drawLabel(roomName(room), centre, this.pen(isHere ? "onFill" : "text"));
		}
	}

	/** A dot on the top left corner for a note, and chevrons above and below the right side for up and down. */
	private drawMarks(room: Room, centre: Point): void {
		const { half, markSize } = this;
		if (room.note) {
			this.canvas.drawCircle(centre.x - half.x + 1, centre.y - half.y + 1, markSize * 0.75, this.pen("warning"));
		}
		for (const { direction } of room.exits) {
			if (direction === "up" || direction === "down") {
				const y = direction === "up" ? -1 : 1;
				this.drawChevron({ x: centre.x + half.x - markSize - 1, y: centre.y + y * (half.y + markSize + 3) }, { x: 0, y }, this.pen("success", 2));
			}
		}
	}

	private drawLabel(name: string, centre: Point, pen: SkPaint): void {
		if (!this.font) {
			return;
		}
		const size = this.font.getSize();
		const advance = size * MONO_METRICS.advance;
		const lines = wrapLabel(name, Math.floor((2 * this.half.x - 8) / advance), LABEL_LINES);
		for (const [index, line] of lines.entries()) {
			const y = centre.y + ((index - (lines.length - 1) / 2) * LABEL_LINE_SPACING + MONO_METRICS.baselineDrop) * size;
			this.canvas.drawText(line, centre.x - line.length * advance / 2, y, pen, this.font);
		}
	}
}
