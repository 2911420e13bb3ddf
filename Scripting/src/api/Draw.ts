import type { Arguments } from "../arguments/Arguments";
import { aTable, aText, Complaint } from "../arguments/Checks";
import { readShape } from "../arguments/Shapes";
import { MEMORY_COSTS, STEP_COSTS } from "../plugin/Costs";
import { LimitError } from "../sandbox/Errors";
import { LIMITS } from "../sandbox/Limits";
import type { Sandbox } from "../sandbox/Sandbox";
import type { LuaValue } from "../sandbox/values/Values";
import type { Work } from "../sandbox/vm/Resumable";
import type { Shape } from "../types/Widget";
import { shorten } from "../utils/Shorten";
import { boundPicture } from "../widgets/PictureBounds";
import type { Method } from "./Call";

export const DRAW_OPTIONS = { label: aText };

const SHAPES_BETWEEN_PAUSES = 32;

/** Reads the list of shapes, in order. Nil and false are skipped, so that a picture can contain `cond and shape`. */
function readList(args: Arguments): [number, LuaValue][] {
	const entries = args.required(1, aTable).entries().filter(entry => entry[1] !== false);
	if (entries.length > LIMITS.shapes) {
		throw new LimitError(`shape limit passed: more than ${LIMITS.shapes} shapes in a picture`);
	}
	if (!entries.every(entry => typeof entry[0] === "number")) {
		throw args.error(1, "a list of shapes expected, as in { { shape = ... } }");
	}
	const items = entries as [number, LuaValue][];
	return items.every((item, index) => item[0] === index + 1) ? items : items.sort((a, b) => a[0] - b[0]);
}

function* readShapes(args: Arguments, sandbox: Sandbox): Work<Shape[]> {
	const items = readList(args);
	const shapes: Shape[] = [];
	for (let index = 0; index < items.length; index++) {
		sandbox.spend(STEP_COSTS.shape);
		const shape = readShape(items[index]![1], sandbox);
		if (shape instanceof Complaint) {
			throw args.error(1, `shape ${items[index]![0]}: ${shape.reason}`);
		}
		if (shape) {
			shapes.push(shape);
		}
		if (index % SHAPES_BETWEEN_PAUSES === SHAPES_BETWEEN_PAUSES - 1) {
			yield;
		}
	}
	return shapes;
}

function bytesOf(shape: Shape): number {
	const text = shape.shape === "path" ? shape.d : shape.shape === "text" ? shape.text : "";
	return MEMORY_COSTS.shape + (text.length + (shape.id?.length ?? 0)) * MEMORY_COSTS.character;
}

export const draw: Method = function* (widget, args, { sandbox }) {
	const shapes = yield* readShapes(args, sandbox);
	const { label } = args.options(2, DRAW_OPTIONS);
	const spoken = label === undefined ? null : shorten(label);
	const bytes = shapes.reduce((sum, shape) => sum + bytesOf(shape), 0);
	widget.show(() => ({ kind: "canvas", shapes: boundPicture(shapes, message => widget.notes.add(message)), label: spoken }), bytes);
};
