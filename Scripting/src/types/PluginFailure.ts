import type { SwipeDirection } from "./Widget";

export type WidgetGesture = { readonly widgetId: string; readonly targetId: string | null } & (
	| { readonly kind: "tap" | "hold" }
	| { readonly kind: "swipe"; readonly direction: SwipeDirection }
);

/** What a plugin was handling when it failed. */
export type FailureEvent
	= | { readonly kind: "load" }
		| { readonly kind: "line"; readonly ansi: string; readonly prompt: boolean }
		| { readonly kind: "input"; readonly text: string }
		| { readonly kind: "message"; readonly name: string; readonly body: string | null }
		| { readonly kind: "timer"; readonly seconds: number }
		| WidgetGesture
		| { readonly kind: "resize" | "draw"; readonly widgetId: string };

export interface PluginFailure {
	/** The bare message: `x` for `error("x")`. */
	readonly message: string;
	readonly line: number | null;
	readonly traceback: string;
	readonly hint: string | null;
	readonly event: FailureEvent;
}
