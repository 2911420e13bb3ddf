import type { EdgeDock, Widget, WidgetSize } from "@mud-client/scripting/types/Widget";

export const BAR_THICKNESS = { top: 24, side: 18, bottom: 24 } as const satisfies Record<EdgeDock, number>;
export const CAPTION_HEIGHT = 22;
export const DIVIDER = 1;

/** A dock smaller than this shows nothing useful. */
export const MIN_DOCK_SIZE = 24;

const MIN_OUTPUT = { height: 96, heightShare: 0.4, draggedHeightShare: 0.25, widthShare: 0.5 };

/** A phone in landscape is always short, even without the keyboard. The output has a smaller minimum there, so that the docks' bars still show. */
const LANDSCAPE = { minWidth: 480, minOutputHeight: 44 };
const SIDE = { usualShare: 0.34, usualMax: 320 };
const MIN_COLUMN_WIDTH = 320;
const MIN_TEXT_HEIGHT = 48;
const MIN_LIMIT = 48;

/** What layout needs to know of a placed widget. */
interface Docked {
	readonly pluginId: string;
	readonly widget: Pick<Widget, "kind" | "height">;
}

/** How the player left a dock. */
export interface DockPreference {
	readonly collapsed: boolean;

	/** How many points the player has added to the dock's usual size. It is relative, so that a widget added later still gets its room. */
	readonly extra: number;

	/** The size that the player has shrunk the dock to, which applies however many widgets it has. */
	readonly limit: number | null;
}

export const UNTOUCHED: DockPreference = { collapsed: false, extra: 0, limit: null };

export interface Slot<Item> {
	readonly item: Item;
	readonly column: number;
	readonly top: number;

	/** The height including the caption and the divider. */
	readonly height: number;
}

const sum = (values: readonly number[]): number => values.reduce((total, value) => total + value, 0);

const frameHeight = (captioned: boolean): number => DIVIDER + (captioned ? CAPTION_HEIGHT : 0);

export function columnHeight(column: readonly Docked[], captioned: boolean): number {
	return sum(column.map(({ widget }) => widget.height + frameHeight(captioned)));
}

/** Distributes widgets over as many columns as fit. One plugin's widgets stay together and in order, since one may be the tabs for the next. */
export function dealColumns<Item extends Docked>(items: readonly Item[], width: number, captioned: boolean): Item[][] {
	const pluginIds = [...new Set(items.map(item => item.pluginId))];
	const count = Math.min(pluginIds.length, Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH)));
	const columns = Array.from({ length: count }, (): Item[] => []);
	for (const pluginId of pluginIds) {
		const heights = columns.map(column => columnHeight(column, captioned));
		columns[heights.indexOf(Math.min(...heights))]!.push(...items.filter(item => item.pluginId === pluginId));
	}
	return columns;
}

/**
 * The widgets' heights in a column that has `spare` points more than they ask for, or fewer if it is negative.
 * Text and HTML widgets share any spare room. If there are none, canvases grow by at most `canvasGrowth`.
 * Text widgets shrink, as does an HTML widget on its own, because both can scroll. The dock scrolls if the widgets still don't fit.
 */
function fitHeights(column: readonly Docked[], spare: number, canvasGrowth: number): number[] {
	const widgets = column.map(({ widget }) => widget);
	const scrolling = widgets.filter(({ kind }) => kind === "text" || (kind === "html" && (spare > 0 || widgets.length === 1)));
	const flexible = scrolling.length > 0 ? scrolling : widgets;
	const change = scrolling.length > 0 ? spare : Math.max(0, Math.min(spare, canvasGrowth));
	const factor = 1 + change / sum(flexible.map(({ height }) => height));
	const least = (height: number): number => Math.min(height, widgets.length === 1 ? 0 : MIN_TEXT_HEIGHT);
	return widgets.map(widget => flexible.includes(widget) ? Math.max(least(widget.height), Math.floor(widget.height * factor)) : widget.height);
}

