import type { Cancel } from "@mud-client/protocol/types/Cancel";
import { STEP_COSTS } from "../plugin/Costs";
import { Registration } from "../plugin/Registration";
import type { Runtime } from "../plugin/Runtime";
import type { LuaFunction } from "../sandbox/values/LuaFunction";
import type { Dock, Tap, Widget, WidgetContent, WidgetKind, WidgetSize } from "../types/Widget";
import { TextLog } from "./TextLog";

/** The width of a widget that no screen has measured. */
export const DEFAULT_WIDTH = 360;
const DEFAULT_HEIGHT = 120;

/** A resize that this many `onResize` handlers in a row brought about calls no further one, so they can't loop. */
const MAX_RESIZE_DEPTH = 3;

const EMPTY_CONTENT: Readonly<Record<WidgetKind, WidgetContent>> = {
	canvas: { kind: "canvas", shapes: [], label: null },
	html: { kind: "html", html: "" },
	text: { kind: "text", lines: [] }
};

export interface WidgetOptions {
	readonly title?: string;
	readonly dock?: Dock;
	readonly height?: number;
	readonly onTap?: LuaFunction;
	readonly onResize?: LuaFunction;
}

function swapHandler(current: LuaFunction | null, next: LuaFunction | undefined): LuaFunction | null {
	if (!next) {
		return current;
	}
	current?.release();
	next.hold();
	return next;
}

/** A widget's options, content and handlers. Content is built when it is read, so updates between two paints cost little. */
export class WidgetModel implements Widget {
	readonly registration: Registration;

	readonly log: TextLog;

	title: string;

	dock: Dock = "top";

	height = DEFAULT_HEIGHT;

	/** The page before sanitising, so that setting the same one again can be skipped. */
	htmlSource = "";

	private onTap: LuaFunction | null = null;

	private onResize: LuaFunction | null = null;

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
		this.registration.onCancel(() => this.discard());
	}

	get tappable(): boolean {
		return this.onTap !== null;
	}

	size(): WidgetSize {
		return this.measured ?? { width: DEFAULT_WIDTH, height: this.height };
	}

	content(): WidgetContent {
		if (typeof this.current === "function") {
			this.current = this.current();
		}
		return this.current;
	}

	/** Changes the options that are given. */
	configure({ title = this.title, dock = this.dock, height = this.height, onTap, onResize }: WidgetOptions, isNew: boolean): void {
		const moves = dock !== this.dock || height !== this.height;
		const looksDifferent = isNew || moves || title !== this.title || (onTap !== undefined && !this.tappable);
		this.resizeDepth = moves ? this.runtime.resizeDepth : this.resizeDepth;
		this.title = title;
		this.dock = dock;
		this.height = height;
		this.onTap = swapHandler(this.onTap, onTap);
		this.onResize = swapHandler(this.onResize, onResize);
		if (looksDifferent) {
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
		this.runtime.handle({}, {
			script: this.registration.script,
			work: () => void this.onTap?.call([{ id, x, y }]),
			describe: () => ({ kind: "tap", widgetId: this.id, targetId: id })
		});
	}

	resize({ width, height }: WidgetSize): void {
		if (width === this.measured?.width && height === this.measured.height) {
			return;
		}
		const depth = this.resizeDepth;
		this.resizeDepth = 0;
		this.measured = { width, height };
		if (this.onResize && depth < MAX_RESIZE_DEPTH) {
			this.runtime.handle({}, {
				script: this.registration.script,
				work: () => {
					this.runtime.resizeDepth = depth + 1;
					this.onResize?.call([width, height]);
				},
				describe: () => ({ kind: "resize", widgetId: this.id })
			});
		}
	}

	private announce(): void {
		this.runtime.sandbox.spend(STEP_COSTS.widgetUpdate);
		if (this.registration.active) {
			this.registration.script.host.widgetChanged(this);
		}
	}

	private discard(): void {
		this.registration.script.host.widgetRemoved(this);
		this.onTap?.release();
		this.onResize?.release();
		this.onTap = null;
		this.onResize = null;
		this.releaseContent?.();
		this.log.clear();
		this.htmlSource = "";
		this.current = EMPTY_CONTENT[this.kind];
	}
}
