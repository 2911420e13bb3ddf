import type { WidgetGesture } from "@mud-client/scripting/types/PluginFailure";
import { SWIPE_DIRECTIONS, type Widget } from "@mud-client/scripting/types/Widget";
import { resolveShape } from "@mud-client/scripting/widgets/Geometry";
import type { Point } from "@mud-client/scripting/widgets/HitTest";
import { unmeasuredSize } from "@mud-client/scripting/widgets/WidgetModel";

/** A widget's id, in quotes or as one word, and then the target's. */
const IDS = /^(?:"((?:[^"\\]|\\.)+)"(?!\S)|(\S+))\s*(.*)$/;
const DIRECTED = /^(\S+)\s+(.*)$/;
const NEEDS_QUOTES = /^"|\s/;

function readIds(text: string): Pick<WidgetGesture, "widgetId" | "targetId"> | null {
	const [, quoted, bare, target] = IDS.exec(text) ?? [];
	const widgetId = quoted?.replace(/\\(.)/g, "$1") ?? bare;
	return widgetId === undefined ? null : { widgetId, targetId: target || null };
}

/** Reads what follows `@tap`, `@hold` or `@swipe` in a feed. Null when it is incomplete. */
export function readGesture(kind: WidgetGesture["kind"], text: string): WidgetGesture | null {
	if (kind !== "swipe") {
		const ids = readIds(text);
		return ids && { kind, ...ids };
	}
	const [, word, rest = ""] = DIRECTED.exec(text) ?? [];
	const direction = SWIPE_DIRECTIONS.find(name => name === word);
	const ids = readIds(rest);
	return direction && ids ? { kind, direction, ...ids } : null;
}

export function gestureFeed(gesture: WidgetGesture): string {
	const { kind, widgetId, targetId } = gesture;
	const id = NEEDS_QUOTES.test(widgetId) ? `"${widgetId.replace(/["\\]/g, "\\$&")}"` : widgetId;
	return [`@${kind}`, kind === "swipe" && gesture.direction, id, targetId].filter(Boolean).join(" ");
}

/** Finds a gesture's widget and target. An unquoted widget id with a space was parsed as two ids, so the two are also tried joined. */
function findTarget(widgets: readonly Widget[], { widgetId, targetId }: WidgetGesture): { widget: Widget; id: string | null } | null {
	const exact = widgets.find(widget => widget.id === widgetId);
	if (exact) {
		return { widget: exact, id: targetId };
	}
	const words = `${widgetId} ${targetId ?? ""} `;
	const [longest] = widgets.filter(widget => words.startsWith(`${widget.id} `)).sort((a, b) => b.id.length - a.id.length);
	return longest ? { widget: longest, id: words.slice(longest.id.length).trim() || null } : null;
}

/** The point where a finger would land on this shape, or the widget's centre if there is no such shape. */
function landingPoint(widget: Widget, targetId: string | null): Point {
	const content = widget.content();
	const size = unmeasuredSize(widget);
	const target = content.kind === "canvas" ? content.shapes.findLast(shape => shape.id === targetId) : undefined;
	const shape = target && resolveShape(target, size);
	if (shape?.shape === "rect") {
		return { x: shape.x + shape.w / 2, y: shape.y + shape.h / 2 };
	}
	return shape && "x" in shape ? { x: shape.x, y: shape.y } : { x: size.width / 2, y: size.height / 2 };
}

/** Returns false when there is no such widget. */
export function performGesture(widgets: readonly Widget[], gesture: WidgetGesture): boolean {
	const target = findTarget(widgets, gesture);
	if (!target) {
		return false;
	}
	const tap = { id: target.id, ...landingPoint(target.widget, target.id) };
	if (gesture.kind === "swipe") {
		target.widget.swipe(tap, gesture.direction);
	}
	else {
		target.widget[gesture.kind](tap);
	}
	return true;
}
