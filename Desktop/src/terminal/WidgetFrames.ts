import type { Session, SessionEvent } from "@mud-client/engine/client";
import type { Widget } from "@mud-client/scripting/types/Widget";
import type { Reporter } from "./Reporter";

/** Reports each widget once per event loop turn, however often it changed, because each report has the widget's whole content. */
export class WidgetFrames implements Reporter {
	private readonly changed = new Map<Widget, SessionEvent>();

	/**
	 * @param paintsEachTurn If false, the owner must call `paint`.
	 * That makes the output repeatable, because a turn can end in the middle of a paused job, at a point that depends on the machine's speed.
	 */
	constructor(private readonly reporter: Reporter, private readonly paintsEachTurn = true) {}

	report(event: SessionEvent): void {
		if (event.type === "widget") {
			if (this.paintsEachTurn && this.changed.size === 0) {
				queueMicrotask(() => this.paint());
			}
			this.changed.set(event.placed.widget, event);
			return;
		}
		if (event.type === "error") {
			this.paint();
		}
		this.reporter.report(event);
	}

	end(session: Session): void {
		this.paint();
		this.reporter.end(session);
	}

	paint(): void {
		this.changed.forEach(event => this.reporter.report(event));
		this.changed.clear();
	}
}
