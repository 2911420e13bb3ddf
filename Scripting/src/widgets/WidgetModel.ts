import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { milliseconds } from "@mud-client/protocol/utils/Time";
import { STEP_COSTS } from "../plugin/Costs";
import { Registration } from "../plugin/Registration";
import type { Runtime } from "../plugin/Runtime";
import type { LuaFunction, LuaInput } from "../sandbox/values/Values";
import type { WidgetGesture } from "../types/PluginFailure";
import type { Dock, SwipeDirection, Tap, Widget, WidgetContent, WidgetKind, WidgetSize } from "../types/Widget";
import { TextLog } from "./TextLog";
import { WidgetNotes } from "./WidgetNotes";

const DEFAULT_DOCK_WIDTH = 360;
const DEFAULT_OVERLAY_WIDTH = 160;
const DEFAULT_HEIGHT = 120;

/** After this many `onResize` handlers in a row have each caused a resize, no more are called, so they can't loop. */
const MAX_RESIZE_DEPTH = 3;

const EMPTY_CONTENT: Readonly<Record<WidgetKind, WidgetContent>> = {
	canvas: { kind: "canvas", shapes: [], label: null },
	html: { kind: "html", html: "" },
	text: { kind: "text", lines: [], edition: 0, appended: false }
};

const HANDLER_NAMES = ["onTap", "onHold", "onSwipe", "onResize"] as const;

type HandlerName = typeof HANDLER_NAMES[number];

export type WidgetOptions = Partial<Pick<Widget, "title" | "dock" | "height" | "width" | "wrap" | "fontSize"> & Record<HandlerName, LuaFunction>>;

/** The size of a widget that no screen has measured. */
export function unmeasuredSize({ dock, width, height }: Widget): WidgetSize {
	return { width: dock === "overlay" ? width : DEFAULT_DOCK_WIDTH, height };
}

/** A key that changes whenever an option that the screen depends on changes. */
export function appearanceOf({ dock, height, width, wrap, fontSize, tappable, holdable, swipeable, title }: Widget): string {
	return [dock, height, width, wrap, fontSize, tappable, holdable, swipeable, title].join();
}

/** A widget's options, content and handlers. Content is built when it is read, so updates between two paints cost little. */
export class WidgetModel implements Widget {
	readonly registration: Registration;

	readonly log: TextLog;

	readonly notes: WidgetNotes;

	cost = milliseconds(0);

	title: string;

	dock: Dock = "top";

	height = DEFAULT_HEIGHT;

	width = DEFAULT_OVERLAY_WIDTH;

	wrap = true;

	fontSize: number | null = null;

	/** The page before sanitising, so that setting the same one again can be skipped. */
	htmlSource = "";

	private readonly handlers = new Map<HandlerName, LuaFunction>();

	private measured: WidgetSize | null = null;

	private resizeDepth: number;

	private current: WidgetContent | (() => WidgetContent);

	private releaseContent: Cancel | null = null;

	constructor(private readonly runtime: Runtime, readonly id: string, readonly kind: WidgetKind) {
		this.title = id;
		this.current = EMPTY_CONTENT[kind];
		this.resizeDepth = runtime.resizeDepth;
		this.log = new TextLog(runtime.sandbox);
		this.registration = new Registration(runtime, "widgets");
		this.notes = new WidgetNotes(id, text => this.registration.script.host.print(text));
		this.registration.onCancel(() => this.discard());
	}

	get tappable(): boolean {
		return this.handlers.has("onTap");
	}

	get holdable(): boolean {
		return this.handlers.has("onHold");
	}

	get swipeable(): boolean {
		return this.handlers.has("onSwipe");
	}

	size(): WidgetSize {
		return this.measured ?? unmeasuredSize(this);
	}

	content(): WidgetContent {
		if (typeof this.current === "function") {
			this.current = this.current();
		}
		return this.current;
	}

	/** Changes the options that are given. */
	configure(options: WidgetOptions, isNew: boolean): void {
		const { title = this.title, dock = this.dock, height = this.height, width = this.width, wrap = this.wrap, fontSize = this.fontSize } = options;
		const before = appearanceOf(this);
		const moves = dock !== this.dock || height !== this.height || width !== this.width;
		this.resizeDepth = moves ? this.runtime.resizeDepth : this.resizeDepth;
		Object.assign(this, { title, dock, height, width, wrap, fontSize });
		for (const name of HANDLER_NAMES) {
			const handler = options[name];
			if (handler) {
				this.handlers.get(name)?.release();
				handler.hold();
				this.handlers.set(name, handler);
			}
		}
		if (isNew || appearanceOf(this) !== before) {
			this.announce();
		}
	}

	/** @param bytes What the content keeps in memory, apart from the log. */
	show(build: () => WidgetContent, bytes: number): void {
		this.releaseContent?.();
		this.releaseContent = this.runtime.sandbox.reserve(bytes);
		this.current = build;
		this.announce();
	}

	tap({ id, x, y }: Tap): void {
		this.report({ kind: "tap", widgetId: this.id, targetId: id }, "onTap", [{ id, x, y }]);
	}

	hold({ id, x, y }: Tap): void {
		this.report({ kind: "hold", widgetId: this.id, targetId: id }, "onHold", [{ id, x, y }]);
	}

	swipe({ id, x, y }: Tap, direction: SwipeDirection): void {
		this.report({ kind: "swipe", widgetId: this.id, targetId: id, direction }, "onSwipe", [{ id, x, y }, direction]);
	}

	resize({ width, height }: WidgetSize): void {
		if (width === this.measured?.width && height === this.measured.height) {
			return;
		}
		const depth = this.resizeDepth;
		this.resizeDepth = 0;
		this.measured = { width, height };
		if (this.handlers.has("onResize") && depth < MAX_RESIZE_DEPTH) {
			this.runtime.handle({}, {
				script: this.registration.script,
				work: () => {
					this.runtime.resizeDepth = depth + 1;
					this.handlers.get("onResize")?.start([width, height]);
				},
				describe: () => ({ kind: "resize", widgetId: this.id })
			});
		}
	}

	private report(gesture: WidgetGesture, name: HandlerName, values: LuaInput[]): void {
		this.runtime.handle({}, {
			script: this.registration.script,
			work: () => this.handlers.get(name)?.start(values),
			describe: () => gesture
		});
	}

	private announce(): void {
		this.runtime.sandbox.spend(STEP_COSTS.widgetUpdate);
		if (this.registration.active) {
			this.registration.script.host.widgetChanged(this);
		}
	}

	private discard(): void {
		this.registration.script.host.widgetRemoved(this);
		this.handlers.forEach(handler => handler.release());
		this.handlers.clear();
		this.releaseContent?.();
		this.log.clear();
		this.htmlSource = "";
		this.current = EMPTY_CONTENT[this.kind];
	}
}
