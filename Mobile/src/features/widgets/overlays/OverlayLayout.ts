import type { Widget, WidgetSize } from "@mud-client/scripting/types/Widget";
import type { Point } from "@mud-client/scripting/widgets/HitTest";

export const OVERLAY_BAR = 28;
export const OVERLAY_BORDER = 1;
const FOLDED_WIDTH = 104;

const MARGIN = 4;

/** Leaves the bar room for a grip beside its button. */
const MIN_WIDTH = 90;

/** An overlay takes at most this share of the output's height, so that the newest lines stay visible below it. */
const MAX_HEIGHT_SHARE = 0.6;

export type Box = Point & WidgetSize;

/** How the player left an overlay. */
export interface OverlayPreference {
	readonly folded: boolean;

	/**
	 * The position within the space that the overlay can move in, from 0 to 1 on each axis, so that it keeps its corner when the screen rotates.
	 * Null until it is moved.
	 */
	readonly place: Point | null;
}

const clamp = (value: number, min: number, max: number): number => Math.max(min, Math.min(max, value));

/** An overlay's size including its bar and its border. */
function outerSize(widget: Pick<Widget, "width" | "height">, area: WidgetSize, folded: boolean): WidgetSize {
	const frame = 2 * OVERLAY_BORDER;
	const height = Math.min(widget.height, area.height * MAX_HEIGHT_SHARE, area.height - 2 * MARGIN - frame - OVERLAY_BAR);
	return {
		width: Math.floor(Math.min(folded ? FOLDED_WIDTH : Math.max(MIN_WIDTH, widget.width + frame), area.width - 2 * MARGIN)),
		height: Math.floor(frame + OVERLAY_BAR + (folded ? 0 : Math.max(0, height)))
	};
}

function roomFor(size: WidgetSize, area: WidgetSize): Point {
	return { x: Math.max(0, area.width - 2 * MARGIN - size.width), y: Math.max(0, area.height - 2 * MARGIN - size.height) };
}

/** The place to remember for a box that was dragged here. */
export function placeOf(box: Box, area: WidgetSize): Point {
	const room = roomFor(box, area);
	return { x: room.x > 0 ? clamp((box.x - MARGIN) / room.x, 0, 1) : 1, y: room.y > 0 ? clamp((box.y - MARGIN) / room.y, 0, 1) : 0 };
}

/** Every box lies inside the area. Those that the player has not moved stack down from the top right corner, and then leftwards. */
export function placeOverlays(overlays: readonly { widget: Pick<Widget, "width" | "height">; preference: OverlayPreference }[], area: WidgetSize): Box[] {
	const stack = { right: 0, top: 0, width: 0 };
	return overlays.map(({ widget, preference: { folded, place } }) => {
		const size = outerSize(widget, area, folded);
		const room = roomFor(size, area);
		if (place) {
			return { ...size, x: Math.round(MARGIN + place.x * room.x), y: Math.round(MARGIN + place.y * room.y) };
		}
		if (stack.top > room.y) {
			Object.assign(stack, { right: stack.right + stack.width + MARGIN, top: 0, width: 0 });
		}
		const box = { ...size, x: MARGIN + Math.max(0, room.x - stack.right), y: MARGIN + stack.top };
		stack.top += size.height + MARGIN;
		stack.width = Math.max(stack.width, size.width);
		return box;
	});
}
