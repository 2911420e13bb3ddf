import { describe, expect, it } from "vitest";
import type { Shape } from "../../src/types/Widget";
import { resolveShape } from "../../src/widgets/Geometry";
import { hitTest } from "../../src/widgets/HitTest";

const SIZE = { width: 200, height: 100 };

describe("resolveShape", () => {
	it.each<[Shape, object]>([
		[{ shape: "rect", x: "50%", y: "50%", w: "-25%", h: "10%", radius: "5%" }, { x: 50, y: 50, w: 50, h: 10, radius: 5, fill: "#e6e6e6", stroke: null }],
		[{ shape: "circle", x: 0, y: 0, r: -4, stroke: "rgba(255, 0, 0, 0.5)", opacity: 7 }, { r: 0, fill: null, stroke: "#ff000080", opacity: 1 }],
		[{ shape: "line", x1: "10%", y1: "10%", x2: 0, y2: 0, fill: "red" }, { x1: 20, y1: 10, fill: null, stroke: "#ff0000", strokeWidth: 1 }],
		[{ shape: "arc", x: 0, y: 0, r: "50%", from: 270, to: 90 }, { r: 50, from: 270, sweep: 180, fill: null, stroke: "#e6e6e6" }],
		[{ shape: "arc", x: 0, y: 0, r: 1, from: 0, to: 720 }, { sweep: 360 }],
		[{ shape: "text", x: 0, y: 0, text: "a" }, { size: 14, align: "left", bold: false }]
	])("resolves %j", (shape, expected) => {
		expect(resolveShape(shape, SIZE)).toMatchObject(expected);
	});
});

describe("hitTest", () => {
	const shapes: Shape[] = [
		{ shape: "rect", id: "left", x: 0, y: 0, w: "50%", h: "100%" },
		{ shape: "circle", id: "circle", x: 20, y: 20, r: 10 },
		{ shape: "line", id: "line", x1: 0, y1: 90, x2: 50, y2: 90 },
		{ shape: "arc", id: "rim", x: 150, y: 50, r: 40, from: 0, to: 90 },
		{ shape: "arc", id: "slice", x: 150, y: 50, r: 40, from: -90, to: 0, fill: "red" },
		{ shape: "text", id: "text", x: 200, y: 90, text: "abc", size: 10, align: "right" },
		{ shape: "path", id: "path", d: "M0 0" },
		{ shape: "rect", x: 0, y: 0, w: "100%", h: "100%" }
	];

	it.each([
		[20, 25, "circle"], [29, 29, "left"], [25, 95, "line"], [70, 90, "left"], [178, 22, "rim"], [155, 45, null], [178, 78, null],
		[140, 40, "slice"], [190, 92, "text"], [175, 92, null], [1, 1, "path"]
	])("finds at %d, %d: %s", (x, y, id) => {
		expect(hitTest(shapes, SIZE, { x, y }, (_d, point) => point.x === 1)).toBe(id);
	});
});
