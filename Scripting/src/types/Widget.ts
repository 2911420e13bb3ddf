import type { StyledText } from "@mud-client/protocol/ansi/StyledText";
import type { Milliseconds } from "@mud-client/protocol/utils/Time";

export const WIDGET_KINDS = ["canvas", "html", "text"] as const;
export const DOCKS = ["top", "side", "bottom", "overlay"] as const;
export const SWIPE_DIRECTIONS = ["left", "right", "up", "down"] as const;

export type WidgetKind = typeof WIDGET_KINDS[number];
export type Dock = typeof DOCKS[number];
export type EdgeDock = Exclude<Dock, "overlay">;
export type SwipeDirection = typeof SWIPE_DIRECTIONS[number];

/** A length in points, or a percentage of the widget's size. */
export type Length = number | `${number}%`;

export interface WidgetSize {
	readonly width: number;
	readonly height: number;
}

/** Colours are checked CSS colours, as the plugin wrote them. */
interface ShapeStyle {
	readonly fill?: string;
	readonly stroke?: string;
	readonly strokeWidth?: Length;
	readonly opacity?: number;
	readonly id?: string;
}

export type Shape = ShapeStyle & (
	| { readonly shape: "rect"; readonly x: Length; readonly y: Length; readonly w: Length; readonly h: Length; readonly radius?: Length }
	| { readonly shape: "circle"; readonly x: Length; readonly y: Length; readonly r: Length }
	| { readonly shape: "line"; readonly x1: Length; readonly y1: Length; readonly x2: Length; readonly y2: Length }
	| { readonly shape: "arc"; readonly x: Length; readonly y: Length; readonly r: Length; readonly from: number; readonly to: number }
	| { readonly shape: "path"; readonly d: string }
	| {
		readonly shape: "text";
		readonly x: Length;
		readonly y: Length;
		readonly text: string;
		readonly size?: Length;
		readonly align?: "left" | "center" | "right";
		readonly bold?: boolean;
	}
);

/** One line of a text widget. Its id is never reused within the widget. */
export interface WidgetLine {
	readonly id: number;
	readonly content: StyledText;
}

export type WidgetContent
	= | { readonly kind: "canvas"; readonly shapes: readonly Shape[]; readonly label: string | null }

		/** `edition` rises each time the text is replaced, and `appended` tells whether the last change added to it. */
		| { readonly kind: "text"; readonly lines: readonly WidgetLine[]; readonly edition: number; readonly appended: boolean }
		| { readonly kind: "html"; readonly html: string };

export interface Tap {
	/** The topmost shape with an id, or an HTML action's name. */
	readonly id: string | null;
	readonly x: number;
	readonly y: number;
}

/** A plugin's widget, as the app sees it. */
export interface Widget {
	readonly id: string;
	readonly kind: WidgetKind;
	readonly title: string;
	readonly dock: Dock;
	readonly height: number;

	/** Only an overlay has a width of its own. */
	readonly width: number;

	/** False for text that keeps its columns. */
	readonly wrap: boolean;

	/** Null where text takes the player's size. */
	readonly fontSize: number | null;

	/** Whether the plugin has a handler for each gesture. */
	readonly tappable: boolean;
	readonly holdable: boolean;
	readonly swipeable: boolean;

	/** The estimated time that a browser takes to lay out the content that was last read. It is 0 unless this is an HTML widget. */
	readonly cost: Milliseconds;

	/** What to show now. It is the same object until the content changes, and its HTML is sanitised. */
	content(): WidgetContent;

	/** These run the plugin's handlers, each as an event of its own. */
	tap(tap: Tap): void;
	hold(tap: Tap): void;
	swipe(start: Tap, direction: SwipeDirection): void;
	resize(size: WidgetSize): void;
}