export function placeWidgets<Item extends Docked>(columns: readonly Item[][], height: number, captioned: boolean, canvasGrowth: number): Slot<Item>[] {
	return columns.flatMap((items, column) => {
		let bottom = 0;
		return fitHeights(items, height - columnHeight(items, captioned), canvasGrowth).map((inner, index) => {
			const top = bottom;
			bottom += inner + frameHeight(captioned);
			return { item: items[index]!, column, top, height: bottom - top };
		});
	});
}

export function usualSideWidth(area: WidgetSize): number {
	return Math.round(Math.min(SIDE.usualMax, area.width * SIDE.usualShare));
}

type DockSizes = Record<EdgeDock, number | null>;

/**
 * Shares the area between the docks, after reserving the output's minimum. `wanted` is null for a dock without widgets.
 * Each result excludes the dock's bar, and is null if even the bar is hidden.
 */
export function shareArea(area: WidgetSize, wanted: DockSizes, outputShare = MIN_OUTPUT.heightShare): DockSizes {
	const bars = (wanted.top === null ? 0 : BAR_THICKNESS.top) + (wanted.bottom === null ? 0 : BAR_THICKNESS.bottom);
	const room = Math.floor(area.height - Math.max(MIN_OUTPUT.height, area.height * outputShare) - bars);
	const hasBars = room >= 0 || (area.width >= LANDSCAPE.minWidth && area.height - bars >= LANDSCAPE.minOutputHeight);
	const share = (own: number | null, other: number | null): number | null => {
		if (own === null || !hasBars) {
			return null;
		}
		const size = Math.min(own, Math.max(Math.floor(room / 2), room - (other ?? 0)));
		return size < Math.min(own, MIN_DOCK_SIZE) ? 0 : size;
	};
	const sideRoom = Math.max(0, Math.floor(area.width * (1 - MIN_OUTPUT.widthShare)) - BAR_THICKNESS.side);
	return {
		top: share(wanted.top, wanted.bottom),
		side: wanted.side === null ? null : Math.min(wanted.side, sideRoom),
		bottom: share(wanted.bottom, wanted.top)
	};
}

/** Null for a dock without widgets. */
export type DockRequests = Record<EdgeDock, { readonly usual: number; readonly preference: DockPreference } | null>;

function eachDock(size: (dock: EdgeDock) => number | null): DockSizes {
	return { top: size("top"), side: size("side"), bottom: size("bottom") };
}

/** Sizes the docks in two passes: first what their widgets ask for, and then what the player added, for which the output may shrink further. */
export function sizeDocks(area: WidgetSize, requests: DockRequests): DockSizes {
	const given = shareArea(area, eachDock(dock => {
		const request = requests[dock];
		return request && (request.preference.collapsed ? 0 : Math.min(request.usual, request.preference.limit ?? Infinity));
	}));
	const enlarged = eachDock(dock => {
		const size = given[dock];
		return size ? size + requests[dock]!.preference.extra : size;
	});
	return shareArea(area, enlarged, MIN_OUTPUT.draggedHeightShare);
}

/** The preference that gives a dock this size, or the nearest that it can have. */
export function preferenceFor(dock: EdgeDock, size: number, area: WidgetSize, requests: DockRequests): DockPreference {
	const sizeWith = (extra: number): number => sizeDocks(area, { ...requests, [dock]: { ...requests[dock], preference: { ...UNTOUCHED, extra } } })[dock] ?? 0;
	const untouched = sizeWith(0);
	if (size < untouched) {
		return { ...UNTOUCHED, limit: Math.max(size, MIN_LIMIT) };
	}
	return { ...UNTOUCHED, extra: Math.min(size, sizeWith(Infinity)) - untouched };
}

/** The widgets that are mostly out of a dock's sight. */
export function hiddenSlots<Item>(slots: readonly Slot<Item>[], viewTop: number, height: number): Slot<Item>[] {
	return slots.filter(slot => Math.min(slot.top + slot.height, viewTop + height) - Math.max(slot.top, viewTop) < Math.min(slot.height, height) / 2);
}
