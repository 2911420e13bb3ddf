import type { Session } from "@mud-client/engine/session/Session";
import type { SessionEvent } from "@mud-client/engine/types/Session";
import type { Widget } from "@mud-client/scripting/types/Widget";
import type { Reporter } from "./Reporter";

/** Reports each widget once per event loop turn, however often it changed, because each report has the widget's whole content. */
export class WidgetFrames implements Reporter {
	private readonly changed = new Map<Widget, SessionEvent>();

	constructor(private readonly reporter: Reporter) {}

	report(event: SessionEvent): void {
		if (event.type === "widget") {
			if (this.changed.size === 0) {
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

	private paint(): void {
		this.changed.forEach(event => this.reporter.report(event));
		this.changed.clear();
	}
}
